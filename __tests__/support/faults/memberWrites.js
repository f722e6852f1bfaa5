// The writes that the fault tests interrupt. Each has its `table`, and the states before and after one application.
import { randomUUID } from 'node:crypto';
import { createMember } from '../../../dev/backend/members.js';
import { buildTypedBill, SAMPLE_BANK_ACCOUNT } from '../../../dev/demo/bills.js';
import { SAMPLE_CARDS } from '../../../dev/demo/memberCards.js';
import { addLedgerEntry } from '../../../server/coins/ledger.js';
import { buildScannedInvoices } from '../rewards.js';

const SYNC = {
  name: 'a sync',
  path: '/sync',
  table: 'synced_records',
  initialState: { invoiceCount: 0, cardCount: 0 },
  appliedState: { invoiceCount: 20, cardCount: 1 },
  async prepareBody() {
    const card = { ...SAMPLE_CARDS[0], updatedAt: new Date().toISOString() };
    return { invoices: buildScannedInvoices(20), memberCards: [card] };
  },
  async readState({ api }) {
    const { invoices, memberCards } = (await api.get('/sync')).body;
    return { invoiceCount: invoices.length, cardCount: memberCards.length };
  },
};

const PURCHASE = {
  name: 'a purchase',
  path: '/shop/buy',
  table: 'pets',
  initialState: { coins: 100, ledgerAmounts: [100], isPetFed: false },
  appliedState: { coins: 90, ledgerAmounts: [-10, 100], isPetFed: true },
  async prepareBody({ db, userId }) {
    const entry = { userId, amount: 100, reason: 'adjustment', reference: 'test' };
    await db.runTransaction((client) => addLedgerEntry(client, entry));
    return { itemId: 'food-millet' };
  },
  async readState({ api }) {
    const [me, ledger, pet] = await Promise.all(['/me', '/coins/ledger', '/pet'].map((path) => api.get(path)));
    return {
      coins: me.body.coins,
      ledgerAmounts: ledger.body.entries.map(({ amount }) => amount),
      isPetFed: pet.body.lastFedAt !== null,
    };
  },
};

export const PAYMENT = {
  name: 'a payment',
  path: '/bills',
  table: 'bill_payments',
  initialState: { statuses: [], chargeCount: 0 },
  appliedState: { statuses: ['paid'], chargeCount: 1 },
  async prepareBody({ api }) {
    const { body: account } = await api.post('/bank-accounts', SAMPLE_BANK_ACCOUNT);
    return { bankAccountId: account.id, bill: buildTypedBill('water') };
  },
  async readState({ api, platform, userId }) {
    const { payments } = (await api.get('/bills')).body;
    const { charges } = platform.controls.billGateway.getCustomer(userId);
    return { statuses: payments.map(({ status }) => status), chargeCount: charges.length };
  },
};

export const MEMBER_WRITES = [SYNC, PURCHASE, PAYMENT];

/** Prepares `write` for a new member. `send` repeats the same request, with one Idempotency-Key, on any instance. */
export async function prepareWrite(deployment, write) {
  const { token, user } = await createMember(deployment);
  const getApi = (instanceIndex) => deployment.instances[instanceIndex].createCaller(token);
  const getContext = (instanceIndex) => ({ ...deployment, api: getApi(instanceIndex), userId: user.id });
  const body = await write.prepareBody(getContext(0));
  const headers = { 'idempotency-key': randomUUID() };

  return {
    userId: user.id,
    table: write.table,
    send: (instanceIndex) => getApi(instanceIndex).post(write.path, body, { headers }),
    readState: (instanceIndex) => write.readState(getContext(instanceIndex)),
  };
}
