// Rules of the Uniform Invoice Award Regulations (統一發票給獎辦法) for claiming a prize.
import { keyBy, sortBy, sumBy } from 'es-toolkit';
import { countDaysBetween } from './dates.js';
import { computeClaimWindow } from './periods.js';

const WITHHOLDING_EXEMPT_AMOUNT = 5_000;
const WITHHOLDING_PERCENT = 20;
const STAMP_TAX_MIN_AMOUNT = 500;
const STAMP_TAX_PER_MILLE = 4;

/** The largest prize that each kind of counter pays. */
const MAX_AMOUNT_BY_LOCATION = { store: 1_000, cooperative: 40_000, bank: Infinity };

/** Returns why a matching invoice cannot be claimed by its holder, or null when it can. */
export function getIneligibleReason(invoice) {
  if (invoice.isVoid) return 'void';
  if (invoice.isDonated) return 'donated';
  if (invoice.amount !== null && invoice.amount <= 0) return 'zeroAmount';
  return null;
}

/** Only an eligible win is announced and counted in totals. */
export function isEligibleWin(invoice) {
  return invoice.prizeStatus === 'win' && getIneligibleReason(invoice) === null;
}

/** Computes what a counter pays for `prizeAmount`. Fractions of a tax are dropped. */
export function computePayout(prizeAmount) {
  const withholdingTax =
    prizeAmount > WITHHOLDING_EXEMPT_AMOUNT ? Math.floor((prizeAmount * WITHHOLDING_PERCENT) / 100) : 0;
  const stampTax = prizeAmount >= STAMP_TAX_MIN_AMOUNT ? Math.floor((prizeAmount * STAMP_TAX_PER_MILLE) / 1000) : 0;
  return { withholdingTax, stampTax, netAmount: prizeAmount - withholdingTax - stampTax };
}

/** Returns the most convenient kind of counter that pays `prizeAmount`. The kinds after it also pay. */
export function getClaimLocation(prizeAmount) {
  return Object.keys(MAX_AMOUNT_BY_LOCATION).find((location) => prizeAmount <= MAX_AMOUNT_BY_LOCATION[location]);
}

function getClaimStatus(invoice, claimEnd, today) {
  if (getIneligibleReason(invoice)) return 'ineligible';
  if (invoice.claimedAt) return 'claimed';
  return today > claimEnd ? 'expired' : 'unclaimed';
}

/**
 * Describes the claim of a winning invoice on `today`.
 *
 * @param drawPeriod The invoice's draw, for its announced claim window; undefined when it is not available.
 * @returns `status` is `unclaimed`, `claimed`, `expired` or `ineligible`; `daysLeft` is 0 on the last day.
 */
export function getClaim(invoice, drawPeriod, today) {
  const { claimStart, claimEnd } = drawPeriod ?? computeClaimWindow(invoice.periodId);
  return {
    status: getClaimStatus(invoice, claimEnd, today),
    claimStart,
    claimEnd,
    hasStarted: today >= claimStart,
    daysLeft: countDaysBetween(today, claimEnd),
  };
}

export function isCloudInvoice(invoice) {
  return invoice.source === 'carrier';
}

/**
 * Returns `void`, `donated`, `cloudUnchecked` (no ordinary prize, but not compared with the cloud-exclusive lists), or
 * the invoice's `prizeStatus`.
 */
export function getInvoiceStatus(invoice) {
  if (invoice.isVoid) return 'void';
  if (invoice.isDonated) return 'donated';
  if (invoice.prizeStatus === 'noWin' && isCloudInvoice(invoice) && !invoice.isCloudChecked) return 'cloudUnchecked';
  return invoice.prizeStatus;
}

/** Returns the one result that the user sees for an invoice: its status, or for a win the status of its claim. */
export function getInvoiceOutcome(invoice, drawPeriod, today) {
  const status = getInvoiceStatus(invoice);
  return status === 'win' ? getClaim(invoice, drawPeriod, today).status : status;
}

/** Returns `{ invoice, claim }` for each of `winningInvoices`, soonest deadline first, then highest prize. */
export function listWins(winningInvoices, drawPeriods, today) {
  const drawsById = keyBy(drawPeriods, ({ id }) => id);
  const wins = winningInvoices.map((invoice) => ({
    invoice,
    claim: getClaim(invoice, drawsById[invoice.periodId], today),
  }));
  return sortBy(wins, [({ claim }) => claim.claimEnd, ({ invoice }) => -invoice.prizeAmount]);
}

export function sumPrizes(wins) {
  return sumBy(wins, ({ invoice }) => invoice.prizeAmount);
}
