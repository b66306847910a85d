import { Refusal } from '@rentals/engine';

const ADDRESS = /^(?:(https?):\/\/)?([\p{L}\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/iu;
const HOME_NETWORK =
  /^(10\.|127\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)[\d.]+$|^[^.]+$|\.(local|lan)$/;

/** A server's address as typed or pasted, in full. Only a home network gets plain HTTP unasked. */
export function readServerAddress(typed) {
  const [, scheme, name, port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!name) throw new Refusal('notAServerAddress', { field: 'server' });
  const host = name.toLowerCase();
  const protocol = scheme?.toLowerCase() ?? (HOME_NETWORK.test(host) ? 'http' : 'https');
  return `${protocol}://${host}${port}${path.replace(/(\/api)?\/*$/, '')}`;
}
