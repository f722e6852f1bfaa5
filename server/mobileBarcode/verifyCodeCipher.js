import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Returns the IV, ciphertext and tag. `userId` is authenticated, so the result is useless in another member's row. */
export function encryptVerifyCode(key, userId, verifyCode) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(userId));
  return Buffer.concat([iv, cipher.update(verifyCode), cipher.final(), cipher.getAuthTag()]);
}

/** Returns null when the code was encrypted with another `key` or for another member. */
export function decryptVerifyCode(key, userId, encryptedVerifyCode) {
  const decipher = createDecipheriv(ALGORITHM, key, encryptedVerifyCode.subarray(0, IV_LENGTH))
    .setAAD(Buffer.from(userId))
    .setAuthTag(encryptedVerifyCode.subarray(-TAG_LENGTH));
  const ciphertext = encryptedVerifyCode.subarray(IV_LENGTH, -TAG_LENGTH);
  try {
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  } catch {
    return null;
  }
}
