import { SetupError } from '../../server/setupError.js';

/** The known names that the command line asks for; all of them if it names none. */
export function chooseByArguments(known, asked = process.argv.slice(2)) {
  const unknown = asked.find((name) => !known.includes(name));
  if (unknown) throw new SetupError(`"${unknown}" is not one of: ${known.join(', ')}`);
  return known.filter((name) => asked.length === 0 || asked.includes(name));
}
