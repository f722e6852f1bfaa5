import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listWins } from '../domain/claims.js';
import { selectDraws } from '../store/draws/slice.js';
import { useToday } from './useToday.js';
import { useWinningInvoices } from './useWinningInvoices.js';

/** Returns `{ wins, unclaimedWins, status, retry }`, where a win is `{ invoice, claim }`. */
export function useWins() {
  const { invoices, status, retry } = useWinningInvoices();
  const draws = useSelector(selectDraws);
  const today = useToday();
  const wins = useMemo(() => listWins(invoices, draws, today), [invoices, draws, today]);
  const unclaimedWins = useMemo(() => wins.filter(({ claim }) => claim.status === 'unclaimed'), [wins]);
  return { wins, unclaimedWins, status, retry };
}
