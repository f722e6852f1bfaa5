import { getMonthKey } from '../dates.js';
import { getInvoicePeriodId, getPeriodMonthKeys, PERIOD_ID_PATTERN } from '../periods.js';
import { isMaskedNumber } from '../prizes.js';

/** Returns "11509-10_AB12345678". A masked number does not identify an invoice, so its ID adds the date and seller. */
export function getInvoiceId({ number, periodId, date, sellerId }) {
  const id = `${getInvoicePeriodId({ periodId, date })}_${number}`;
  return isMaskedNumber(number) ? [id.replaceAll('*', 'x'), date, sellerId].join('_') : id;
}

/** Returns the period in `invoiceId`, or null when `invoiceId` is malformed. */
export function parseInvoicePeriodId(invoiceId) {
  const [periodId] = invoiceId.split('_');
  return PERIOD_ID_PATTERN.test(periodId) ? periodId : null;
}

/** Returns whether two invoices or drafts have the same digits and period, which decide an ordinary prize. */
export function hasSameLotteryNumber(first, second) {
  return first.number.slice(2) === second.number.slice(2) && getInvoicePeriodId(first) === getInvoicePeriodId(second);
}

/** An invoice without a date belongs to the first month of its period. */
export function getInvoiceMonthKey({ date, periodId }) {
  return date ? getMonthKey(date) : getPeriodMonthKeys(periodId)[0];
}

/** Reads the Ministry's status text of an invoice, from a file or from its API. */
export function isVoidStatus(status) {
  return /作廢|註銷/.test(status);
}

/** Returns false for the values that stand for a missing field. */
export function hasValue(fieldValue) {
  return fieldValue !== null && fieldValue !== '';
}

function createItem({ name, qty, unitPrice, amount }) {
  return { name, qty: qty ?? null, unitPrice: unitPrice ?? null, amount: amount ?? null };
}

/**
 * Completes a draft, which needs only `number`, `source` and `periodId` or `date`. It does not check the prize.
 *
 * @param timestamp The time of creation as an ISO string, unless the draft has a `createdAt`.
 */
export function createInvoice(draft, timestamp) {
  const createdAt = draft.createdAt ?? timestamp;
  return {
    id: getInvoiceId(draft),
    number: draft.number,
    periodId: getInvoicePeriodId(draft),
    date: draft.date ?? null,
    amount: draft.amount ?? null,
    currency: draft.currency === 'TWD' ? null : (draft.currency ?? null),
    sellerId: draft.sellerId || null,
    buyerId: draft.buyerId || null,
    randomCode: draft.randomCode || null,
    storeName: draft.storeName || null,
    category: draft.category ?? null,
    districtCode: draft.districtCode || null,
    source: draft.source,
    carrierId: draft.carrierId || null,
    carrierName: draft.carrierName || null,
    items: draft.items?.map(createItem) ?? [],
    note: draft.note ?? '',
    claimedAt: draft.claimedAt ?? null,
    isVoid: draft.isVoid ?? false,
    isDonated: draft.isDonated ?? false,
    isCloudChecked: draft.isCloudChecked ?? false,
    cloudPrizeTier: draft.cloudPrizeTier ?? null,
    prizeStatus: draft.prizeStatus ?? 'pending',
    prizeTier: draft.prizeTier ?? null,
    prizeAmount: draft.prizeAmount ?? 0,
    createdAt,
    updatedAt: draft.updatedAt ?? createdAt,
    deletedAt: draft.deletedAt ?? null,
    // The time of the user's last edit of each edited field; see merge.js.
    editTimes: draft.editTimes ?? {},
  };
}

function getSortKey(invoice) {
  return `${invoice.date ?? `${getInvoiceMonthKey(invoice)}-00`}${invoice.createdAt}${invoice.id}`;
}

/** Returns a copy sorted by date, then time of creation. Invoices without a date come last in their month. */
export function sortInvoicesNewestFirst(invoices) {
  return invoices
    .map((invoice) => ({ invoice, sortKey: getSortKey(invoice) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1))
    .map(({ invoice }) => invoice);
}
