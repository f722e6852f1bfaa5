import { ApiError } from '../core/errors.js';
import { lockMembers } from '../users/lockMembers.js';

const RETENTION_DAYS = 7;
const QUOTA_BYTES = 50 * 1024 * 1024;
const QUOTA_FILE_COUNT = 100;

/** Stores a file and returns `{ id, expiresAt }`. Storing equal content again only extends its expiry. */
export function saveMediaFile(db, userId, { mimeType, content }) {
  return db.runTransaction(async (client) => {
    await lockMembers(client, [userId]);
    const file = await client.queryRow(
      `insert into media_files (user_id, mime_type, content, content_hash, expires_at)
       values ($1, $2, $3, sha256($3), now() + make_interval(days => $4))
       on conflict (user_id, content_hash) do update set expires_at = excluded.expires_at
       returning id, expires_at`,
      [userId, mimeType, content, RETENTION_DAYS],
    );
    const { fileCount, byteCount } = await client.queryRow(
      `select count(*) as file_count, sum(octet_length(content)) as byte_count
       from media_files where user_id = $1 and expires_at > now()`,
      [userId],
    );
    if (fileCount > QUOTA_FILE_COUNT || byteCount > QUOTA_BYTES) {
      const message = `a member can store at most ${QUOTA_FILE_COUNT} files and ${QUOTA_BYTES} bytes`;
      throw new ApiError(409, 'MEDIA_QUOTA_EXCEEDED', message);
    }
    return file;
  });
}

export function findMediaFile(db, userId, id) {
  return db.queryRow(
    'select mime_type, content from media_files where user_id = $1 and id = $2 and expires_at > now()',
    [userId, id],
  );
}

export async function deleteExpiredMediaFiles(db) {
  await db.query('delete from media_files where expires_at <= now()');
}
