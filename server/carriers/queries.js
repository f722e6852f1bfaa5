import { ApiError } from '../core/errors.js';

const COLUMNS = `id, user_id, kind, label, card_type, external_id, nfc_tag_id, platform_key, sort_order, status,
  failure_reason`;

/** Returns the carriers of the member's current barcode that are not removed, in the member's order. */
export async function listVisibleCarriers(client, userId) {
  const { rows } = await client.query(
    `select ${COLUMNS} from carriers join mobile_barcodes using (user_id)
     where user_id = $1 and barcode = code and status <> 'removed' order by sort_order, id`,
    [userId],
  );
  return rows;
}

/** Returns the carriers of a barcode, removed ones included, latest link attempt first. */
export async function listAllCarriers(client, { userId, barcode }) {
  const { rows } = await client.query(
    `select ${COLUMNS} from carriers where user_id = $1 and barcode = $2 order by link_started_at desc`,
    [userId, barcode],
  );
  return rows;
}

/** Appends a carrier with the status `linking`. */
export function insertCarrier(client, { userId, barcode }, { kind, label, cardType, externalId, nfcTagId }) {
  return client.queryRow(
    `insert into carriers (user_id, barcode, kind, label, card_type, external_id, nfc_tag_id, status, sort_order)
     select $1, $2, $3, $4, $5, $6, $7, 'linking', coalesce(max(sort_order) + 1, 0) from carriers where user_id = $1
     returning ${COLUMNS}`,
    [userId, barcode, kind, label, cardType, externalId, nfcTagId],
  );
}

/** @param assignments Constant SQL, in which `values` start at $3. */
async function updateCarrier(client, { userId, id }, assignments, values = []) {
  const carrier = await client.queryRow(
    `update carriers set ${assignments} where user_id = $1 and id = $2 returning ${COLUMNS}`,
    [userId, id, ...values],
  );
  if (!carrier) throw new ApiError(404, 'NOT_FOUND', `no carrier has id ${id}`);
  return carrier;
}

export function renameCarrier(client, carrier, label) {
  return updateCarrier(client, carrier, 'label = $3', [label]);
}

export function markLinking(client, carrier) {
  return updateCarrier(client, carrier, "status = 'linking', failure_reason = null, link_started_at = now()");
}

export async function markLinked(client, { userId, barcode }, { id, cardType, platformKey }) {
  // A removed carrier that the user has linked again holds the same key.
  await client.query('delete from carriers where user_id = $1 and barcode = $2 and platform_key = $3 and id <> $4', [
    userId,
    barcode,
    platformKey,
    id,
  ]);
  await updateCarrier(
    client,
    { userId, id },
    "status = 'linked', failure_reason = null, linked_at = clock_timestamp(), card_type = $3, platform_key = $4",
    [cardType, platformKey],
  );
}

/** Fails `carrier` if it is still `linking`, and returns it in either case. */
export function failUnconfirmedLink(client, carrier) {
  return updateCarrier(
    client,
    carrier,
    `failure_reason = case status when 'linking' then 'notListed' else failure_reason end,
     status = case status when 'linking' then 'failed' else status end`,
  );
}

export function removeCarrier(client, carrier) {
  return updateCarrier(client, carrier, "status = 'removed'");
}

export function restoreCarrier(client, carrier) {
  return updateCarrier(
    client,
    carrier,
    `status = case when status <> 'removed' then status when failure_reason is not null then 'failed'
       when platform_key is not null then 'linked' else 'linking' end`,
  );
}

/** Puts the carriers with `ids` first, in that order. Others, such as one added on another device, keep theirs. */
export async function reorderCarriers(client, userId, ids) {
  await client.query(
    `update carriers set sort_order = ordered.index
     from (
       select id, row_number() over (order by array_position($2::uuid[], id), sort_order) - 1 as index
       from carriers where user_id = $1
     ) as ordered
     where carriers.id = ordered.id`,
    [userId, ids],
  );
}
