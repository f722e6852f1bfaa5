import { isEligibleWin } from '../../domain/claims.js';
import { checkPrize } from '../../domain/prizes.js';
import { createNotifications } from '../notifications/createNotifications.js';

// Every drawn prize shares its last 3 digits with a winning number. checkPrize decides among these candidates.
const SELECT_CANDIDATES = `
  select user_id, id, number, period_id, amount, is_void, is_donated, cloud_prize_tier from invoices
  where period_id = $1 and (right(number, 3) = any($2) or cloud_prize_tier is not null)
    and deleted_at is null and claimed_at is null`;

function listWinningSuffixes({ special, grand, first, extraSixth }) {
  return [special, grand, ...first, ...extraSixth].map((winningNumber) => winningNumber.slice(-3));
}

async function notifyWinners(client, draw, candidates) {
  const wins = candidates.map((invoice) => ({ ...invoice, ...checkPrize(invoice, draw) })).filter(isEligibleWin);
  await createNotifications(
    client,
    wins.map(({ userId, id, periodId, prizeTier, prizeAmount }) => ({
      userId,
      type: 'win',
      // With the tier, a higher cloud-exclusive prize that is found later is announced too.
      dedupeKey: `${id}:${prizeTier}`,
      payload: { periodId, invoiceId: id, prizeTier, prizeAmount },
    })),
  );
}

/** Creates a `win` notification for every member's eligible, unclaimed wins in `draw`, at most once each. */
export async function announceWins(client, draw) {
  const { rows } = await client.query(SELECT_CANDIDATES, [draw.id, listWinningSuffixes(draw)]);
  await notifyWinners(client, draw, rows);
}

/** As `announceWins`, for the cloud invoices of `userIds`. A paper invoice shows its prize when it is scanned. */
export async function announceCloudInvoiceWins(client, draw, userIds) {
  const { rows } = await client.query(`${SELECT_CANDIDATES} and source = 'carrier' and user_id = any($3)`, [
    draw.id,
    listWinningSuffixes(draw),
    userIds,
  ]);
  await notifyWinners(client, draw, rows);
}
