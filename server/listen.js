import { once } from 'node:events';
import { SetupError } from './setupError.js';

const GRACE_MS = 300;

const explain = ({ port, host }) => ({
  EADDRINUSE:
    `Port ${port} is in use. Stop the program that has it (this server may be running already), ` +
    'or choose another port with the PORT setting.',
  EACCES: `This user may not open port ${port}. Set PORT to a number above 1023.`,
  EADDRNOTAVAIL: `${host} is not an address of this machine. Check the HOST setting.`,
  ENOTFOUND: `${host} is not an address of this machine. Check the HOST setting.`,
});

/** Resolves with the port that was opened and an address that reaches it from this machine. */
export async function listen(server, { port, host }) {
  await once(server.listen(port, host), 'listening').catch((error) => {
    throw new SetupError(explain({ port, host })[error.code] ?? error.message);
  });
  const bound = server.address();
  const address = ['0.0.0.0', '::'].includes(bound.address) ? '127.0.0.1' : bound.address;
  const hostname = address.includes(':') ? `[${address}]` : address;
  return { port: bound.port, url: `http://${hostname}:${bound.port}` };
}

/** Lets short requests finish, then cuts the rest: a device waiting for changes would never end. */
export async function stopListening(server) {
  const cut = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await once(server.close(), 'close');
  clearTimeout(cut);
}
