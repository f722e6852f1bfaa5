import { ApiError } from '../core/errors.js';
import { lockMembers } from '../users/lockMembers.js';

export async function listBankAccounts(db, userId) {
  const { rows } = await db.query(
    'select id, bank_code, account_masked from bank_accounts where user_id = $1 order by last_used_at desc',
    [userId],
  );
  return rows;
}

/** Returns the new account, or null when the member already has it. */
export function insertBankAccount(db, userId, { bankCode, accountMasked, gatewayToken }) {
  return db.queryRow(
    `insert into bank_accounts (user_id, bank_code, account_masked, gateway_token) values ($1, $2, $3, $4)
     on conflict do nothing returning id, bank_code, account_masked`,
    [userId, bankCode, accountMasked, gatewayToken],
  );
}

/** A trigger queues the revocation of the account's token. */
export function deleteBankAccount(db, userId, id) {
  return db.runTransaction(async (client) => {
    await lockMembers(client, [userId]);
    // The settlement job needs the token until every payment from the account is settled.
    const pendingPayment = await client.queryRow(
      "select id from bill_payments where user_id = $1 and bank_account_id = $2 and status = 'submitted'",
      [userId, id],
    );
    if (pendingPayment) throw new ApiError(409, 'BANK_ACCOUNT_IN_USE', `payment ${pendingPayment.id} is pending`);
    const { rowCount } = await client.query('delete from bank_accounts where user_id = $1 and id = $2', [userId, id]);
    if (rowCount === 0) throw new ApiError(404, 'BANK_ACCOUNT_NOT_FOUND', 'no bank account has this id');
  });
}

export async function queueRevocation(db, gatewayToken) {
  await db.query('insert into gateway_revocations values ($1)', [gatewayToken]);
}
