import { buildFootprint } from '../../domain/footprint/footprint.js';
import { selectMonthSummaries } from '../invoices/slice.js';
import { readMonthInvoices } from '../invoices/thunks.js';
import { selectSellerResolver } from '../sellers/selectors.js';

/** Resolves to the `buildFootprint` result for all of the open account's invoices. */
export function loadFootprint() {
  return async (dispatch, getState) => {
    const monthKeys = Object.keys(selectMonthSummaries(getState())).sort().reverse();
    const invoicesByMonth = [];
    for (const monthKey of monthKeys) invoicesByMonth.push(await dispatch(readMonthInvoices(monthKey)));
    return buildFootprint(invoicesByMonth.flat(), selectSellerResolver(getState()));
  };
}
