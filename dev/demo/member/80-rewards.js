import { randomUUID } from 'node:crypto';
import { getTaipeiDate } from '../../../domain/dates.js';
import { addLedgerEntries } from '../../../server/coins/ledger.js';
import { listActiveTasks } from '../../../server/tasks/queries.js';
import { createMember } from '../../backend/members.js';

const UNCLAIMED_TASK_IDS = ['monthly-invoices', 'drinks-invoices'];
const PURCHASED_ITEM_IDS = ['export-service', 'theme-sakura', 'toy-ball', 'food-pineapple-cake', 'food-bubble-tea'];
const COMMUNITY_SHARE = 0.7;

/** Pays the demo invoices that match a stored draw, as if they had been saved before it. */
async function payExtraPrizes(client, userId) {
  const { rows } = await client.query(
    `select user_id, prize_coins as amount, 'extraPrize' as reason, id as reference
     from invoices join extra_draws on month_key = to_char(date, 'YYYY-MM') and right(number, 3) = any(numbers)
     where user_id = $1`,
    [userId],
  );
  await addLedgerEntries(client, rows);
}

/** Stands in for the invoices of other members. */
async function fillCommunityGoals(db) {
  const tasks = await listActiveTasks(db, getTaipeiDate(Date.now()));
  for (const { cycle, target } of tasks.filter(({ kind }) => kind === 'community')) {
    await db.query('update community_totals set invoice_count = greatest(invoice_count, $2) where cycle_id = $1', [
      cycle.id,
      Math.round(target * COMMUNITY_SHARE),
    ]);
  }
}

export default async function seedRewards({ app, user, api }) {
  const postOnce = (path, body) => api.post(path, body, { headers: { 'idempotency-key': randomUUID() } });
  const friend = await createMember(app);
  await app.db.query('insert into referrals (user_id, referrer_id) values ($1, $2)', [friend.user.id, user.id]);
  await fillCommunityGoals(app.db);

  await api.post('/dev/coins', { amount: 1200 });
  await app.db.runTransaction((client) => payExtraPrizes(client, user.id));
  const { body } = await api.get('/tasks');
  const doneTasks = body.tasks.filter(({ id, state }) => state === 'done' && !UNCLAIMED_TASK_IDS.includes(id));
  for (const { id } of doneTasks) await postOnce(`/tasks/${id}/claim`, {});
  await api.put('/me/title', { titleId: 'collector' });

  await api.post('/dev/pet', { growth: 32 });
  for (const itemId of PURCHASED_ITEM_IDS) await postOnce('/shop/buy', { itemId });
}
