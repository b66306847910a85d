/** A problem that whoever runs the server can mend: its message says how, and needs no stack. */
export class SetupError extends Error {}

export function exitWith(error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
