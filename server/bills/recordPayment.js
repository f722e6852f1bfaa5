import { parseBillBarcodes } from '../../domain/bills/billBarcodes.js';
import { summarizeBill } from '../../domain/bills/billSchema.js';
import { ApiError } from '../core/errors.js';
import { lockMembers } from '../users/lockMembers.js';

// A reference can repeat on every monthly bill, and a barcode's due date can be some days after the printed one.
const SAME_BILL_DAY_COUNT = 14;
const SAME_TOP_UP_INTERVAL = '10 minutes';
// Barcodes without a due date may hold no year, and repeat on an annual bill.
const SAME_BARCODES_INTERVAL = '11 months';

/** Returns the barcodes of a scanned bill, or null when they can be used again: for a top-up or a chosen amount. */
function getIdentifyingBarcodes(billType, { barcodes }) {
  return barcodes && billType !== 'tollTag' && parseBillBarcodes(barcodes).amount > 0 ? barcodes : null;
}

/** Two payments with one reference are for the same bill when their barcodes are equal, or their dates close. */
async function rejectDuplicate(client, userId, { billType, reference, dueDate, details }) {
  const undatedInterval = billType === 'tollTag' ? SAME_TOP_UP_INTERVAL : `${SAME_BILL_DAY_COUNT} days`;
  const barcodes = getIdentifyingBarcodes(billType, details);
  // A barcode pads the reference with zeros.
  const duplicate = await client.queryRow(
    `select id, status from bill_payments
     where user_id = $1 and ltrim(reference, '0') = ltrim($2, '0') and status <> 'failed'
       and (coalesce(abs(due_date - $3::date) <= $4, status = 'submitted' or settled_at > now() - $5::interval)
         or (details->'barcodes' ?& $6::text[] and settled_at > now() - $7::interval))`,
    [userId, reference, dueDate, SAME_BILL_DAY_COUNT, undatedInterval, barcodes, SAME_BARCODES_INTERVAL],
  );
  if (!duplicate) return;
  const paidCode = billType === 'tollTag' && !dueDate ? 'TOP_UP_TOO_SOON' : 'BILL_ALREADY_PAID';
  const code = duplicate.status === 'paid' ? paidCode : 'BILL_ALREADY_PENDING';
  throw new ApiError(409, code, `payment ${duplicate.id} for this bill has status "${duplicate.status}"`);
}

/** Inserts a payment with the status `submitted`, in `client`'s transaction, and returns its `{ id }`. */
export async function recordPayment(client, userId, { bankAccountId, bill }) {
  const { billType, reference, dueDate, amount, details } = summarizeBill(bill);
  await lockMembers(client, [userId]);
  const account = await client.queryRow(
    'update bank_accounts set last_used_at = now() where user_id = $1 and id = $2 returning bank_code, account_masked',
    [userId, bankAccountId],
  );
  if (!account) throw new ApiError(404, 'BANK_ACCOUNT_NOT_FOUND', 'no bank account has this bankAccountId');
  await rejectDuplicate(client, userId, { billType, reference, dueDate, details });

  return client.queryRow(
    `insert into bill_payments
       (user_id, bank_account_id, bank_code, account_masked, bill_type, reference, due_date, amount, details)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9) returning id`,
    [userId, bankAccountId, account.bankCode, account.accountMasked, billType, reference, dueDate, amount, details],
  );
}
