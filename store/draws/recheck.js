import { sumBy, union } from 'es-toolkit';
import { isEligibleWin } from '../../domain/claims.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { getPeriodId } from '../../domain/periods.js';
import { runTransaction } from '../account/runTransaction.js';
import { listMonthEntries } from '../database/manifest.js';
import { applyPrize, getCheckKey, updateWinsShard } from '../invoices/invoiceShards.js';
import { selectDraw } from './slice.js';

const KEYS_WITHOUT_NUMBERS = [null, 'pending', 'unchecked'];

function addToSummary(summary, periodId, checkedInvoices) {
  const wins = checkedInvoices.filter(isEligibleWin);
  return {
    periodIds: union(summary?.periodIds ?? [], [periodId]),
    checkedCount: (summary?.checkedCount ?? 0) + checkedInvoices.length,
    winCount: (summary?.winCount ?? 0) + wins.length,
    prizeTotal: (summary?.prizeTotal ?? 0) + sumBy(wins, ({ prizeAmount }) => prizeAmount),
  };
}

/** A result is derived from the draw, so a recheck changes no `updatedAt` and queues no upload. */
async function recheckMonth(transaction, shardName, periodId) {
  const { today } = transaction;
  const draw = transaction.getDraw(periodId);
  const checkKey = getCheckKey(periodId, draw, today);
  const shard = await transaction.readShard(shardName);
  if (shard.checkKey === checkKey) return;

  const records = shard.records.map((invoice) => applyPrize(invoice, draw, today));
  const changedInvoices = records.filter((invoice, index) => invoice !== shard.records[index]);
  transaction.writeShard(shardName, { ...shard, records, checkKey });
  await updateWinsShard(transaction, changedInvoices);

  // After a corrected list, only the changed results are reported.
  const reportedInvoices = (KEYS_WITHOUT_NUMBERS.includes(shard.checkKey) ? records : changedInvoices).filter(
    ({ deletedAt, prizeStatus }) => !deletedAt && prizeStatus !== 'unchecked',
  );
  if (draw && today <= draw.claimEnd && reportedInvoices.length > 0) {
    const drawSummary = addToSummary(transaction.getManifest().drawSummary, periodId, reportedInvoices);
    transaction.updateManifest({ drawSummary });
  }
}

/**
 * Rechecks each month whose stored check key differs from the current one. A month's results, key and share of the
 * summary are one commit, so the next run continues an interrupted one and counts nothing twice.
 */
export function recheckInvoices() {
  return async (dispatch, getState, { databaseRef }) => {
    const database = databaseRef.current;
    const today = getTaipeiDate(Date.now());
    for (const { name, monthKey, checkKey } of listMonthEntries(database.getManifest().shards)) {
      const periodId = getPeriodId(monthKey);
      const draw = selectDraw(getState(), periodId);
      // Results stay valid when the numbers that produced them are no longer on the device.
      const canRecheck = Boolean(draw) || KEYS_WITHOUT_NUMBERS.includes(checkKey);
      if (canRecheck && checkKey !== getCheckKey(periodId, draw, today)) {
        await dispatch(runTransaction((transaction) => recheckMonth(transaction, name, periodId), database));
      }
    }
  };
}
