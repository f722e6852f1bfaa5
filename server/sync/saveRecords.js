import { mergeBatch } from '../../domain/sync/mergeBatch.js';
import { parseBatch } from '../../domain/sync/parseBatch.js';
import { mergeRecords, RECORD_SCHEMAS } from '../../domain/sync/records.js';
import { getEarliestTimestamp } from '../../domain/sync/timestamps.js';
import { lockMembers } from '../users/lockMembers.js';

/** Validates uploaded records of one `kind`, and stores those that are newer. Returns `{ rejections }`. */
export async function saveRecords(client, userId, kind, uploadedRecords) {
  const { records, rejections } = parseBatch(RECORD_SCHEMAS[kind], uploadedRecords);
  await lockMembers(client, [userId]);
  const now = new Date().toISOString();
  const { rows } = await client.query(
    'select record from synced_records where user_id = $1 and kind = $2 and id = any($3)',
    [userId, kind, records.map(({ id }) => id)],
  );
  const changedRecords = mergeBatch(
    rows.map(({ record }) => record),
    records.map((record) => ({ ...record, updatedAt: getEarliestTimestamp(record.updatedAt, now) })),
    mergeRecords,
  );
  await client.query(
    `insert into synced_records (user_id, kind, id, record)
     select $1, $2, record ->> 'id', record from jsonb_array_elements($3) as record
     on conflict (user_id, kind, id) do update set record = excluded.record`,
    [userId, kind, JSON.stringify(changedRecords)],
  );
  return { rejections };
}
