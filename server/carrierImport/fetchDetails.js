import { hasPlatformCode, PLATFORM_CODES } from '../clients/platform/errors.js';
import { saveInvoices } from '../invoices/saveInvoices.js';
import { runAccountTransaction } from '../mobileBarcode/platformAccount.js';
import { DETAILS_JOB } from './requestImport.js';

// One job fetches one batch, so that a large first import does not delay other members.
const BATCH_SIZE = 50;
// The platform answers `invalidParameter` once an invoice has left its history.
const PERMANENT_CODES = [PLATFORM_CODES.invalidParameter, PLATFORM_CODES.quotaExceeded];

/** Requests each invoice's items until one request fails. What was fetched before the failure is returned with it. */
async function requestDetails(platform, credentials, invoices) {
  const outcome = { drafts: [], settledNumbers: [], missingNumbers: [] };
  for (const { number, date } of invoices) {
    try {
      const detail = await platform.getCarrierInvoiceDetail(credentials, { number, date });
      if (detail) outcome.drafts.push({ number, date, source: 'carrier', items: detail.items, isVoid: detail.isVoid });
      (detail ? outcome.settledNumbers : outcome.missingNumbers).push(number);
    } catch (error) {
      if (!hasPlatformCode(error, ...PERMANENT_CODES)) return { ...outcome, failedNumber: number, error };
      outcome.settledNumbers.push(number);
    }
  }
  return outcome;
}

async function updateQueue(client, userId, { settledNumbers, missingNumbers, failedNumber }) {
  await client.query('delete from pending_invoice_details where user_id = $1 and number = any($2)', [
    userId,
    settledNumbers,
  ]);
  // Items that the seller has not uploaded wait. A failed invoice stays due, but behind the others.
  await client.query(
    `update pending_invoice_details set attempt_count = attempt_count + 1, next_attempt_at = case
       when number = any($2) then now() + interval '5 hours' * 2 ^ least(attempt_count, 8) else next_attempt_at end
     where user_id = $1 and (number = any($2) or number = $3)`,
    [userId, missingNumbers, failedNumber],
  );
}

/** Fetches the items of one batch of imported invoices, newest first, and queues the next batch. */
export async function fetchDetails({ db, jobs }, platform, account) {
  const { userId, credentials } = account;
  const { rows: invoices } = await db.query(
    `select number, date from pending_invoice_details where user_id = $1 and next_attempt_at <= now()
     order by attempt_count, date desc, number limit $2`,
    [userId, BATCH_SIZE],
  );
  const outcome = await requestDetails(platform, credentials, invoices);

  await runAccountTransaction(db, account, async (client) => {
    const { changedInvoices } = await saveInvoices(client, userId, outcome.drafts);
    if (changedInvoices.length > 0) await jobs.publish('invoices.saved', { userId }, { client });
    await updateQueue(client, userId, outcome);

    if (invoices.length === BATCH_SIZE && !outcome.error) {
      await jobs.send(DETAILS_JOB, { userId }, { client });
    } else {
      await client.query(
        "update mobile_barcodes set import_status = 'idle' where user_id = $1 and import_status = 'fetchingItems'",
        [userId],
      );
    }
  });
  if (outcome.error) throw outcome.error;
}
