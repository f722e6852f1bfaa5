import { findDistrictCode } from '../../domain/districts/findDistrictCode.js';
import { getStoreName } from '../../domain/sellers/storeName.js';
import { hasPlatformCode, PLATFORM_CODES } from '../clients/platform/errors.js';
import { saveInvoices } from '../invoices/saveInvoices.js';
import { fillSellerFields } from './fillSellerFields.js';

const BATCH_SIZE = 25;
const MAX_ATTEMPT_COUNT = 3;
// Sellers have 48 hours to upload an invoice.
const RETRY_INTERVAL = '2 days';
// These concern one invoice, and no retry changes them.
const FINAL_CODES = [PLATFORM_CODES.invalidPeriod, PLATFORM_CODES.invalidParameter, PLATFORM_CODES.quotaExceeded];

const DUE_INVOICES = `
  from invoices left join item_lookups on item_lookups.user_id = invoices.user_id and invoice_id = id
  where random_code is not null and source <> 'carrier' and has_missing_items(items, amount) and deleted_at is null
    and (invoice_id is null or next_attempt_at <= now())`;

/** Resolves to `{ detail, isFinal }`. `detail` is null when the platform does not supply the invoice. */
async function requestDetail(platform, userId, invoice) {
  try {
    const detail = await platform.getInvoiceDetail(invoice, userId);
    return { detail, isFinal: detail !== null };
  } catch (error) {
    if (!hasPlatformCode(error, ...FINAL_CODES)) throw error;
    return { detail: null, isFinal: true };
  }
}

async function saveDetail(client, userId, { number, periodId, source }, detail) {
  const storeName = getStoreName(detail.storeName);
  const districtCode = findDistrictCode(detail.sellerAddress);
  await saveInvoices(client, userId, [{ ...detail, number, periodId, source, storeName, districtCode }]);
  await fillSellerFields(client, [userId]);
}

function recordAttempt(client, userId, { id, attemptCount }, isFinal) {
  const retryInterval = isFinal || attemptCount + 1 >= MAX_ATTEMPT_COUNT ? null : RETRY_INTERVAL;
  return client.query(
    `insert into item_lookups (user_id, invoice_id, attempt_count, next_attempt_at)
     values ($1, $2, $3, now() + $4::interval)
     on conflict (user_id, invoice_id) do update set attempt_count = $3, next_attempt_at = excluded.next_attempt_at`,
    [userId, id, attemptCount + 1, retryInterval],
  );
}

/** Fetches the items of one batch of a member's paper invoices that lack some. Resolves to whether more may be due. */
export async function fetchMissingItems(db, platform, userId) {
  const { rows: invoices } = await db.query(
    `select id, number, period_id, date, random_code, source, coalesce(attempt_count, 0) as attempt_count
     ${DUE_INVOICES} and invoices.user_id = $1 order by date desc nulls last limit $2`,
    [userId, BATCH_SIZE],
  );
  for (const invoice of invoices) {
    const { detail, isFinal } = await requestDetail(platform, userId, invoice);
    await db.runTransaction(async (client) => {
      if (detail) await saveDetail(client, userId, invoice, detail);
      await recordAttempt(client, userId, invoice, isFinal);
    });
  }
  return invoices.length === BATCH_SIZE;
}

export async function listMembersWithMissingItems(db) {
  const { rows } = await db.query(`select distinct invoices.user_id ${DUE_INVOICES}`);
  return rows.map(({ userId }) => userId);
}
