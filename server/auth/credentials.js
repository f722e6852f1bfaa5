import { ApiError } from '../core/errors.js';
import { enforceRateLimit, resetRateLimit } from '../core/rateLimits.js';
import { createUser, findUserByEmail, getPasswordHash } from '../users/queries.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { createSession } from './sessions.js';

// Mobile networks put many subscribers behind one IP address, so the strict limits are per e-mail address.
export const CREDENTIAL_ROUTE_CONFIG = { isPublic: true, rateLimit: { max: 60, timeWindow: '15 minutes' } };

export function getSignInLimit(email) {
  return { key: `sign-in ${email}`, max: 10, windowMs: 15 * 60_000 };
}

export async function registerMember(db, { email, password, displayName }) {
  const passwordHash = await hashPassword(password);
  return db.runTransaction(async (client) => {
    const user = await createUser(client, { email, passwordHash, displayName });
    if (!user) throw new ApiError(409, 'EMAIL_TAKEN', 'email is already registered');
    return { token: await createSession(client, user.id), user };
  });
}

export async function signIn(db, { email, password }) {
  await enforceRateLimit(db, getSignInLimit(email));
  const user = await findUserByEmail(db, email);
  if (!user || !(await verifyPassword(password, await getPasswordHash(db, user.id)))) {
    throw new ApiError(401, 'CREDENTIALS_INVALID', 'email or password is incorrect');
  }
  await resetRateLimit(db, getSignInLimit(email));
  return { token: await createSession(db, user.id), user };
}
