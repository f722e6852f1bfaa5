import { dropRightWhile } from 'es-toolkit';
import { findDistrictCode } from '../districts/findDistrictCode.js';
import { isVoidStatus } from '../invoices/invoice.js';
import { normalizeCode } from '../text.js';
import { isBlank, parseDecimal, parseInvoiceNumber, removeNumberFormat } from './cells.js';

/** In the portal's order, without underscores. 發票金額 repeats the item's amount, and is not the invoice's total. */
const TITLES_BY_FIELD = {
  carrierName: '載具自訂名稱',
  date: '發票日期',
  number: '發票號碼',
  repeatedAmount: '發票金額',
  status: '發票狀態',
  hasAllowance: '折讓',
  sellerId: '賣方統一編號',
  sellerName: '賣方名稱',
  sellerAddress: '賣方地址',
  buyerId: '買方統編',
  qty: '消費明細數量',
  unitPrice: '消費明細單價',
  amount: '消費明細金額',
  itemName: '消費明細品名',
};
const FIELDS = Object.keys(TITLES_BY_FIELD);
const DEFAULT_TITLES = Object.values(TITLES_BY_FIELD);
const NUMBER_INDEX = FIELDS.indexOf('number');
const TRAILING_TITLES = DEFAULT_TITLES.slice(FIELDS.indexOf('sellerName'));

const BUYER_ID_PATTERN = /^(0*|\d{5,8})$/;
const MAX_QUANTITY = 1_000_000;

export function isPortalHeader({ text, cells }) {
  const hasTitles = text.includes(TITLES_BY_FIELD.number) && text.includes(TITLES_BY_FIELD.date);
  return hasTitles && !cells.some((cell) => parseInvoiceNumber(cell));
}

function isBuyerId(cell = '') {
  return BUYER_ID_PATTERN.test(removeNumberFormat(cell.trim()));
}

/** Returns whether `cells` has the buyer ID at `index`: three numbers follow it, or nothing in a void row. */
function isBuyerIndex(cells, index, isVoid) {
  if (!isBuyerId(cells[index])) return false;
  if (isVoid && index >= cells.length - 1) return true;
  const [qty, unitPrice, amount] = [1, 2, 3].map((offset) => parseDecimal(cells[index + offset]));
  return qty !== null && qty < MAX_QUANTITY && unitPrice !== null && amount !== null;
}

/** Joins the cells over which unquoted commas spread the carrier's name, the first field. */
function joinCarrierName(cells) {
  if (parseInvoiceNumber(cells[NUMBER_INDEX])) return cells;
  const nameCellCount = cells.findIndex((cell) => parseInvoiceNumber(cell)) - NUMBER_INDEX + 1;
  return nameCellCount > 1 ? [cells.slice(0, nameCellCount).join(), ...cells.slice(nameCellCount)] : cells;
}

/** Both fields can hold commas. The address starts at the last cell that names a district, or is the last cell. */
function readSellerFields(cells) {
  const districtIndex = cells.length > 2 ? cells.findLastIndex((cell) => findDistrictCode(cell)) : -1;
  const addressIndex = districtIndex > 0 ? districtIndex : cells.length - 1;
  return { sellerName: cells.slice(0, addressIndex).join(), sellerAddress: cells.slice(addressIndex).join() };
}

/** Reads the last seven fields, which unquoted commas in the seller's or the item's name spread over more cells. */
function readTrailingFields(cells, isVoid) {
  let buyerIndex = 2;
  while (buyerIndex <= cells.length && !isBuyerIndex(cells, buyerIndex, isVoid)) buyerIndex += 1;
  if (buyerIndex > cells.length) return {};
  const [buyerId, qty, unitPrice, amount, ...nameCells] = cells.slice(buyerIndex);
  const { sellerName, sellerAddress } = readSellerFields(cells.slice(0, buyerIndex));
  return { sellerName, sellerAddress, buyerId, qty, unitPrice, amount, itemName: nameCells.join() };
}

/** Returns a function that maps the cells of a row below `headerCells` to a record. */
export function createRecordBuilder(headerCells = DEFAULT_TITLES) {
  const titles = headerCells.map((cell) => normalizeCode(cell).replaceAll('_', ''));
  const columnIndexes = DEFAULT_TITLES.map((title) => titles.indexOf(title));
  const hasOriginalOrder = titles.join().includes(TRAILING_TITLES.join());
  const trailingStart = titles.indexOf(TITLES_BY_FIELD.sellerName);
  const trailingEnd = trailingStart + TRAILING_TITLES.length;

  return (rowCells) => {
    const cells =
      hasOriginalOrder && columnIndexes[NUMBER_INDEX] === NUMBER_INDEX ? joinCarrierName(rowCells) : rowCells;
    const record = {};
    FIELDS.forEach((field, index) => {
      record[field] = cells[columnIndexes[index]];
    });
    if (hasOriginalOrder) {
      // A titled column after the item name is the user's own.
      const overflowCells = cells.filter((_cell, index) => index >= trailingEnd && !titles[index]);
      const trailingCells = dropRightWhile([...cells.slice(trailingStart, trailingEnd), ...overflowCells], isBlank);
      Object.assign(record, readTrailingFields(trailingCells, isVoidStatus(record.status)));
    } else {
      const untitledCells = cells.filter((cell, index) => !titles[index] && !isBlank(cell));
      record.itemName = [record.itemName, ...untitledCells].join();
    }
    record.isMisaligned = !isBuyerId(record.buyerId);
    return record;
  };
}
