import { useSelector } from 'react-redux';
import { selectMonthSummaries } from '../store/invoices/slice.js';

/** Returns `{ [monthKey]: { count, total, foreignTotals } }` without reading any month. */
export function useMonthSummaries() {
  return useSelector(selectMonthSummaries);
}
