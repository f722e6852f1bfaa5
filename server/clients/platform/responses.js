// The platform sends each scalar as a string or as a JSON number or boolean, depending on endpoint and version.
import { parseAmount } from '../../../domain/amounts.js';
import { getTaipeiDate, parseDate } from '../../../domain/dates.js';
import { isVoidStatus } from '../../../domain/invoices/invoice.js';
import { truncateToLimits } from '../../../domain/invoices/limits.js';

const NO_BUYER_PATTERN = /^0*$/;

function parseText(value) {
  return String(value ?? '')
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

function parseNumber(value) {
  return parseAmount(parseText(value).replace(/^(?<sign>-?)\./, '$<sign>0.'));
}

/** In the object form, `year` and `month` have two documented meanings, so only `time` is used. */
function parseInvoiceDate(invDate) {
  const timestampMs = Number(invDate?.time);
  return timestampMs ? getTaipeiDate(timestampMs) : parseDate(parseText(invDate));
}

function parseItem({ description, quantity, unitPrice, amount }) {
  return {
    name: parseText(description),
    qty: parseNumber(quantity),
    unitPrice: parseNumber(unitPrice),
    amount: parseNumber(amount),
  };
}

function parseInvoiceHeader(row) {
  const buyerId = parseText(row.buyerBan);
  return {
    number: parseText(row.invNum),
    date: parseInvoiceDate(row.invDate),
    amount: parseNumber(row.amount),
    currency: parseText(row.currency).toUpperCase() || null,
    sellerId: parseText(row.sellerBan) || null,
    buyerId: NO_BUYER_PATTERN.test(buyerId) ? null : buyerId,
    storeName: parseText(row.sellerName) || null,
    sellerAddress: parseText(row.sellerAddress) || null,
    isVoid: isVoidStatus(parseText(row.invStatus)),
  };
}

/** Parses a row of carrierInvChk. */
export function parseCarrierInvoice(row) {
  return {
    ...truncateToLimits(parseInvoiceHeader(row)),
    isDonated: ['1', 'true'].includes(parseText(row.donateMark)),
    cardType: parseText(row.cardType),
    hiddenId: parseText(row.cardNo),
  };
}

/** Parses the body of qryInvDetail or carrierInvDetail. Returns null when it has no items, which still has code 200. */
export function parseInvoiceDetail(body) {
  if (!body.details?.length) return null;
  return truncateToLimits({ ...parseInvoiceHeader(body), items: body.details.map(parseItem) });
}

/** Parses a row of qryCarrierAgg. */
export function parseLinkedCarrier(row) {
  return {
    cardType: parseText(row.carrierType),
    hiddenId: parseText(row.carrierId2),
    name: parseText(row.carrierName),
  };
}
