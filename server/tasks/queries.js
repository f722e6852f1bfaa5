import { getTaskCycle } from '../../domain/rewards/tasks.js';
import { buildEligibleInvoicesSql } from './eligibleInvoices.js';

/** Returns the catalog's tasks that run on `today`, each with its current `cycle`. */
export async function listActiveTasks(client, today) {
  const { rows } = await client.query(
    "select * from tasks where is_listed and daterange(start_date, end_date, '[]') @> $1::date order by sort_order",
    [today],
  );
  return rows.map((task) => ({ ...task, cycle: getTaskCycle(task, today) }));
}

/** Returns the member's events, counted by kind and day, as `countTaskEvents` takes them. */
export async function readActivity(client, userId) {
  const { rows } = await client.query(
    `select kind, date, category, source, count(*) as event_count from (
       select 'invoice' as kind, saved_date as date, category, source from ${buildEligibleInvoicesSql('$1')} as eligible
       union all select 'referral', get_taipei_date(created_at), null, null from referrals where referrer_id = $1
       union all select 'offer', get_taipei_date(created_at), null, null from offer_uses where user_id = $1
     ) as events group by kind, date, category, source`,
    [userId],
  );
  return rows;
}

/** Returns the listed titles, and the unlisted ones that the member has earned. */
export async function listTitles(client, userId) {
  const { rows } = await client.query(
    `select id, name from titles
     where is_listed or id in (select unnest(users.titles) from users where users.id = $1) order by sort_order`,
    [userId],
  );
  return rows;
}
