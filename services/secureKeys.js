/** The secure store key of the JSON `{ userId, token }`. */
export const SESSION_KEY = 'piaoji.session';

/** Returns the secure store key of a member's mobile barcode verification code. Signing out removes it. */
export function getVerifyCodeKey(userId) {
  return `piaoji.verifyCode.${userId}`;
}
