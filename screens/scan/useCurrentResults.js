import { keyBy, uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { getPeriodMonthKeys } from '../../domain/periods.js';
import { useMonthInvoices } from '../../hooks/useMonthInvoices.js';
import { useOutcomeResolver } from '../../hooks/useOutcomeResolver.js';

/**
 * Returns `savedResults` with each `invoice` as it is stored now, and its `outcome`. After a scan, the numbers of its
 * period can arrive, and the user can claim or delete it.
 */
export function useCurrentResults(savedResults) {
  const resolveOutcome = useOutcomeResolver();
  const monthKeys = uniq(savedResults.flatMap(({ invoice }) => getPeriodMonthKeys(invoice.periodId)));
  const { invoices, status } = useMonthInvoices(monthKeys);

  return useMemo(() => {
    const invoicesById = keyBy(invoices, ({ id }) => id);
    return savedResults.flatMap((result) => {
      const invoice = status === 'ready' ? invoicesById[result.invoice.id] : result.invoice;
      return invoice ? [{ ...result, invoice, outcome: resolveOutcome(invoice) }] : [];
    });
  }, [savedResults, invoices, status, resolveOutcome]);
}
