import { getMonthShardName } from '../store/database/shards.js';
import { useShardInvoices } from './useShardInvoices.js';

/** Returns `{ invoices, status, retry }` for an array of month keys, newest invoice first. */
export function useMonthInvoices(monthKeys) {
  return useShardInvoices(monthKeys.map(getMonthShardName).sort().reverse());
}
