// Builds the payloads that an e-invoice prints, for the fake camera, tests and benchmarks.
import { getTaipeiDate, ROC_YEAR_OFFSET } from '../../domain/dates.js';
import { getPeriodId } from '../../domain/periods.js';

const VERIFICATION = 'c2FtcGxlLXJlY2VpcHQtMQ==';

function applyDefaults(fields) {
  return {
    number: 'AB12345678',
    date: getTaipeiDate(Date.now()),
    randomCode: '5821',
    amount: 100,
    sellerId: '12345675',
    items: [],
    ...fields,
  };
}

function formatItems(items) {
  return items.map(({ name, qty, unitPrice }) => `${name}:${qty}:${unitPrice}:`).join('');
}

/** @param fields Invoice fields. `items` are those in this code; `itemCount` also counts those in the right code. */
export function buildLeftQr(fields) {
  const {
    number,
    date,
    randomCode,
    amount,
    buyerId,
    sellerId,
    items,
    itemCount = items.length,
  } = applyDefaults(fields);
  const [year, month, day] = date.split('-');
  const amountHex = amount.toString(16).padStart(8, '0');
  const header = [number, year - ROC_YEAR_OFFSET, month, day, randomCode, amountHex, amountHex].join('');
  const taxIds = `${buyerId ?? '00000000'}${sellerId}`;
  return `${header}${taxIds}${VERIFICATION}:**********:${itemCount}:${itemCount}:1:${formatItems(items)}`;
}

export function buildRightQr(items) {
  return `**${formatItems(items)}`;
}

export function buildCode39(fields) {
  const { number, date, randomCode } = applyDefaults(fields);
  const periodId = getPeriodId(date);
  return `${periodId.slice(0, 3)}${periodId.slice(-2)}${number}${randomCode}`;
}
