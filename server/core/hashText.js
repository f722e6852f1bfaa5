import { createHash } from 'node:crypto';

/** Returns the SHA-256 digest of `text` as a Buffer. Not for passwords. */
export function hashText(text) {
  return createHash('sha256').update(text).digest();
}
