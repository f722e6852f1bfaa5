import { WINS_SHARD_NAME } from '../store/database/shards.js';
import { useShardInvoices } from './useShardInvoices.js';

/** Returns `{ invoices, status, retry }` for every matching invoice, ineligible ones included, newest first. */
export function useWinningInvoices() {
  return useShardInvoices([WINS_SHARD_NAME]);
}
