import { randomInt } from 'node:crypto';
import { RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MINUTES } from '../../domain/accounts.js';
import { getSignInLimit } from '../auth/credentials.js';
import { hashPassword, verifyPassword } from '../auth/passwords.js';
import { createSession, deleteUserSessions } from '../auth/sessions.js';
import { ApiError } from '../core/errors.js';
import { enforceRateLimit, resetRateLimit } from '../core/rateLimits.js';
import { findUserByEmail, setPasswordHash } from '../users/queries.js';
import { buildResetMail } from './resetMail.js';

const HOUR_MS = 60 * 60_000;

function getMailLimit(email) {
  return { key: `reset-mail ${email}`, max: 5, windowMs: HOUR_MS };
}

/** Attempts are counted per address instead of per code, so that requesting another code allows no more guesses. */
function getAttemptLimit(email) {
  return { key: `reset-attempt ${email}`, max: 10, windowMs: 24 * HOUR_MS };
}

function createInvalidCodeError() {
  return new ApiError(400, 'RESET_CODE_INVALID', 'code is incorrect, used or expired');
}

/** Mails a new code, which replaces any earlier one. Sends nothing when `email` is not registered. */
export async function sendResetCode({ db, mailer, capabilities, log }, { email, language }) {
  if (!capabilities.passwordReset) throw new ApiError(503, 'PASSWORD_RESET_UNAVAILABLE', 'SMTP_URL is not configured');
  await enforceRateLimit(db, getMailLimit(email));
  const user = await findUserByEmail(db, email);
  if (!user) return;

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  await db.query(
    `insert into password_reset_codes (user_id, code_hash, expires_at) values ($1, $2, now() + $3 * interval '1 minute')
     on conflict (user_id) do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
    [user.id, await hashPassword(code), RESET_CODE_LIFETIME_MINUTES],
  );
  try {
    await mailer.sendMail({
      to: email,
      ...buildResetMail({ language, code, lifetimeMinutes: RESET_CODE_LIFETIME_MINUTES }),
    });
  } catch (error) {
    // An SMTP error's message can quote the recipient's address.
    log.error({ code: error.code, responseCode: error.responseCode }, 'reset mail failed');
    throw new ApiError(502, 'MAIL_FAILED', 'the SMTP server did not accept the message');
  }
}

/** Consumes the mailed code, sets the password, revokes every session, and returns a new `{ token, user }`. */
export async function resetPassword(db, { email, code, newPassword }) {
  await enforceRateLimit(db, getAttemptLimit(email));
  const user = await findUserByEmail(db, email);
  const stored = await db.queryRow(
    'select code_hash from password_reset_codes where user_id = $1 and expires_at > now()',
    [user?.id],
  );
  if (!stored || !(await verifyPassword(code, stored.codeHash))) throw createInvalidCodeError();

  const passwordHash = await hashPassword(newPassword);
  return db.runTransaction(async (client) => {
    const { rowCount } = await client.query('delete from password_reset_codes where user_id = $1 and code_hash = $2', [
      user.id,
      stored.codeHash,
    ]);
    if (rowCount === 0) throw createInvalidCodeError();
    await setPasswordHash(client, user.id, passwordHash);
    await deleteUserSessions(client, user.id);
    await resetRateLimit(client, getSignInLimit(email));
    return { token: await createSession(client, user.id), user };
  });
}
