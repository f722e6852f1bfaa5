import { randomUUID } from 'node:crypto';
import { addDays, getTaipeiDate } from '../../../domain/dates.js';
import { buildTypedBill, SAMPLE_BANK_ACCOUNT } from '../bills.js';

const PAYMENTS = [
  { billType: 'creditCard', scenario: 'failed', ageInDays: 41 },
  { billType: 'creditCard', scenario: 'paid', ageInDays: 40 },
  { billType: 'tollTag', scenario: 'paid', ageInDays: 23 },
  { billType: 'telecom', scenario: 'paid', ageInDays: 12 },
  { billType: 'water', scenario: 'paid', ageInDays: 3 },
];

export default async function seedBillPayments({ app, user, api }) {
  const today = getTaipeiDate(Date.now());
  const { body: account } = await api.post('/bank-accounts', SAMPLE_BANK_ACCOUNT);

  for (const { billType, scenario, ageInDays } of PAYMENTS) {
    app.platform.controls.billGateway.getCustomer(user.id).scenario = scenario;
    const bill = buildTypedBill(billType, { dueDate: addDays(today, 5 - ageInDays) });
    const headers = { 'idempotency-key': randomUUID() };
    const { body: payment } = await api.post('/bills', { bankAccountId: account.id, bill }, { headers });
    await app.db.query(
      'update bill_payments set created_at = created_at - $2::interval, settled_at = settled_at - $2 where id = $1',
      [payment.id, `${ageInDays} days`],
    );
  }
}
