import { randomBytes } from 'node:crypto';
import { hashText } from '../core/hashText.js';

const TOKEN_BYTE_COUNT = 32;
// Longer than two draw periods: many members open the app only after a draw.
const IDLE_TIMEOUT = '180 days';
const LAST_USE_RESOLUTION = '1 day';

/** Creates a session and returns its bearer token. Only the token's hash is stored. */
export async function createSession(client, userId) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await client.query('insert into sessions (token_hash, user_id) values ($1, $2)', [hashText(token), userId]);
  return token;
}

/** Returns the user ID of the live session with `token` and extends that session, or returns null. */
export async function resumeSession(client, token) {
  const tokenHash = hashText(token);
  const session = await client.queryRow(
    `select user_id, last_used_at < now() - $3::interval as is_extension_due
     from sessions where token_hash = $1 and last_used_at > now() - $2::interval`,
    [tokenHash, IDLE_TIMEOUT, LAST_USE_RESOLUTION],
  );
  if (session?.isExtensionDue) {
    await client.query('update sessions set last_used_at = now() where token_hash = $1', [tokenHash]);
  }
  return session?.userId ?? null;
}

export async function deleteSession(client, token) {
  await client.query('delete from sessions where token_hash = $1', [hashText(token)]);
}

export async function deleteUserSessions(client, userId) {
  await client.query('delete from sessions where user_id = $1', [userId]);
}

export async function deleteOtherSessions(client, userId, token) {
  await client.query('delete from sessions where user_id = $1 and token_hash <> $2', [userId, hashText(token)]);
}

export async function deleteExpiredSessions(client) {
  await client.query('delete from sessions where last_used_at <= now() - $1::interval', [IDLE_TIMEOUT]);
}
