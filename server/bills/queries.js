import { ApiError } from '../core/errors.js';
import { buildPage } from '../core/pagination.js';

const PAGE_SIZE = 30;

export async function getPayment(db, userId, id) {
  const payment = await db.queryRow('select * from bill_payments where user_id = $1 and id = $2', [userId, id]);
  if (!payment) throw new ApiError(404, 'NOT_FOUND', 'no payment has this id');
  return payment;
}

/** Returns a page of payments, newest first. `cursor` is the ID of the previous page's last payment. */
export async function listPayments(db, userId, cursor) {
  const { rows } = await db.query(
    `select * from bill_payments
     where user_id = $1 and ($2::uuid is null
       or (created_at, id) < ((select created_at from bill_payments where user_id = $1 and id = $2), $2))
     order by created_at desc, id desc limit $3`,
    [userId, cursor, PAGE_SIZE + 1],
  );
  const { pageRows, nextCursor } = buildPage(rows, PAGE_SIZE);
  return { payments: pageRows, nextCursor };
}

/** Records that the carrier `carrierId` is being linked for the invoice of the paid bill `billId`. */
export async function assignBillCarrier(client, userId, billId, carrierId) {
  const { status } = await getPayment(client, userId, billId);
  if (status !== 'paid') throw new ApiError(409, 'BILL_NOT_PAID', `the payment has status "${status}"`);
  await client.query('update bill_payments set carrier_id = $2 where id = $1', [billId, carrierId]);
}

export async function markCarrierBillsLinked(client, carrierId) {
  await client.query('update bill_payments set invoice_linked = true where carrier_id = $1', [carrierId]);
}
