import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

import { settings } from '../config.js';

const CIPHER = 'aes-256-gcm';
const keyFor = (purpose) => Buffer.from(hkdfSync('sha256', settings.secret, '', purpose, 32));

/** Encrypts a credential for storage, with a key that is not in the database. */
export function seal(text) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, keyFor('sealing'), nonce);
  const body = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
  return [nonce, cipher.getAuthTag(), body].map((part) => part.toString('base64url')).join('.');
}

/** Throws if the text was changed, or sealed under another SECRET. */
export function unseal(sealed) {
  const [nonce, tag, body] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv(CIPHER, keyFor('sealing'), nonce, { authTagLength: 16 });
  decipher.setAuthTag(tag);
  return Buffer.concat([decipher.update(body), decipher.final()]).toString('utf8');
}

/** Stands in for a value that is only ever compared. Without SECRET, guesses cannot be tested. */
export const fingerprint = (text) =>
  createHmac('sha256', keyFor('fingerprints')).update(text).digest('base64url');
