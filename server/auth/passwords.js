import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// One of the scrypt settings that OWASP recommends; it takes 32 MiB per hash.
const SCRYPT_COST = { N: 2 ** 15, r: 8, p: 3 };
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

function deriveKey(password, salt, { N, r, p }) {
  // NFKC makes a password typed with a full-width keyboard equal to its half-width form.
  return promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTE_COUNT, { N, r, p, maxmem: 256 * N * r });
}

/** Returns `scrypt$N$r$p$salt$key`. The cost is stored so that it can be raised without invalidating old hashes. */
export async function hashPassword(password) {
  const salt = randomBytes(SALT_BYTE_COUNT);
  const key = await deriveKey(password, salt, SCRYPT_COST);
  const { N, r, p } = SCRYPT_COST;
  return ['scrypt', N, r, p, salt.toString('base64'), key.toString('base64')].join('$');
}

export async function verifyPassword(password, passwordHash) {
  const [, N, r, p, salt, expectedKey] = passwordHash.split('$');
  const key = await deriveKey(password, Buffer.from(salt, 'base64'), { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expectedKey, 'base64'));
}
