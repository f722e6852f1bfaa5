import { chunk } from 'es-toolkit';
import { buildSampleCloudNumbers } from '../../dev/demo/sampleCloudPrizes.js';
import { buildMatchingDigits, buildSampleDraws } from '../../dev/demo/sampleDraws.js';
import { renderNumbersPdf, renderPdf } from '../../dev/platform/renderPdf.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { startTestServer } from '../support/testServer.js';

const [DRAW, , EXPIRED_DRAW] = buildSampleDraws(getTaipeiDate(Date.now()));
const SIXTH_PRIZE_NUMBER = `AB${buildMatchingDigits(DRAW, 3)}`;
const CLOUD_NUMBERS = buildSampleCloudNumbers(DRAW.id, 'cloud500');
const CLOUD_NUMBER = CLOUD_NUMBERS.at(-1);

let server;
let cloudFiles;
let member;

beforeAll(async () => {
  server = await startTestServer();
  cloudFiles = server.platform.controls.cloudPrizes;
});
beforeEach(async () => {
  member = await server.registerMember();
});
afterEach(async () => {
  server.platform.controls.draws.reset();
  server.platform.controls.interceptRequest = null;
  cloudFiles.reset();
  for (const table of ['draws', 'users', 'pgboss.job']) await server.db.query(`delete from ${table}`);
});
afterAll(() => server.stop());

async function uploadInvoice(fields) {
  const invoice = { number: SIXTH_PRIZE_NUMBER, periodId: DRAW.id, amount: 100, source: 'qr', ...fields };
  expect((await member.post('/sync', { invoices: [invoice] })).body).toEqual({ rejected: [] });
  await server.runJobs();
}

function uploadCloudInvoice(number) {
  return uploadInvoice({ number, source: 'carrier' });
}

async function downloadInvoice() {
  return (await member.get('/sync')).body.invoices[0];
}

async function listPayloads(type, recipient = member) {
  const { notifications } = (await recipient.get('/notifications')).body;
  return notifications.filter((notification) => notification.type === type).map(({ payload }) => payload);
}

describe('a draw', () => {
  test('is announced once, also after a correction', async () => {
    await server.runJob('refresh-draws');
    server.platform.controls.draws.publishDraw({ ...DRAW, special: '00000001' });

    await server.runJob('refresh-draws');

    expect(await listPayloads('drawUpdate')).toEqual([{ periodId: DRAW.id }]);
  });

  test('announces a win once, also when the job is repeated', async () => {
    await uploadInvoice();
    await server.runJob('refresh-draws');

    await server.runJob('announce-draw', { periodId: DRAW.id });

    expect(await listPayloads('win')).toEqual([
      { periodId: DRAW.id, invoiceId: `${DRAW.id}_${SIXTH_PRIZE_NUMBER}`, prizeTier: 'sixth', prizeAmount: 200 },
    ]);
  });

  test("does not announce a member's win to another member", async () => {
    const otherMember = await server.registerMember();
    await uploadInvoice();

    await server.runJob('refresh-draws');

    expect(await listPayloads('win', otherMember)).toEqual([]);
  });

  test('announces a win that only its correction has', async () => {
    await uploadInvoice({ number: 'AB00000002' });
    await server.runJob('refresh-draws');
    server.platform.controls.draws.publishDraw({ ...DRAW, special: '00000002' });

    await server.runJob('refresh-draws');

    expect(await listPayloads('win')).toMatchObject([{ prizeTier: 'special', prizeAmount: 10_000_000 }]);
  });

  test.each([
    ['void', { isVoid: true }],
    ['donated', { isDonated: true }],
    ['zero-amount', { amount: 0 }],
    ['deleted', { deletedAt: new Date().toISOString() }],
    ['claimed', { claimedAt: new Date().toISOString() }],
    ['expired', { periodId: EXPIRED_DRAW.id, number: `AB${EXPIRED_DRAW.special}` }],
    ['self-declared', { number: 'AB00000002', prizeStatus: 'win', prizeTier: 'sixth', prizeAmount: 200 }],
  ])('announces no %s win', async (_kind, fields) => {
    await uploadInvoice(fields);

    await server.runJob('refresh-draws');

    expect(await listPayloads('win')).toEqual([]);
  });

  test('sends nothing to a member with push turned off', async () => {
    await member.patch('/me', { pushEnabled: false });
    await uploadInvoice();

    await server.runJob('refresh-draws');

    expect((await member.get('/notifications')).body.notifications).toEqual([]);
  });
});

