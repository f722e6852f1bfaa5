// Invented receipts for the fake camera. `barcodes` and `lines` are what a scanner and a text recognizer would read.
import { randomInt, sampleSize, sumBy } from 'es-toolkit';
import { getTaipeiDate } from '../../domain/dates.js';
import { getLastDrawnPeriodId, getPeriodId, getPeriodMonthKeys } from '../../domain/periods.js';
import { buildCode39, buildLeftQr, buildRightQr } from './invoiceCodes.js';
import { buildMatchingDigits, buildSampleDraw } from './sampleDraws.js';

const CAFE = {
  storeName: '晨光咖啡',
  sellerId: '12345675',
  items: [
    { name: '大杯拿鐵', qty: 2, unitPrice: 95 },
    { name: '肉桂捲', qty: 1, unitPrice: 65 },
    { name: '自帶杯折扣', qty: 2, unitPrice: -5 },
  ],
};
const SUPERMARKET = {
  storeName: '好鄰超市',
  sellerId: '23456783',
  items: [
    { name: '鮮乳', qty: 1, unitPrice: 92 },
    { name: '雞蛋', qty: 1, unitPrice: 78 },
    { name: '香蕉', qty: 3, unitPrice: 18 },
  ],
};

function buildPurchase(store, outcome) {
  const today = getTaipeiDate(Date.now());
  const drawnPeriodId = getLastDrawnPeriodId(today);
  const lastDigits =
    outcome === 'win' ? buildMatchingDigits(buildSampleDraw(drawnPeriodId), 4).slice(-5) : randomInt(5_000, 50_000) * 2;
  const date = outcome === 'undrawn' ? today : `${getPeriodMonthKeys(drawnPeriodId)[1]}-28`;
  const periodId = getPeriodId(date);
  return {
    ...store,
    number: `${sampleSize([...'ABCEFHKLMPRTWX'], 2).join('')}${randomInt(100, 1000)}${lastDigits}`,
    date,
    periodText: `${periodId.slice(0, 3)}年${periodId.slice(3)}月`,
    amount: sumBy(store.items, ({ qty, unitPrice }) => qty * unitPrice),
  };
}

function buildElectronicReceipt(purchase) {
  const { storeName, periodText, number, date, amount, sellerId, items } = purchase;
  return {
    number,
    headings: [storeName, '電子發票證明聯', periodText, `${number.slice(0, 2)}-${number.slice(2)}`],
    details: [`${date} 08:42:10`, `隨機碼 5821　總計 ${amount}`, `賣方 ${sellerId}`],
    barcodes: [
      { type: 'code39', text: buildCode39(purchase) },
      { type: 'qr', text: buildLeftQr({ ...purchase, items: items.slice(0, 1), itemCount: items.length }) },
      { type: 'qr', text: buildRightQr(items.slice(1)).padEnd(90) },
    ],
  };
}

/** Only the right code of a damaged receipt is readable. */
function buildDamagedReceipt(purchase) {
  const receipt = buildElectronicReceipt(purchase);
  return { ...receipt, barcodes: receipt.barcodes.map((barcode, index) => ({ ...barcode, isDamaged: index < 2 })) };
}

function buildLongReceipt(purchase, formatNumber) {
  const { storeName, periodText, number, date, amount, sellerId, items } = purchase;
  const itemLines = items.map(({ name, qty, unitPrice }) => `${name}　${qty * unitPrice}`);
  return {
    number,
    headings: [storeName, '收銀機統一發票', `${periodText}份`, formatNumber(number)],
    details: [`統編 ${sellerId}`, `${date} 17:05`, ...itemLines, `合計 ${amount}`],
    barcodes: [],
  };
}

function buildPoster(heading, text) {
  return { headings: [heading], details: [], barcodes: [{ type: 'qr', text }] };
}

const BUILDERS = {
  win: () => buildElectronicReceipt(buildPurchase(CAFE, 'win')),
  noWin: () => buildElectronicReceipt(buildPurchase(SUPERMARKET, 'noWin')),
  undrawn: () => buildElectronicReceipt(buildPurchase(CAFE, 'undrawn')),
  damaged: () => buildDamagedReceipt(buildPurchase({ ...CAFE, items: CAFE.items.slice(0, 2) }, 'noWin')),
  traditional: () => buildLongReceipt(buildPurchase(SUPERMARKET, 'noWin'), (number) => number.replace(/^../, '$& ')),
  paleLetters: () => buildLongReceipt(buildPurchase(SUPERMARKET, 'win'), (number) => number.slice(2)),
  unreadable: () => buildLongReceipt(buildPurchase(SUPERMARKET, 'noWin'), (number) => `${number.slice(0, 5)}▒▒▒`),
  checkIn: () =>
    buildPoster('簡訊實聯制', 'smsto:1922:場所代碼：111122223333444\n本簡訊是簡訊實聯制發送，限防疫目的使用。'),
  foreignCode: () => buildPoster('Wi-Fi', 'WIFI:S:Guest;T:nopass;;'),
};

/** Builds a receipt with a new number, dated relative to today. `kind` is a key of `BUILDERS`. */
export function buildSampleReceipt(kind) {
  const receipt = BUILDERS[kind]();
  return { ...receipt, lines: [...receipt.headings, ...receipt.details] };
}
