// The one merge of two copies of an invoice, for duplicates, imports and sync, on the device and on the server.
import { isEqual } from 'es-toolkit';
import { PRIZE_TIERS } from '../prizes.js';
import { getEarliestTimestamp, getLatestTimestamp } from '../sync/timestamps.js';
import { hasValue } from './invoice.js';
import { EDITABLE_FIELDS } from './schema.js';

const READ_ONLY_FIELDS = ['currency', 'buyerId', 'randomCode', 'districtCode', 'carrierId', 'carrierName'];
const FLAG_FIELDS = ['isVoid', 'isDonated', 'isCloudChecked'];
const PRIZE_STATUS_RANKS = { pending: 0, unchecked: 1, noWin: 2, win: 3 };

/** Returns the copy whose rank, an array compared element by element, is higher. */
function pickByRank(first, second, getRank) {
  const firstRank = getRank(first);
  const secondRank = getRank(second);
  const index = firstRank.findIndex((element, elementIndex) => element !== secondRank[elementIndex]);
  return index === -1 || firstRank[index] > secondRank[index] ? first : second;
}

/**
 * The latest edit wins. Without an edit, a value beats a gap, an amount beats a typed 0, which would make a win
 * ineligible, and the earlier creation beats the later.
 */
function getFieldRank(invoice, field) {
  const editTime = invoice.editTimes[field] ?? '';
  const creationRank = editTime ? 0 : -Date.parse(invoice.createdAt);
  return [editTime, hasValue(invoice[field]), invoice[field] !== 0, creationRank, JSON.stringify(invoice[field])];
}

function mergeField(first, second, field) {
  if (first[field] === second[field]) return first[field];
  return pickByRank(first, second, (invoice) => getFieldRank(invoice, field))[field];
}

/** A flag stays set, unless it was cleared; see resolveMaskedInvoices.js. */
function mergeFlag(first, second, field) {
  return pickByRank(first, second, (invoice) => [invoice.editTimes[field] ?? '', invoice[field]])[field];
}

function getItemsRank(invoice) {
  const valueCount = invoice.items.flatMap(Object.values).filter(hasValue).length;
  // A left QR code can end inside its last price, which the right code then completes.
  const lastPrice = Math.abs(invoice.items.at(-1)?.unitPrice ?? 0);
  return [invoice.items.length, valueCount, lastPrice, ...getFieldRank(invoice, 'items')];
}

function getPrizeRank({ prizeStatus, prizeAmount, prizeTier }) {
  return [PRIZE_STATUS_RANKS[prizeStatus], prizeAmount, prizeTier ?? ''];
}

function getCloudPrizeRank({ cloudPrizeTier }) {
  return [PRIZE_TIERS[cloudPrizeTier]?.amount ?? 0, cloudPrizeTier ?? ''];
}

/** A typed or recognized invoice that a carrier also lists is a cloud invoice. A QR code proves a paper one. */
function mergeSource(first, second) {
  const sources = [first.source, second.source];
  if (!sources.includes('carrier')) return mergeField(first, second, 'source');
  return sources.includes('qr') ? 'qr' : 'carrier';
}

function mergeEditTimes(first, second) {
  const editTimes = { ...first.editTimes };
  for (const [field, editTime] of Object.entries(second.editTimes)) {
    editTimes[field] = getLatestTimestamp(editTimes[field] ?? '', editTime);
  }
  return editTimes;
}

/**
 * Merges two complete invoices with the same ID. The merge is commutative and idempotent, and merging either input
 * into the result again changes nothing. Returns `first` itself when `second` adds nothing.
 */
export function mergeInvoices(first, second) {
  const createdAt = getEarliestTimestamp(first.createdAt, second.createdAt);
  const editTimes = mergeEditTimes(first, second);
  const { prizeStatus, prizeTier, prizeAmount } = pickByRank(first, second, getPrizeRank);
  const merged = {
    ...first,
    source: mergeSource(first, second),
    items: pickByRank(first, second, getItemsRank).items,
    cloudPrizeTier: pickByRank(first, second, getCloudPrizeRank).cloudPrizeTier,
    prizeStatus,
    prizeTier,
    prizeAmount,
    createdAt,
    updatedAt: getLatestTimestamp(createdAt, ...Object.values(editTimes)),
    editTimes,
  };
  for (const field of [...EDITABLE_FIELDS, ...READ_ONLY_FIELDS]) merged[field] = mergeField(first, second, field);
  for (const field of FLAG_FIELDS) merged[field] = mergeFlag(first, second, field);
  return isEqual(merged, first) ? first : merged;
}
