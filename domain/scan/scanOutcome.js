import { sumBy, uniqBy } from 'es-toolkit';
import { getClaim } from '../claims.js';

/** Returns the invoice's prize status; a match that cannot be claimed is `claimed`, `expired` or `ineligible`. */
export function getScanOutcome(invoice, drawPeriod, today) {
  if (invoice.prizeStatus !== 'win') return invoice.prizeStatus;
  const { status } = getClaim(invoice, drawPeriod, today);
  return status === 'unclaimed' ? 'win' : status;
}

/** Counts the distinct invoices of `results`, which are newest first, and sums the prizes that can be claimed. */
export function computeTally(results) {
  const distinctResults = uniqBy(results, ({ invoice }) => invoice.id);
  return {
    invoiceCount: distinctResults.length,
    prizeTotal: sumBy(distinctResults, ({ invoice, outcome }) => (outcome === 'win' ? invoice.prizeAmount : 0)),
  };
}
