import { maxBy } from 'es-toolkit';
import { getDrawDate, getInvoicePeriodId } from './periods.js';

/** `digitCount` is the number of trailing characters of the invoice number that must match. */
export const PRIZE_TIERS = {
  special: { amount: 10_000_000, digitCount: 8 },
  grand: { amount: 2_000_000, digitCount: 8 },
  first: { amount: 200_000, digitCount: 8 },
  second: { amount: 40_000, digitCount: 7 },
  third: { amount: 10_000, digitCount: 6 },
  fourth: { amount: 4_000, digitCount: 5 },
  fifth: { amount: 1_000, digitCount: 4 },
  sixth: { amount: 200, digitCount: 3 },
  extraSixth: { amount: 200, digitCount: 3 },
  cloudMillion: { amount: 1_000_000, digitCount: 10 },
  cloud2000: { amount: 2_000, digitCount: 10 },
  cloud800: { amount: 800, digitCount: 10 },
  cloud500: { amount: 500, digitCount: 10 },
};

/** Tiers won by a suffix of a first prize number, highest first. */
export const SUFFIX_TIERS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];

/** The Ministry hides the last 3 digits of void and donated invoices: "AB12345***". */
export function isMaskedNumber(invoiceNumber) {
  return invoiceNumber.endsWith('*');
}

/** The Ministry requires apps to hide the last 3 digits of a donated invoice, even when it sends them. */
export function getVisibleNumber({ number, isDonated }) {
  return isDonated ? `${number.slice(0, -3)}***` : number;
}

function findDrawnTier(invoiceNumber, { special, grand, first, extraSixth }) {
  if (invoiceNumber.endsWith(special)) return 'special';
  if (invoiceNumber.endsWith(grand)) return 'grand';
  const lastDigits = invoiceNumber.slice(-3);
  const firstNumbers = first.filter((firstNumber) => firstNumber.endsWith(lastDigits));
  if (firstNumbers.length === 0) return extraSixth.includes(lastDigits) ? 'extraSixth' : undefined;
  return SUFFIX_TIERS.find((tier) =>
    firstNumbers.some((firstNumber) => invoiceNumber.endsWith(firstNumber.slice(-PRIZE_TIERS[tier].digitCount))),
  );
}

/** Returns the status of a period's invoices while its numbers are not available: `pending` or `unchecked`. */
export function getStatusWithoutNumbers(periodId, today) {
  return today > getDrawDate(periodId) ? 'unchecked' : 'pending';
}

function buildResultWithoutPrize(prizeStatus) {
  return { prizeStatus, prizeTier: null, prizeAmount: 0 };
}

/**
 * Returns the highest prize of an invoice as `{ prizeStatus, prizeTier, prizeAmount }`.
 *
 * @param invoice An invoice or a draft. Its `cloudPrizeTier` is a cloud-exclusive win found by the server.
 * @param drawPeriod The winning numbers of the invoice's period, or undefined when they are not available.
 * @param today Distinguishes `unchecked` (draw date passed) from `pending` when `drawPeriod` is not available.
 */
export function checkPrize(invoice, drawPeriod, today) {
  if (isMaskedNumber(invoice.number)) return buildResultWithoutPrize('unchecked');

  const periodId = getInvoicePeriodId(invoice);
  const hasNumbers = drawPeriod?.id === periodId;
  const drawnTier = hasNumbers ? findDrawnTier(invoice.number, drawPeriod) : undefined;
  if (drawnTier || invoice.cloudPrizeTier) {
    const prizeTier = maxBy([drawnTier, invoice.cloudPrizeTier].filter(Boolean), (tier) => PRIZE_TIERS[tier].amount);
    return { prizeStatus: 'win', prizeTier, prizeAmount: PRIZE_TIERS[prizeTier].amount };
  }
  if (hasNumbers) return buildResultWithoutPrize('noWin');
  return buildResultWithoutPrize(getStatusWithoutNumbers(periodId, today));
}

/** Lists the winning numbers that end with the 3 digits `lastDigits`, as `{ tier, winningNumber }`. */
export function findPossibleMatches(lastDigits, { special, grand, first, extraSixth }) {
  return [
    { tier: 'special', winningNumber: special },
    { tier: 'grand', winningNumber: grand },
    ...first.map((winningNumber) => ({ tier: 'first', winningNumber })),
    ...extraSixth.map((winningNumber) => ({ tier: 'extraSixth', winningNumber })),
  ].filter(({ winningNumber }) => winningNumber.endsWith(lastDigits));
}
