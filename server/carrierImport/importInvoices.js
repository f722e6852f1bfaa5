import { listImportRanges } from '../../domain/carrier/importRanges.js';
import { getPlatformKey } from '../../domain/carrier/matchCarriers.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { findDistrictCode } from '../../domain/districts/findDistrictCode.js';
import { isMaskedNumber } from '../../domain/prizes.js';
import { getStoreName } from '../../domain/sellers/storeName.js';
import { listAllCarriers } from '../carriers/queries.js';
import { reconcileCarriers } from '../carriers/reconcileCarriers.js';
import { saveInvoices } from '../invoices/saveInvoices.js';
import { runAccountTransaction } from '../mobileBarcode/platformAccount.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { DETAILS_JOB } from './requestImport.js';

function buildDraft({ sellerAddress, cardType, hiddenId, ...header }, carriersByKey, barcode) {
  const carrier = carriersByKey.get(getPlatformKey({ cardType, hiddenId }));
  return {
    ...header,
    source: 'carrier',
    storeName: getStoreName(header.storeName),
    districtCode: findDistrictCode(sellerAddress),
    carrierId: carrier?.id,
    carrierName: carrier?.label ?? barcode,
  };
}

function needsDetail({ number, items, isVoid, deletedAt }) {
  return items.length === 0 && !isVoid && !deletedAt && !isMaskedNumber(number);
}

/** A carrier brings its earlier invoices when it is linked, so the last import counts only if it is later than every link. */
async function beginImport(client, account, platformCarriers) {
  await reconcileCarriers(client, account, platformCarriers);
  const { startedAt, lastImportedAt, hasNewLink } = await client.queryRow(
    `select clock_timestamp() as started_at, last_imported_at, exists (
       select from carriers where user_id = $1 and date_trunc('milliseconds', linked_at) > last_imported_at
     ) as has_new_link
     from mobile_barcodes where user_id = $1`,
    [account.userId],
  );
  const lastImportDate = lastImportedAt && !hasNewLink ? getTaipeiDate(Date.parse(lastImportedAt)) : null;
  const carriers = await listAllCarriers(client, account);
  return {
    startedAt,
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

async function finishImport({ jobs }, client, userId, startedAt) {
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
    `update mobile_barcodes set import_status = 'fetchingItems', last_imported_at = $2, unannounced_count = 0
     where user_id = $1`,
    [userId, startedAt],
  );
  await jobs.send(DETAILS_JOB, { userId }, { client });
}

/** Imports the invoice headers of `account`, one transaction a month, and queues the fetch of their items. */
export async function importInvoices(app, platform, account) {
  const { userId, barcode, credentials } = account;
  const runTransaction = (callback) => runAccountTransaction(app.db, account, callback);

  const platformCarriers = await platform.listLinkedCarriers(credentials);
  const { startedAt, ranges, carriersByKey } = await runTransaction((client) =>
    beginImport(client, account, platformCarriers),
  );
  for (const range of ranges) {
    const headers = await platform.listCarrierInvoices(credentials, range);
    const drafts = headers.map((header) => buildDraft(header, carriersByKey, barcode));
    if (drafts.length > 0) await runTransaction((client) => saveMonth(app, client, userId, drafts));
  }
  await runTransaction((client) => finishImport(app, client, userId, startedAt));
}
