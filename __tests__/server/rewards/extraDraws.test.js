import { addMonths, getMonthKey } from '../../../domain/dates.js';
import { getLastDueMonthKey } from '../../../domain/rewards/extraDraws.js';
import { runExtraDraw } from '../../../server/extraDraws/runExtraDraw.js';
import { buildScannedInvoices, getDateDaysAgo, registerRewardsMember } from '../../support/rewards.js';
import { startTestServer } from '../../support/testServer.js';

const MONTH_KEY = addMonths(getMonthKey(getDateDaysAgo(0)), -1);
const NUMBERS = ['507', '861', '900'];

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(() => server.db.query('truncate extra_draws'));

function buildMatchingInvoices(fields) {
  return buildScannedInvoices(1, { number: 'AB12345507', date: `${MONTH_KEY}-15`, ...fields });
}

test('pays a matching invoice once when the draw runs twice in parallel', async () => {
  const member = await registerRewardsMember(server, { invoices: buildMatchingInvoices() });

  await Promise.all([runExtraDraw(server.db, MONTH_KEY, NUMBERS), runExtraDraw(server.db, MONTH_KEY, NUMBERS)]);

  expect(await member.readBalance()).toBe(100);
  expect((await member.readBody('/extra-wins')).wins).toEqual([
    { invoiceId: expect.stringMatching(/AB12345507$/), prizeCoins: 100 },
  ]);
});

test.each([
  ['other digits', { number: 'AB12345508' }],
  ['a typed invoice', { source: 'manual' }],
  ['the month before', { date: `${addMonths(MONTH_KEY, -1)}-28` }],
  ['the month after', { date: getDateDaysAgo(0) }],
])('pays nothing for %s', async (_description, fields) => {
  const member = await registerRewardsMember(server, { invoices: buildMatchingInvoices(fields) });

  await runExtraDraw(server.db, MONTH_KEY, NUMBERS);

  expect(await member.readBalance()).toBe(0);
});

test('pays nothing for an invoice that is saved after the draw', async () => {
  await runExtraDraw(server.db, MONTH_KEY, NUMBERS);
  const member = await registerRewardsMember(server, { invoices: buildMatchingInvoices() });

  await runExtraDraw(server.db, MONTH_KEY, NUMBERS);

  expect(await member.readBalance()).toBe(0);
});

test('draws each missed month and shows its 3 numbers to guests', async () => {
  const monthKeys = [0, -1, -2].map((offset) => addMonths(getLastDueMonthKey(getDateDaysAgo(0)), offset));
  await runExtraDraw(server.db, monthKeys[2], NUMBERS);

  await server.runJob('run-extra-draws');

  const numbers = Array(3).fill(expect.stringMatching(/^\d{3}$/));
  expect((await server.get('/extra-draws')).body.draws).toMatchObject(
    monthKeys.map((monthKey) => ({ monthKey, numbers })),
  );
});
