import { Readable } from 'node:stream';
import { createMember } from '../../../dev/backend/members.js';
import { FAKE_VERIFY_CODE } from '../../../dev/demo/verifyCode.js';
import { buildPlatformInvoice, createBarcode, EASY_CARD } from '../../support/carrierFixtures.js';
import { MEMBER_WRITES, PAYMENT, prepareWrite } from '../../support/faults/memberWrites.js';
import { setUpDeployment } from '../../support/faults/setUpDeployment.js';
import { waitUntil } from '../../support/waitUntil.js';

const PUBLIC_DATA_JOBS = ['refresh-draws', 'refresh-love-codes', 'import-sellers'];
const PUBLIC_DATA_TABLES = ['draws', 'love_codes', 'sellers', 'seller_directory'];

const deployment = setUpDeployment();

function* generateEndlessBody() {
  const chunk = Buffer.alloc(65_536, 'x');
  while (true) yield chunk;
}

function interceptRequests(handleRequest) {
  deployment.platform.controls.interceptRequest = handleRequest;
}

async function readPublicData() {
  const results = await Promise.all(
    PUBLIC_DATA_TABLES.map((table) => deployment.db.query(`table ${table} order by 1`)),
  );
  return results.map(({ rows }) => rows);
}

async function createMemberApi() {
  return deployment.instances[0].createCaller((await createMember(deployment)).token);
}

afterEach(async () => {
  interceptRequests(null);
  await deployment.db.query("delete from pgboss.job where state = 'retry'");
});

describe.each([
  ['a maintenance page', (reply) => reply.type('text/html').send('<html><body>系統維護中</body></html>')],
  ['JSON of another shape', (reply) => reply.send({ code: 200, status: 'paid', details: 'none', carriers: 'none' })],
  ['a truncated body', (reply) => reply.hijack().raw.socket.end('HTTP/1.1 200 OK\r\ncontent-length: 99\r\n\r\n[]')],
  ['an endless body', (reply) => reply.send(Readable.from(generateEndlessBody()))],
])('when every outside service answers with %s', (_description, sendGarbage) => {
  test('the stored public data stays', async () => {
    const expectedData = await readPublicData();
    interceptRequests(sendGarbage);

    await Promise.all(PUBLIC_DATA_JOBS.map((name) => deployment.runJob(name)));

    expect(await readPublicData()).toEqual(expectedData);
  });

  test('a verification code is neither accepted nor reported as wrong', async () => {
    const api = await createMemberApi();
    interceptRequests(sendGarbage);

    const { body } = await api.put('/mobile-barcode', { code: createBarcode(), verifyCode: FAKE_VERIFY_CODE });

    expect(body.code).toBe('PLATFORM_UNAVAILABLE');
  });

  test('a payment stays pending', async () => {
    const payment = await prepareWrite(deployment, PAYMENT);
    interceptRequests(sendGarbage);

    expect((await payment.send(0)).body.status).toBe('submitted');
  });
});

test('an import whose invoice lists are garbage gets its invoices on the retry', async () => {
  const api = await createMemberApi();
  const code = createBarcode();
  Object.assign(deployment.platform.controls.api.getAccount(code), {
    carriers: [EASY_CARD],
    invoices: [buildPlatformInvoice()],
  });
  interceptRequests((reply) => reply.request.url.endsWith('/InvServ') && reply.send({ code: 200, details: 'none' }));
  await api.put('/mobile-barcode', { code, verifyCode: FAKE_VERIFY_CODE });
  await deployment.waitForJobs();

  interceptRequests(null);
  await deployment.retryJobs();

  expect((await api.get('/sync')).body.invoices).toMatchObject([{ number: 'AB12345678' }]);
});

describe('when every outside service hangs', () => {
  let hangingSockets;

  function hangRequests() {
    hangingSockets = [];
    interceptRequests((reply) => hangingSockets.push(reply.hijack().raw.socket));
  }

  afterEach(async () => {
    interceptRequests(null);
    for (const socket of hangingSockets) socket.destroy();
    await deployment.waitForJobs();
  });

  test.each(MEMBER_WRITES.filter((write) => write !== PAYMENT))('$name succeeds', async (write) => {
    const request = await prepareWrite(deployment, write);
    hangRequests();
    for (const name of PUBLIC_DATA_JOBS) await deployment.sendJob(name);
    await waitUntil(async () => {
      const statement = "select distinct name from pgboss.job where state = 'active' and name = any($1)";
      return (await deployment.db.query(statement, [PUBLIC_DATA_JOBS])).rowCount === PUBLIC_DATA_JOBS.length;
    });

    await request.send(0);

    expect(await request.readState(1)).toEqual(write.appliedState);
  });

  test('the requests that need one get an answer', async () => {
    const api = await createMemberApi();
    const payment = await prepareWrite(deployment, PAYMENT);
    hangRequests();

    const responses = await Promise.all([
      api.put('/mobile-barcode', { code: createBarcode(), verifyCode: FAKE_VERIFY_CODE }),
      payment.send(0),
    ]);

    expect(responses).toMatchObject([{ body: { code: 'PLATFORM_UNAVAILABLE' } }, { body: { status: 'submitted' } }]);
  });
});
