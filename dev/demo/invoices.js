// A year of invented invoices. A day's purchases depend only on its date, so the data is stable from day to day.
import { range, sumBy, uniq } from 'es-toolkit';
import { addDays, countDaysBetween, getTaipeiTimestamp, getWeekday } from '../../domain/dates.js';
import { addPeriods, getLastDrawnPeriodId, getPeriodId } from '../../domain/periods.js';
import { DEMO_BRANDS } from './brands.js';
import { buildMatchingDigits, buildSampleDraw } from './sampleDraws.js';
import { DEMO_SELLERS, HOME_SELLERS } from './sellers.js';

const DAY_COUNT = 365;
const TRACK_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const VISIT_RATES_BY_WEEKDAY = [1.15, 0.75, 0.85, 0.9, 0.8, 1.1, 1.45];
const PRICE_BASE_DATE = '2026-10-01';
const DAILY_INFLATION = 0.0002;

/** `periodOffset` counts back from the last drawn period. */
const WINS = [
  { periodOffset: 0, digitCount: 4, category: 'drinks' },
  { periodOffset: 0, digitCount: 3, category: 'supermarket' },
  { periodOffset: -1, digitCount: 3, category: 'convenienceStore', isClaimed: true },
  { periodOffset: -3, digitCount: 3, category: 'restaurant' },
];

/** Returns a Park-Miller generator of numbers in [0, 1). Squaring the seed separates those of adjacent dates. */
function createRandom(date) {
  const modulus = 2 ** 31 - 1;
  let state = Number(date.replaceAll('-', '')) ** 2 % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Picks an element, earlier ones more often. */
function pickWeighted(elements, random) {
  return elements[Math.floor(random() ** 1.7 * elements.length)];
}

function buildDigits(digitCount, random) {
  return String(Math.floor(random() * 10 ** digitCount)).padStart(digitCount, '0');
}

/** The last digit is even, so the number wins nothing in a sample draw. */
function buildLosingNumber(random) {
  const letters = range(2).map(() => TRACK_LETTERS[Math.floor(random() * TRACK_LETTERS.length)]);
  return `${letters.join('')}${buildDigits(7, random)}${Math.floor(random() * 5) * 2}`;
}

function buildItems(seller, date, random) {
  const quarterCount = Math.floor(countDaysBetween(PRICE_BASE_DATE, date) / 91);
  const priceFactor = (1 + DAILY_INFLATION) ** (quarterCount * 91);
  const pickCount = Math.ceil(Math.sqrt(random()) * DEMO_BRANDS[seller.brandId].maxItemCount);
  return uniq(range(pickCount).map(() => pickWeighted(seller.items, random))).map((item) => {
    const qty = item.unitPrice < 350 && random() < 0.35 ? 2 : 1;
    const priceStep = item.unitPrice % 5 === 0 ? 5 : 1;
    const unitPrice = Math.round((item.unitPrice * priceFactor) / priceStep) * priceStep;
    return { name: item.name, qty, unitPrice, amount: qty * unitPrice };
  });
}

function buildInvoice(seller, date, random) {
  const items = buildItems(seller, date, random);
  return {
    number: buildLosingNumber(random),
    date,
    periodId: getPeriodId(date),
    amount: sumBy(items, ({ amount }) => amount),
    sellerId: seller.sellerId,
    randomCode: buildDigits(4, random),
    storeName: seller.name,
    category: seller.category,
    districtCode: seller.districtCode,
    source: 'qr',
    items,
    createdAt: new Date(getTaipeiTimestamp(date)).toISOString(),
  };
}

function buildDayInvoices(date) {
  const random = createRandom(date);
  const tripSellers = DEMO_SELLERS.filter(({ tripDay }) => tripDay === date.slice(5));
  const homeSellers = Object.entries(DEMO_BRANDS)
    .filter(
      ([, { visitsPerYear }]) => random() < (visitsPerYear / DAY_COUNT) * VISIT_RATES_BY_WEEKDAY[getWeekday(date)],
    )
    .map(([brandId]) => HOME_SELLERS.filter((seller) => seller.brandId === brandId))
    .map((branches) => pickWeighted(branches, random));
  return (tripSellers.length > 0 ? tripSellers : homeSellers).map((seller) => buildInvoice(seller, date, random));
}

/**
 * Builds drafts for the year up to `today`, newest first. Against the sample draws exactly four win: a fifth and a
 * sixth prize in the last draw, a claimed sixth prize and an expired one.
 */
export function buildDemoInvoices(today) {
  const invoices = range(DAY_COUNT).flatMap((dayIndex) => buildDayInvoices(addDays(today, -dayIndex)));
  for (const { periodOffset, digitCount, category, isClaimed } of WINS) {
    const draw = buildSampleDraw(addPeriods(getLastDrawnPeriodId(today), periodOffset));
    const winner = invoices.find((invoice) => invoice.periodId === draw.id && invoice.category === category);
    winner.number = winner.number.slice(0, 2) + buildMatchingDigits(draw, digitCount);
    if (isClaimed) winner.claimedAt = new Date(getTaipeiTimestamp(draw.claimStart, 12)).toISOString();
  }
  return invoices;
}
