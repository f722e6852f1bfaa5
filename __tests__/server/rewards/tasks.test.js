import { range } from 'es-toolkit';
import { getPeriodId } from '../../../domain/periods.js';
import { buildScannedInvoices, getDateDaysAgo, registerRewardsMember } from '../../support/rewards.js';
import { startTestServer } from '../../support/testServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function readCountedInvoices(member) {
  return (await member.findTask('thousand-invoices')).progress;
}

function setDeletedAt(member, deletedAt) {
  return server.db.query('update invoices set deleted_at = $2 where user_id = $1', [member.user.id, deletedAt]);
}

describe('progress', () => {
  test.each([
    ['a QR scan', {}, 1],
    ['a cloud invoice', { source: 'carrier' }, 1],
    ['a recognized invoice without a date', { source: 'ocr', date: null, periodId: getPeriodId(getDateDaysAgo(0)) }, 1],
    ['a typed invoice', { source: 'manual' }, 0],
    ['a void invoice', { isVoid: true }, 0],
    ['a zero amount', { amount: 0 }, 0],
    ['a future date', { date: getDateDaysAgo(-2) }, 0],
    ['a date over 90 days ago', { date: getDateDaysAgo(91) }, 0],
  ])('applies the eligibility rules to %s', async (_description, fields, expectedCount) => {
    const member = await registerRewardsMember(server, { invoices: buildScannedInvoices(1, fields) });

    expect(await readCountedInvoices(member)).toBe(expectedCount);
  });

  test('counts at most 20 invoices of one purchase date', async () => {
    const member = await registerRewardsMember(server, { invoices: buildScannedInvoices(25) });

    expect(await readCountedInvoices(member)).toBe(20);
  });

  test('counts at most 100 invoices that are saved on one day', async () => {
    const invoices = buildScannedInvoices(150).map((invoice, index) => ({
      ...invoice,
      date: getDateDaysAgo(index % 30),
    }));
    const member = await registerRewardsMember(server, { invoices });

    expect(await readCountedInvoices(member)).toBe(100);
  });

  test('makes no room under the limit when invoices are deleted', async () => {
    const member = await registerRewardsMember(server, { invoices: buildScannedInvoices(20) });
    await setDeletedAt(member, new Date());

    await member.post('/sync', { invoices: buildScannedInvoices(5, { prefix: 'CD' }) });

    expect(await readCountedInvoices(member)).toBe(0);
  });

  test('does not count a re-added invoice for a later month', async () => {
    const [invoice] = buildScannedInvoices(1, { date: getDateDaysAgo(41) });
    const member = await registerRewardsMember(server, { invoices: [invoice] });
    await server.db.query("update invoices set first_seen_at = now() - interval '40 days' where user_id = $1", [
      member.user.id,
    ]);
    await setDeletedAt(member, new Date());

    await member.post('/sync', { invoices: [{ ...invoice, updatedAt: new Date().toISOString() }] });

    expect(await readCountedInvoices(member)).toBe(1);
    expect(await member.findTask('monthly-invoices')).toMatchObject({ progress: 0 });
  });

  test("recommends only the tasks of the member's own categories", async () => {
    const member = await registerRewardsMember(server, { invoices: buildScannedInvoices(2, { category: 'drinks' }) });

    const { tasks } = await member.readBody('/tasks');

    expect(tasks.filter(({ category }) => category)).toMatchObject([{ id: 'drinks-invoices', recentInvoiceCount: 2 }]);
  });
});

describe('claims', () => {
  test('pays the coins and shows the first title', async () => {
    const member = await registerRewardsMember(server, { invoices: buildScannedInvoices(1) });

    await member.claimTask('first-invoice');

    expect(await member.readBody('/me')).toMatchObject({ coins: 30, titles: ['newcomer'], selectedTitle: 'newcomer' });
    expect(await member.findTask('first-invoice')).toMatchObject({ state: 'claimed' });
  });

  test('pays parallel claims of one task once', async () => {
    const member = await registerRewardsMember(server, { invoices: buildScannedInvoices(1) });

    const responses = await Promise.all(range(20).map(() => member.claimTask('first-invoice')));

    expect(responses.filter(({ body }) => body.code === 'TASK_ALREADY_CLAIMED')).toHaveLength(19);
    expect(await member.readBalance()).toBe(30);
  });

  test('refuses a task that is not done', async () => {
    const member = await registerRewardsMember(server, { invoices: buildScannedInvoices(9) });

    expect((await member.claimTask('monthly-invoices')).body.code).toBe('TASK_NOT_DONE');
  });

  test('refuses to show a title that is not earned', async () => {
    const member = await registerRewardsMember(server);

    expect((await member.put('/me/title', { titleId: 'legend' })).body.code).toBe('TITLE_NOT_OWNED');
  });
});

describe('referrals', () => {
  function redeemCode(member, referrer) {
    return member.postOnce('/referral/redeem', { code: referrer.user.referralCode });
  }

  function registerMembers(count) {
    return Promise.all(range(count).map(() => registerRewardsMember(server)));
  }

  test("pays the friend and advances the referrer's task", async () => {
    const [referrer, friend] = await registerMembers(2);

    await redeemCode(friend, referrer);

    expect(await friend.readBalance()).toBe(30);
    expect(await referrer.findTask('invite-three')).toMatchObject({ progress: 1, state: 'open' });
  });

  test('redeems one of two parallel codes', async () => {
    const [member, ...referrers] = await registerMembers(3);

    const responses = await Promise.all(referrers.map((referrer) => redeemCode(member, referrer)));

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['REFERRAL_ALREADY_REDEEMED', undefined]);
  });

  test("refuses the member's own code", async () => {
    const [member] = await registerMembers(1);

    expect((await redeemCode(member, member)).body.code).toBe('REFERRAL_CODE_OWN');
  });

  test('refuses the code of a friend whom the member referred', async () => {
    const [referrer, friend] = await registerMembers(2);
    await redeemCode(friend, referrer);

    expect((await redeemCode(referrer, friend)).body.code).toBe('REFERRAL_MUTUAL');
  });

  test('keeps a code redeemed after its owner is deleted', async () => {
    const [referrer, friend] = await registerMembers(2);
    await redeemCode(friend, referrer);

    await server.db.query('delete from users where id = $1', [referrer.user.id]);

    expect(await friend.readBody('/referral')).toMatchObject({ hasRedeemed: true });
  });
});
