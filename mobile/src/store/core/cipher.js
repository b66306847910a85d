import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, hexToBytes, managedNonce, randomBytes } from '@noble/ciphers/utils.js';

export const newKey = () => bytesToHex(randomBytes(32));

/** Encrypts a JSON value to text and back. `open` throws if the text or the key is not the same. */
export function cipherWith(key) {
  const cipher = managedNonce(xchacha20poly1305)(hexToBytes(key));
  return {
    seal: (value) => bytesToHex(cipher.encrypt(new TextEncoder().encode(JSON.stringify(value)))),
    open: (text) => JSON.parse(new TextDecoder().decode(cipher.decrypt(hexToBytes(text)))),
  };
}
