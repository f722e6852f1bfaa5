import { lockMembers } from '../users/lockMembers.js';

export async function readBalance(client, userId) {
  const { coins } = await client.queryRow('select coins from users where id = $1', [userId]);
  return coins;
}

/**
 * The only writer of `users.coins`: adds ledger entries and their amounts to the balances in one statement.
 * An entry whose member, `reason` and `reference` are already recorded is skipped. `client` is in a transaction.
 *
 * @param {{ userId: string, amount: number, reason: string, reference: string, label?: object }[]} entries
 */
export async function addLedgerEntries(client, entries) {
  await lockMembers(
    client,
    entries.map(({ userId }) => userId),
  );
  await client.query(
    `with added as (
       insert into coin_ledger (user_id, amount, reason, reference, label)
       select users.id, amount, reason, reference, label
       from jsonb_to_recordset($1) as entry("userId" uuid, amount integer, reason text, reference text, label jsonb)
       join users on users.id = entry."userId"
       on conflict do nothing returning user_id, amount
     )
     update users set coins = coins + total.amount
     from (select user_id, sum(amount) as amount from added group by user_id) as total
     where users.id = total.user_id`,
    [JSON.stringify(entries)],
  );
}

/** Adds one entry, as `addLedgerEntries` does, and returns the member's new balance. */
export async function addLedgerEntry(client, entry) {
  await addLedgerEntries(client, [entry]);
  return readBalance(client, entry.userId);
}

/** Returns those of `references` that the member's ledger has under `reason`. */
export async function findRecordedReferences(client, userId, reason, references) {
  const { rows } = await client.query(
    'select reference from coin_ledger where user_id = $1 and reason = $2 and reference = any($3)',
    [userId, reason, references],
  );
  return rows.map(({ reference }) => reference);
}
