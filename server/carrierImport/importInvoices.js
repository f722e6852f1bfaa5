import { listImportRanges } from '../../domain/carrier/importRanges.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { isMaskedNumber } from '../../domain/prizes.js';
import { listAllCarriers } from '../carriers/queries.js';
import { reconcileCarriers } from '../carriers/reconcileCarriers.js';
import { saveInvoices } from '../invoices/saveInvoices.js';
import { runAccountTransaction } from '../mobileBarcode/platformAccount.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { buildDraft } from './buildDraft.js';
import { DETAILS_JOB } from './requestImport.js';

const FULL_IMPORT_INTERVAL = '7 days';

function needsDetail({ number, items, isVoid, deletedAt }) {
  return items.length === 0 && !isVoid && !deletedAt && !isMaskedNumber(number);
}

/**
 * An import lists the whole history when a carrier has been linked, because it brings its earlier invoices, and at
 * intervals, because a seller can void an invoice after its draw.
 */
async function beginImport(client, account, platformCarriers) {
  await reconcileCarriers(client, account, platformCarriers);
  const { startedAt, lastImportedAt, isFull } = await client.queryRow(
    `select clock_timestamp() as started_at, last_imported_at,
       coalesce(last_fully_imported_at < now() - $2::interval, true) or exists (
         select from carriers where user_id = $1 and date_trunc('milliseconds', linked_at) > last_fully_imported_at
       ) as is_full
     from mobile_barcodes where user_id = $1`,
    [account.userId, FULL_IMPORT_INTERVAL],
  );
  const lastImportDate = isFull ? null : getTaipeiDate(Date.parse(lastImportedAt));
  const carriers = await listAllCarriers(client, account);
  return {
    startedAt,
    isFull,
    ranges: listImportRanges(lastImportDate, getTaipeiDate(Date.now())),
    carriersByKey: new Map(carriers.map((carrier) => [carrier.platformKey, carrier])),
  };
}

async function saveMonth({ jobs, log }, client, userId, drafts) {
  const { addedInvoices, changedInvoices, rejections } = await saveInvoices(client, userId, drafts);
  if (rejections.length > 0) log.error({ userId, rejections }, 'platform invoices failed validation');
  if (changedInvoices.length === 0) return;

  const invoices = changedInvoices.filter(needsDetail);
  await client.query(
    `insert into pending_invoice_details (user_id, number, date)
     select $1, * from unnest($2::text[], $3::date[]) on conflict do nothing`,
    [userId, invoices.map(({ number }) => number), invoices.map(({ date }) => date)],
  );
  await client.query('update mobile_barcodes set unannounced_count = unannounced_count + $2 where user_id = $1', [
    userId,
    addedInvoices.length,
  ]);
  await jobs.publish('invoices.saved', { userId }, { client });
}

async function finishImport({ jobs }, client, userId, { startedAt, isFull }) {
  const { invoiceCount } = await client.queryRow(
    'select unannounced_count as invoice_count from mobile_barcodes where user_id = $1',
    [userId],
  );
  if (invoiceCount > 0) {
    await createNotifications(client, [
      { userId, type: 'carrierImport', dedupeKey: startedAt, payload: { invoiceCount } },
    ]);
  }
  await client.query(
    `update mobile_barcodes set import_status = 'fetchingItems', last_imported_at = $2, unannounced_count = 0,
       last_fully_imported_at = case when $3 then $2 else last_fully_imported_at end
     where user_id = $1`,
    [userId, startedAt, isFull],
  );
  await jobs.send(DETAILS_JOB, { userId }, { client });
}

/** Imports the invoice headers of `account`, one transaction a month, and queues the fetch of their items. */
export async function importInvoices(app, platform, account) {
  const { userId, barcode, credentials } = account;
  const runTransaction = (callback) => runAccountTransaction(app.db, account, callback);

  const platformCarriers = await platform.listLinkedCarriers(credentials);
  const { startedAt, isFull, ranges, carriersByKey } = await runTransaction((client) =>
    beginImport(client, account, platformCarriers),
  );
  for (const range of ranges) {
    const headers = await platform.listCarrierInvoices(credentials, range);
    const drafts = headers.map((header) => buildDraft(header, carriersByKey, barcode));
    if (drafts.length > 0) await runTransaction((client) => saveMonth(app, client, userId, drafts));
  }
  await runTransaction((client) => finishImport(app, client, userId, { startedAt, isFull }));
}
