import { mapValues } from 'es-toolkit';
import { DISTRICTS_BY_CODE } from '../districts/districts.js';
import { getInvoiceMonthKey } from '../invoices/invoice.js';
import { summarizeInvoices } from '../invoices/totals.js';

// These sellers are registered at a head office that the buyer never visits.
const REMOTE_CATEGORIES = ['onlineShopping', 'utilities', 'telecom'];

/**
 * Assigns `invoices`, which are newest first, to districts. Each invoice that is not void is one visit.
 *
 * @returns `{ visitsByDistrict, remoteCount, unknownCount }`; the counts are of invoices that stay off the map. Visits
 *   are `{ count, total, foreignTotals, firstMonthKey, invoices }` by district code.
 */
export function buildFootprint(invoices, resolveSeller) {
  const invoicesByDistrict = {};
  let remoteCount = 0;
  let unknownCount = 0;
  for (const invoice of invoices) {
    if (invoice.isVoid) continue;
    const { category, districtCode } = resolveSeller(invoice);
    if (invoice.currency !== null || REMOTE_CATEGORIES.includes(category)) remoteCount += 1;
    else if (!Object.hasOwn(DISTRICTS_BY_CODE, districtCode)) unknownCount += 1;
    else (invoicesByDistrict[districtCode] ??= []).push(invoice);
  }

  const visitsByDistrict = mapValues(invoicesByDistrict, (group) => ({
    ...summarizeInvoices(group),
    firstMonthKey: getInvoiceMonthKey(group.at(-1)),
    invoices: group,
  }));
  return { visitsByDistrict, remoteCount, unknownCount };
}

/** Returns `{ visitedCount, districtCount }` for `districts`. */
export function countCoverage(districts, visitsByDistrict) {
  return {
    visitedCount: districts.filter(({ code }) => visitsByDistrict[code]).length,
    districtCount: districts.length,
  };
}

/** Counts the `districts` whose first visit was in the month `monthKey`. */
export function countFirstVisits(districts, visitsByDistrict, monthKey) {
  return districts.filter(({ code }) => visitsByDistrict[code]?.firstMonthKey === monthKey).length;
}
