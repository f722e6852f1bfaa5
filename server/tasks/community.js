// A community goal keeps a running total, so that reading it costs the same for any number of members.
import { countTaskEvents } from '../../domain/rewards/tasks.js';
import { lockMembers } from '../users/lockMembers.js';
import { findUser } from '../users/queries.js';
import { listActiveTasks, readActivity } from './queries.js';

/** Returns a map from each of `cycleIds` that has a total to the invoice count of all members but `userId`. */
export async function readOtherContributions(client, userId, cycleIds) {
  const { rows } = await client.query(
    `select total.cycle_id, total.invoice_count - coalesce(own.invoice_count, 0) as invoice_count
     from community_totals as total
     left join community_contributions as own on own.cycle_id = total.cycle_id and own.user_id = $1
     where total.cycle_id = any($2)`,
    [userId, cycleIds],
  );
  return new Map(rows.map(({ cycleId, invoiceCount }) => [cycleId, invoiceCount]));
}

async function saveContribution(client, userId, cycleId, invoiceCount) {
  // Every part of a statement reads one snapshot, so the subquery gets the contribution from before the upsert.
  await client.query(
    `with saved as (
       insert into community_contributions (user_id, cycle_id, invoice_count) values ($1, $2, $3)
       on conflict (user_id, cycle_id) do update set invoice_count = excluded.invoice_count
     )
     insert into community_totals as total (cycle_id, invoice_count)
     values ($2, $3 - coalesce((select invoice_count from community_contributions where user_id = $1 and cycle_id = $2), 0))
     on conflict (cycle_id) do update set invoice_count = total.invoice_count + excluded.invoice_count`,
    [userId, cycleId, invoiceCount],
  );
}

/** Recounts the member's part of each community goal. `client` is in a transaction. */
export async function updateContributions(client, userId, today) {
  await lockMembers(client, [userId]);
  const tasks = (await listActiveTasks(client, today)).filter(({ kind }) => kind === 'community');
  if (tasks.length === 0 || !(await findUser(client, userId))) return;

  const activity = await readActivity(client, userId);
  for (const task of tasks) {
    await saveContribution(client, userId, task.cycle.id, countTaskEvents(task, activity, task.cycle.startDate));
  }
}
