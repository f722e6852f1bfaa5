// The response shapes of the Ministry's API, with the quirks of recorded responses.
import { mapValues, range } from 'es-toolkit';
import { getTaipeiTimestamp, getWeekday, ROC_YEAR_OFFSET } from '../../../domain/dates.js';
import { getPeriodId } from '../../../domain/periods.js';

const PRIZE_AMOUNTS = {
  superPrizeAmt: '10000000',
  spcPrizeAmt: '2000000',
  firstPrizeAmt: '0200000',
  secondPrizeAmt: '0040000',
  thirdPrizeAmt: '0010000',
  fourthPrizeAmt: '0004000',
  fifthPrizeAmt: '0001000',
  sixthPrizeAmt: '0000200',
};

function formatTerm(periodId) {
  return periodId.replace(/\d\d-/, '');
}

function formatNumberedFields(prefix, fieldCount, numbers) {
  return Object.fromEntries(range(fieldCount).map((index) => [`${prefix}${index + 1}`, numbers[index] ?? '']));
}

export function formatWinningList(draw) {
  const [year, month, day] = draw.drawDate.split('-');
  return {
    invoYm: formatTerm(draw.id),
    superPrizeNo: draw.special,
    spcPrizeNo: draw.grand,
    spcPrizeNo2: '',
    spcPrizeNo3: '',
    ...formatNumberedFields('firstPrizeNo', 10, draw.first),
    ...formatNumberedFields('sixthPrizeNo', 6, draw.extraSixth),
    ...PRIZE_AMOUNTS,
    updateDate: `${year - ROC_YEAR_OFFSET}${month}${day}`,
  };
}

function formatDateObject(date, has1900BasedDates) {
  const [year, month, day] = date.split('-').map(Number);
  return {
    year: year - (has1900BasedDates ? 1900 : ROC_YEAR_OFFSET),
    month: has1900BasedDates ? month - 1 : month,
    date: day,
    day: getWeekday(date),
    hours: 0,
    minutes: 0,
    seconds: 0,
    time: getTaipeiTimestamp(date),
    timezoneOffset: -480,
  };
}

export function formatInvoiceHeader(invoice) {
  return {
    invNum: invoice.number,
    invDate: invoice.date.replaceAll('-', ''),
    sellerName: invoice.storeName ?? '',
    amount: String(invoice.amount ?? ''),
    invStatus: invoice.isVoid ? '作廢' : '已確認',
    invPeriod: formatTerm(getPeriodId(invoice.date)),
    sellerBan: invoice.sellerId ?? '',
    sellerAddress: invoice.sellerAddress ?? '',
    invoiceTime: '12:34:56',
    currency: invoice.currency ?? '',
  };
}

export function formatInvoiceDetail(invoice) {
  const details = invoice.items.map(({ name, qty, unitPrice, amount }) => ({
    // A recorded response repeats one rowNum on every item.
    rowNum: '1',
    description: name,
    quantity: String(qty ?? ''),
    unitPrice: String(unitPrice ?? ''),
    amount: String(amount),
  }));
  return { ...formatInvoiceHeader(invoice), details };
}

export function formatCarrierInvoice(invoice, { barcode, rowNum, behavior }) {
  const isMasked = invoice.isDonated && behavior.masksDonatedNumbers;
  return {
    ...formatInvoiceHeader(invoice),
    rowNum,
    invNum: isMasked ? `${invoice.number.slice(0, -3)}***` : invoice.number,
    invDate: formatDateObject(invoice.date, behavior.has1900BasedDates),
    cardType: invoice.cardType ?? '3J0002',
    cardNo: invoice.hiddenId ?? barcode,
    invDonatable: !invoice.isDonated,
    donateMark: invoice.isDonated ? 1 : 0,
    buyerBan: invoice.buyerId ?? '',
  };
}

export function stringifyScalars(value) {
  if (Array.isArray(value)) return value.map(stringifyScalars);
  return typeof value === 'object' ? mapValues(value, stringifyScalars) : String(value);
}
