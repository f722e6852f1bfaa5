import { getTaipeiDate } from '../../domain/dates.js';
import { getPeriodId } from '../../domain/periods.js';
import { clearDrawCache } from './drawCache.js';
import { findDraw, upsertDraw } from './queries.js';
import { buildDraw, hasConsistentClaimWindow, hasFewerNumbers, winningListSchema } from './winningList.js';

function findListProblem(list, storedDraw) {
  const { error } = winningListSchema.safeParse(list);
  if (error) return `${error.issues[0].path.join('.')}: ${error.issues[0].message}`;
  if (list.id > getPeriodId(getTaipeiDate(Date.now()))) return 'the period has not started';
  if (!hasConsistentClaimWindow(list)) return 'the claim window belongs to another period';
  if (storedDraw && hasFewerNumbers(list, storedDraw)) return 'it has fewer numbers than the stored draw';
  return null;
}

/** Stores a new or corrected list and publishes `draw.stored`. Returns false for a malformed or partial list. */
export async function storeWinningList({ db, jobs, log }, list) {
  const storedDraw = await findDraw(db, list.id);
  const problem = findListProblem(list, storedDraw);
  if (problem) {
    log.warn({ periodId: list.id, problem }, 'winning list rejected');
    return false;
  }
  await db.runTransaction(async (client) => {
    const hasChanged = await upsertDraw(client, buildDraw(list, storedDraw));
    if (hasChanged) await jobs.publish('draw.stored', { periodId: list.id }, { client });
  });
  clearDrawCache(db);
  return true;
}
