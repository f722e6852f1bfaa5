import { noop } from 'es-toolkit';
import { hasQuarantinedShard } from '../storage/slice.js';
import { repairWins } from './loadShards.js';

export function addInvoiceListeners(startListening) {
  startListening({
    predicate: hasQuarantinedShard,
    // A failed repair runs again when the wins are next loaded.
    effect: (_action, { dispatch }) => dispatch(repairWins()).catch(noop),
  });
}
