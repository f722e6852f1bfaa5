import { getTaipeiDate } from '../../domain/dates.js';
import { createCodedError } from '../createCodedError.js';
import { selectDraw } from '../draws/slice.js';
import { writeFailed } from '../storage/slice.js';
import { selectIsGuestAccount } from './slice.js';

/**
 * Runs `task(transaction)` on an account's database, and reports a failure to the storage slice before rejecting.
 * The transaction also has `now` (corrected by the server's clock), `today`, `getDraw(periodId)` and `queueState`,
 * the sync queue state of a local change: null for a guest, who uploads nothing.
 *
 * @param database An operation with several steps passes the database that it started on, so that it fails instead
 *   of writing to another account. Defaults to the open account's.
 */
export function runTransaction(task, database) {
  return async (dispatch, getState, { databaseRef }) => {
    const targetDatabase = database ?? databaseRef.current;
    let isCommitting = false;
    try {
      return await targetDatabase.runTransaction(async (transaction) => {
        const result = await task({
          ...transaction,
          now: new Date(Date.now() + transaction.getManifest().clockOffsetMs).toISOString(),
          today: getTaipeiDate(Date.now()),
          getDraw: (periodId) => selectDraw(getState(), periodId),
          queueState: selectIsGuestAccount(getState()) ? null : 'pending',
        });
        isCommitting = true;
        return result;
      });
    } catch (error) {
      if (!isCommitting) throw error;
      dispatch(writeFailed());
      throw createCodedError('STORAGE_WRITE_FAILED', `Storage write failed: ${error.message}`);
    }
  };
}
