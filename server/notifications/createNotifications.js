import { chunk } from 'es-toolkit';

const INSERT_BATCH_SIZE = 10_000;

/**
 * Creates each notification at most once per member, `type` and `dedupeKey`, skipping members with push turned off.
 * Returns the number created. The payload of each type:
 * - `win`: `{ periodId, invoiceId, prizeTier, prizeAmount }`
 * - `drawUpdate`: `{ periodId }`
 * - `carrierImport`: `{ invoiceCount }`
 *
 * @param {{ userId: string, type: string, dedupeKey: string, payload: object }[]} notifications
 */
export async function createNotifications(client, notifications) {
  let createdCount = 0;
  for (const batch of chunk(notifications, INSERT_BATCH_SIZE)) {
    const { rowCount } = await client.query(
      `insert into notifications (user_id, type, dedupe_key, payload)
       select users.id, entry.type, entry."dedupeKey", entry.payload
       from jsonb_to_recordset($1) as entry("userId" uuid, type text, "dedupeKey" text, payload jsonb)
       join users on users.id = entry."userId" and users.push_enabled
       on conflict do nothing`,
      [JSON.stringify(batch)],
    );
    createdCount += rowCount;
  }
  return createdCount;
}

/** Creates the same notification for every member in one statement, under the rules of `createNotifications`. */
export async function broadcastNotification(client, { type, dedupeKey, payload }) {
  const { rowCount } = await client.query(
    `insert into notifications (user_id, type, dedupe_key, payload)
     select id, $1, $2, $3 from users where push_enabled
     on conflict do nothing`,
    [type, dedupeKey, payload],
  );
  return rowCount;
}
