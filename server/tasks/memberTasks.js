import { getTaipeiDate } from '../../domain/dates.js';
import { countRecommendingInvoices, countTaskEvents, getTaskState } from '../../domain/rewards/tasks.js';
import { addLedgerEntry, findRecordedReferences } from '../coins/ledger.js';
import { ApiError } from '../core/errors.js';
import { lockMembers } from '../users/lockMembers.js';
import { readOtherContributions } from './community.js';
import { listActiveTasks, readActivity } from './queries.js';

/** Returns the tasks that the member can see, with their progress. A claim is the ledger entry of a task's cycle. */
export async function listMemberTasks(client, userId) {
  const today = getTaipeiDate(Date.now());
  const tasks = await listActiveTasks(client, today);
  const cycleIds = tasks.map(({ cycle }) => cycle.id);
  const activity = await readActivity(client, userId);
  const claimedCycleIds = await findRecordedReferences(client, userId, 'task', cycleIds);
  const otherContributions = await readOtherContributions(client, userId, cycleIds);
  const hasOffers = await client.queryRow('select from offers where is_listed and expires_at >= now() limit 1');

  function addProgress(task) {
    const { cycle, target } = task;
    const isClaimed = claimedCycleIds.includes(cycle.id);
    const contribution = countTaskEvents(task, activity, cycle.startDate);
    const progress = isClaimed ? target : Math.min(contribution + (otherContributions.get(cycle.id) ?? 0), target);
    return {
      ...task,
      contribution,
      progress,
      endDate: cycle.endDate,
      state: getTaskState({ isClaimed, progress, target, contribution }),
      recentInvoiceCount: countRecommendingInvoices(task, activity, today),
    };
  }

  function isRelevant({ kind, progress, recentInvoiceCount }) {
    return progress > 0 || (kind === 'offer' ? hasOffers : recentInvoiceCount !== 0);
  }

  return tasks.map(addProgress).filter(isRelevant);
}

/** A member's first title is shown at once. Returns false when they already have `titleId`. */
async function awardTitle(client, userId, titleId) {
  const { rowCount } = await client.query(
    `update users set titles = array_append(titles, $2),
       selected_title = case when titles = '{}' then $2 else selected_title end
     where id = $1 and $2 <> all(titles)`,
    [userId, titleId],
  );
  return rowCount > 0;
}

export async function claimTask(client, userId, taskId) {
  await lockMembers(client, [userId]);
  const task = (await listMemberTasks(client, userId)).find(({ id }) => id === taskId);
  if (!task) throw new ApiError(404, 'TASK_NOT_FOUND', `no active task has id "${taskId}"`);
  if (task.state === 'claimed') throw new ApiError(409, 'TASK_ALREADY_CLAIMED', `task "${taskId}" is already claimed`);
  if (task.state === 'open') throw new ApiError(409, 'TASK_NOT_DONE', `task "${taskId}" is not done`);

  const { rewardCoins, rewardTitle, cycle, title } = task;
  const entry = { userId, amount: rewardCoins, reason: 'task', reference: cycle.id, label: title };
  return {
    coins: await addLedgerEntry(client, entry),
    rewardCoins,
    hasNewTitle: rewardTitle !== null && (await awardTitle(client, userId, rewardTitle)),
  };
}