describe('a cloud invoice', () => {
  test('receives its cloud-exclusive prize after the draw', async () => {
    await uploadCloudInvoice(CLOUD_NUMBER);

    await server.runJob('refresh-draws');

    expect(await downloadInvoice()).toMatchObject({ isCloudChecked: true, cloudPrizeTier: 'cloud500' });
  });

  test("receives its prize when the previous period's page is unavailable", async () => {
    server.platform.controls.interceptRequest = (reply) =>
      reply.request.url === '/cloudLastNumber.html' && reply.code(404).send();
    await uploadCloudInvoice(CLOUD_NUMBER);

    await server.runJob('refresh-draws');

    expect((await downloadInvoice()).cloudPrizeTier).toBe('cloud500');
  });

  test('wins no cloud-exclusive prize with other letters', async () => {
    await uploadCloudInvoice(`AB${CLOUD_NUMBER.slice(2)}`);

    await server.runJob('refresh-draws');

    expect(await downloadInvoice()).toMatchObject({ isCloudChecked: true, cloudPrizeTier: null });
  });

  test.each([
    ['cloud500', 3],
    ['fifth', 4],
  ])('that is imported after its draw is announced with its higher prize, %s', async (prizeTier, digitCount) => {
    const number = `AB${buildMatchingDigits(DRAW, digitCount)}`;
    cloudFiles.fileOverrides.cloud500 = () => renderNumbersPdf([number, ...CLOUD_NUMBERS.slice(1)]);
    await uploadCloudInvoice('AB00000002');
    await server.runJob('refresh-draws');

    await uploadCloudInvoice(number);

    expect(await listPayloads('win')).toMatchObject([{ prizeTier }]);
  });

  test('that is the first of a drawn period has the lists loaded', async () => {
    await server.runJob('refresh-draws');

    await uploadCloudInvoice(buildSampleCloudNumbers(DRAW.id, 'cloudMillion')[0]);

    expect(await listPayloads('win')).toMatchObject([{ prizeTier: 'cloudMillion', prizeAmount: 1_000_000 }]);
  });

  test('has its drawn prize announced before the cloud lists are published', async () => {
    cloudFiles.unpublishedTiers = ['cloud500'];
    await server.runJob('refresh-draws');

    await uploadCloudInvoice(SIXTH_PRIZE_NUMBER);

    expect(await listPayloads('win')).toMatchObject([{ prizeTier: 'sixth' }]);
  });

  test('stays unchecked until all four lists are published', async () => {
    cloudFiles.unpublishedTiers = ['cloud800'];
    await uploadCloudInvoice(CLOUD_NUMBER);

    await server.runJob('refresh-draws');

    expect((await downloadInvoice()).isCloudChecked).toBe(false);
  });

  test('is compared again with lists that are published again', async () => {
    await uploadCloudInvoice('AB00000002');
    await server.runJob('refresh-draws');
    cloudFiles.timestamp += 1;
    cloudFiles.fileOverrides.cloud500 = () => renderNumbersPdf(['AB00000002', ...CLOUD_NUMBERS.slice(1)]);

    await server.runJob('refresh-cloud-prizes');

    expect((await downloadInvoice()).cloudPrizeTier).toBe('cloud500');
  });
});

describe('a cloud prize list', () => {
  test('gives no prize to a paper invoice', async () => {
    await uploadInvoice({ number: CLOUD_NUMBER });
    await uploadCloudInvoice('AB00000002');

    await server.runJob('refresh-draws');

    expect(await listPayloads('win')).toEqual([]);
  });

  test('is read with a cover page, row numbers, and letters apart from digits', async () => {
    const texts = CLOUD_NUMBERS.flatMap((number, index) => [String(index + 1), number.slice(0, 2), number.slice(2)]);
    cloudFiles.fileOverrides.cloud500 = () => renderPdf([['Cover'], ...chunk(texts, 300)]);
    await uploadCloudInvoice(CLOUD_NUMBER);

    await server.runJob('refresh-draws');

    expect((await downloadInvoice()).cloudPrizeTier).toBe('cloud500');
  });

  test.each([
    ['has no numbers', () => renderPdf([['Scanned image']]), 'has 0 numbers'],
    ['lacks some numbers', () => renderNumbersPdf(CLOUD_NUMBERS.slice(7)), 'has 993 numbers'],
    ['has an unreadable page', () => renderPdf(chunk(CLOUD_NUMBERS, 100).with(4, [])), 'a page without numbers'],
    ['is truncated', () => renderNumbersPdf(CLOUD_NUMBERS).subarray(0, -2000), 'no PDF trailer'],
  ])('that %s is rejected, and marks no invoice as checked', async (_fault, renderFile, message) => {
    cloudFiles.fileOverrides.cloud500 = renderFile;
    await uploadCloudInvoice(CLOUD_NUMBER);

    await expect(server.runJob('refresh-draws')).rejects.toThrow(message);

    await server.runJob('match-cloud-prizes', { periodId: DRAW.id });
    expect((await downloadInvoice()).isCloudChecked).toBe(false);
  });
});
