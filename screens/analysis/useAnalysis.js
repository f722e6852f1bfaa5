import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listRangeMonths } from '../../domain/analysis/ranges.js';
import { analyzeSpending } from '../../domain/analysis/spending.js';
import { useMonthInvoices } from '../../hooks/useMonthInvoices.js';
import { selectSellerResolver } from '../../store/sellers/selectors.js';

/** Returns `{ analysis, status, retry }`, reading only the months of `range`. */
export function useAnalysis(range) {
  const { invoices, status, retry } = useMonthInvoices(listRangeMonths(range));
  const resolveSeller = useSelector(selectSellerResolver);
  const analysis = useMemo(() => analyzeSpending(invoices, resolveSeller), [invoices, resolveSeller]);
  return { analysis, status, retry };
}
