// Only the gateway's answer settles a payment. After any other outcome it stays `submitted`, which the app shows as
// pending. The payment's ID is the gateway's idempotency key, so sending it again cannot charge twice.

/** Returns the gateway request of a payment that is still `submitted`, or null. */
function findGatewayRequest(db, paymentId) {
  return db.queryRow(
    `select account.gateway_token as account_token, bill_type, reference, due_date, amount, details
     from bill_payments payment join bank_accounts account on account.id = payment.bank_account_id
     where payment.id = $1 and status = 'submitted'`,
    [paymentId],
  );
}

async function saveResult(db, paymentId, { status, receiptNumber, failureCode }) {
  if (status === 'pending') return;
  await db.query(
    `update bill_payments set status = $2, receipt_number = $3, failure_code = $4, settled_at = now()
     where id = $1 and status = 'submitted'`,
    [paymentId, status, receiptNumber, failureCode],
  );
}

/** Sends a recorded payment to the gateway, unless a request with the same Idempotency-Key already has. */
export async function sendPayment(db, gateway, paymentId) {
  const { rowCount } = await db.query('update bill_payments set sent_at = now() where id = $1 and sent_at is null', [
    paymentId,
  ]);
  const gatewayRequest = rowCount === 1 && (await findGatewayRequest(db, paymentId));
  if (gatewayRequest) await saveResult(db, paymentId, await gateway.createPayment(paymentId, gatewayRequest));
}

/** Reads a pending payment's result from the gateway, and sends the payment if the gateway never received it. */
export async function settlePayment(db, gateway, paymentId) {
  const gatewayRequest = await findGatewayRequest(db, paymentId);
  if (!gatewayRequest) return;
  const result = (await gateway.findPayment(paymentId)) ?? (await gateway.createPayment(paymentId, gatewayRequest));
  await saveResult(db, paymentId, result);
}
