import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { getInvoiceOutcome } from '../domain/claims.js';
import { selectDraws } from '../store/draws/slice.js';
import { useToday } from './useToday.js';

/** Returns `getInvoiceOutcome`, bound to the stored draws and today's date. */
export function useOutcomeResolver() {
  const draws = useSelector(selectDraws);
  const today = useToday();
  return useCallback(
    (invoice) => {
      const drawPeriod = draws.find(({ id }) => id === invoice.periodId);
      return getInvoiceOutcome(invoice, drawPeriod, today);
    },
    [draws, today],
  );
}
