import { ApiError } from '../core/errors.js';
import { enforceRateLimit, resetRateLimit } from '../core/rateLimits.js';
import { createUser, findUserByEmail, getPasswordHash, lockCredentials } from '../users/queries.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { createSession } from './sessions.js';

// Mobile networks put many subscribers behind one IP address, so the strict limits are per e-mail address.
export const CREDENTIAL_ROUTE_CONFIG = { isPublic: true, rateLimit: { max: 60, timeWindow: '15 minutes' } };

export function getSignInLimit(email) {
  return { key: `sign-in ${email}`, max: 10, windowMs: 15 * 60_000 };
}

function createInvalidCredentialsError() {
  return new ApiError(401, 'CREDENTIALS_INVALID', 'email or password is incorrect');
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
  const passwordHash = user && (await getPasswordHash(db, user.id));
  if (!user || !(await verifyPassword(password, passwordHash))) throw createInvalidCredentialsError();

  return db.runTransaction(async (client) => {
    // A password change or a deletion request during the verification has revoked the sessions without this one.
    if (!(await lockCredentials(client, { email, passwordHash }))) throw createInvalidCredentialsError();
    await resetRateLimit(client, getSignInLimit(email));
    return { token: await createSession(client, user.id), user };
  });
}
