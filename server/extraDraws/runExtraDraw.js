import { randomInt } from 'node:crypto';
import { getPeriodId } from '../../domain/periods.js';
import { addLedgerEntries } from '../coins/ledger.js';
import { buildEligibleInvoicesSql } from '../tasks/eligibleInvoices.js';

const NUMBER_COUNT = 3;
const PRIZE_COINS = 100;

function generateNumbers() {
  const numbers = new Set();
  while (numbers.size < NUMBER_COUNT) numbers.add(String(randomInt(1000)).padStart(3, '0'));
  return [...numbers].sort();
}

async function findWinningInvoices(client, monthKey, numbers) {
  // The suffix index selects the few members whose invoices have to be ranked.
  const { rows } = await client.query(
    `select candidates.user_id, eligible.id
     from (select distinct user_id from invoices where period_id = $1 and right(number, 3) = any($2)) as candidates
     cross join lateral ${buildEligibleInvoicesSql('candidates.user_id')} as eligible
     where right(eligible.number, 3) = any($2) and to_char(eligible.issue_date, 'YYYY-MM') = $3`,
    [getPeriodId(monthKey), numbers, monthKey],
  );
  return rows;
}

/**
 * Draws a month's numbers and pays its winners, unless the month is already drawn. One transaction does both, so
 * nobody can read the numbers while a newly saved invoice could still win.
 */
export function runExtraDraw(db, monthKey, numbers = generateNumbers()) {
  return db.runTransaction(async (client) => {
    const { rowCount } = await client.query(
      `insert into extra_draws (month_key, period_id, numbers, prize_coins) values ($1, $2, $3, $4)
       on conflict do nothing`,
      [monthKey, getPeriodId(monthKey), numbers, PRIZE_COINS],
    );
    if (rowCount === 0) return;

    const invoices = await findWinningInvoices(client, monthKey, numbers);
    await addLedgerEntries(
      client,
      invoices.map(({ userId, id }) => ({ userId, amount: PRIZE_COINS, reason: 'extraPrize', reference: id })),
    );
  });
}
