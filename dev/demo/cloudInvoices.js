// The invented carriers and cloud invoices of the demo member, as the fake platform holds them.
import { range, sumBy } from 'es-toolkit';
import { addDays } from '../../domain/dates.js';
import { HOME_SELLERS } from './sellers.js';

export const DEMO_BARCODE = '/PJ7K2+Q';

const TRANSIT_CARD = { cardType: '1K0001', hiddenId: '2093174821', name: '通勤悠遊卡' };
const CREDIT_CARD = { cardType: 'EK0002', hiddenId: '400000tE3nq0VbJx7sYk2Lw9uHc5Rz', name: '日常消費卡' };
const PHONE_ACCOUNT = { cardType: 'EJ0030', hiddenId: '0900001688', name: '我的門號' };
export const DEMO_CARRIERS = [TRANSIT_CARD, CREDIT_CARD, PHONE_ACCOUNT];

const CARRIERS_BY_BRAND_ID = { convenienceStore: TRANSIT_CARD, supermarket: CREDIT_CARD, onlineShop: CREDIT_CARD };
const BRAND_IDS = ['cafe', 'convenienceStore', 'supermarket', 'teaShop', 'bakery', 'onlineShop'];
const SELLERS = HOME_SELLERS.filter(({ brandId }) => BRAND_IDS.includes(brandId));
const INVOICE_COUNT = 60;
const DAYS_BETWEEN_INVOICES = 3;

/** Builds the invoice with serial `index`. Its last digit is even, so it wins nothing in a sample draw. */
export function buildCloudInvoice(index, date) {
  const seller = SELLERS[(index * 5) % SELLERS.length];
  const carrier = CARRIERS_BY_BRAND_ID[seller.brandId];
  const items = range((index % 2) + 1).map((offset) => {
    const { name, unitPrice } = seller.items[(index + offset) % seller.items.length];
    return { name, qty: 1, unitPrice, amount: unitPrice };
  });
  return {
    number: `CV${String((31_415_926 + index * 2_718_282) % 100_000_000).padStart(8, '0')}`,
    date,
    amount: sumBy(items, ({ amount }) => amount),
    sellerId: seller.sellerId,
    storeName: seller.legalName,
    sellerAddress: seller.address,
    cardType: carrier?.cardType,
    hiddenId: carrier?.hiddenId,
    items,
  };
}

/** Builds half a year of invoices up to `today`, newest first, with one void and one donated. */
export function buildDemoCloudInvoices(today) {
  return range(INVOICE_COUNT).map((index) => ({
    ...buildCloudInvoice(index, addDays(today, -index * DAYS_BETWEEN_INVOICES)),
    isVoid: index === 4,
    isDonated: index === 7,
  }));
}
