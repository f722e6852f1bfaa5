import { hashPassword, verifyPassword } from '../auth/passwords.js';
import { deleteOtherSessions } from '../auth/sessions.js';
import { ApiError } from '../core/errors.js';
import { getPasswordHash, setPasswordHash } from '../users/queries.js';

/** Sets the password and revokes every session except that of `token`. */
export async function changePassword(db, { userId, token, currentPassword, newPassword }) {
  if (!(await verifyPassword(currentPassword, await getPasswordHash(db, userId)))) {
    throw new ApiError(403, 'PASSWORD_INCORRECT', 'currentPassword is incorrect');
  }
  const passwordHash = await hashPassword(newPassword);
  await db.runTransaction(async (client) => {
    await setPasswordHash(client, userId, passwordHash);
    await deleteOtherSessions(client, userId, token);
  });
}
