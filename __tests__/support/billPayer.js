import { randomUUID } from 'node:crypto';
import { buildTypedBill, SAMPLE_BANK_ACCOUNT } from '../../dev/demo/bills.js';

/** Registers a member with one bank account. `gateway` is the member's state in the fake gateway. */
export async function registerBillPayer(server) {
  const member = await server.registerMember();
  const { body: account } = await member.post('/bank-accounts', SAMPLE_BANK_ACCOUNT);

  function payBill({ bill = buildTypedBill('water'), bankAccountId = account.id, key = randomUUID() } = {}) {
    return member.post('/bills', { bankAccountId, bill }, { headers: { 'idempotency-key': key } });
  }

  return { ...member, account, payBill, gateway: server.platform.controls.billGateway.getCustomer(member.user.id) };
}
