import { jest } from '@jest/globals';
import { range } from 'es-toolkit';
import { buildSampleDraws } from '../../../dev/demo/sampleDraws.js';
import { FAKE_VERIFY_CODE } from '../../../dev/demo/verifyCode.js';
import { FAKE_API_KEY, FAKE_APP_ID } from '../../../dev/platform/credentials.js';
import { startFakePlatform } from '../../../dev/platform/startFakePlatform.js';
import { addMonths, getMonthKey } from '../../../domain/dates.js';
import { getPeriodId } from '../../../domain/periods.js';
import { createPlatformClient } from '../../../server/clients/platform/createPlatformClient.js';
import { computeSignature } from '../../../server/clients/platform/signature.js';
import { buildPlatformInvoice, EASY_CARD, TODAY } from '../../support/carrierFixtures.js';

const MONTH_KEY = addMonths(getMonthKey(TODAY), -1);
const RANGE = { startDate: `${MONTH_KEY}-01`, endDate: `${MONTH_KEY}-28` };
const CREDENTIALS = { uuid: 'member-1', barcode: '/AB+1-.Z', verifyCode: FAKE_VERIFY_CODE };
const INVOICES = range(7).map((index) =>
  buildPlatformInvoice({
    number: `AB1234567${index}`,
    date: `${MONTH_KEY}-${String(index * 4 + 1).padStart(2, '0')}`,
    isVoid: index === 1,
    isDonated: false,
  }),
);
const EXPECTED_HEADERS = INVOICES.map(({ items, ...header }) => header);

let platform;
let api;

function createClient({ timeoutMs, ...config } = {}) {
  const defaults = {
    platformApiUrl: platform.listeningOrigin,
    platformAppId: FAKE_APP_ID,
    platformApiKey: FAKE_API_KEY,
  };
  return createPlatformClient({ config: { ...defaults, ...config }, log: console, timeoutMs });
}

function setInvoices(invoices) {
  api.getAccount(CREDENTIALS.barcode).invoices = invoices;
}

beforeAll(async () => {
  platform = await startFakePlatform();
  ({ api } = platform.controls);
  api.getAccount(CREDENTIALS.barcode).carriers = [EASY_CARD];
});
beforeEach(() => {
  api.resetBehavior();
  setInvoices(INVOICES);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => platform.close());

test('signs sorted, unencoded parameters', () => {
  const parameters = {
    version: '2.0',
    uuid: 'test-uuid',
    timeStamp: 1790000020,
    serial: '0000000001',
    cardType: '3J0002',
    cardNo: '/TEST+01',
    cardEncrypt: 'Test&123=',
    appID: 'TEST_APP_ID',
    action: 'qryCarrierAgg',
  };

  expect(computeSignature('test-api-key', parameters)).toBe('t+9Xut+UW1wt5091PCfmoD4abFCpfoa8RoSqEOzOcGI=');
});

describe.each([
  {},
  { pageSize: 1 },
  { pageSize: 7 },
  { pageSize: 2, hasRowsWith996: false },
  { hasStringScalars: true, pageSize: 3 },
  { has1900BasedDates: true },
  { rejectsCrossMonthRange: false },
  { rejectsStaleTimestamp: false },
])('with the behaviour %j', (behavior) => {
  beforeEach(() => Object.assign(api.behavior, behavior));

  test('lists each invoice once', async () => {
    expect(await createClient().listCarrierInvoices(CREDENTIALS, RANGE)).toMatchObject(EXPECTED_HEADERS);
  });

  test('lists the linked carriers', async () => {
    expect(await createClient().listLinkedCarriers(CREDENTIALS)).toEqual([EASY_CARD]);
  });

  test('gets the items of an invoice', async () => {
    expect((await createClient().getCarrierInvoiceDetail(CREDENTIALS, INVOICES[0])).items).toEqual(INVOICES[0].items);
  });
});

test.each([
  [true, 'AB12345***'],
  [false, 'AB12345670'],
])('reads a donated invoice when masksDonatedNumbers is %s', async (masksDonatedNumbers, number) => {
  Object.assign(api.behavior, { masksDonatedNumbers, hasStringScalars: true });
  setInvoices([{ ...INVOICES[0], isDonated: true }]);

  expect(await createClient().listCarrierInvoices(CREDENTIALS, RANGE)).toMatchObject([{ number, isDonated: true }]);
});

test('keeps the currency and cents of a cross-border invoice', async () => {
  setInvoices([{ ...INVOICES[0], amount: 10.98, currency: 'USD' }]);

  expect(await createClient().listCarrierInvoices(CREDENTIALS, RANGE)).toMatchObject([
    { amount: 10.98, currency: 'USD' },
  ]);
});

test('keeps identical items that share a rowNum', async () => {
  setInvoices([{ ...INVOICES[0], items: [...INVOICES[0].items, ...INVOICES[0].items] }]);

  expect((await createClient().getCarrierInvoiceDetail(CREDENTIALS, INVOICES[0])).items).toHaveLength(2);
});

test('fails instead of dropping invoices when one day cannot be listed', async () => {
  Object.assign(api.behavior, { pageSize: 2, hasRowsWith996: false });
  setInvoices(INVOICES.map((invoice) => ({ ...invoice, date: RANGE.endDate })));

  await expect(createClient().listCarrierInvoices(CREDENTIALS, RANGE)).rejects.toMatchObject({ code: 996 });
});

test.each(['http502', 500, 900, 951, 954, 999])('succeeds after the fault %s', async (fault) => {
  api.injectFault(fault);

  expect(await createClient().listLinkedCarriers(CREDENTIALS)).toEqual([EASY_CARD]);
});

test('succeeds after a timeout', async () => {
  api.injectFault('timeout');

  expect(await createClient({ timeoutMs: 1_000 }).listLinkedCarriers(CREDENTIALS)).toEqual([EASY_CARD]);
});

test('sends a new timeStamp after a stale one', async () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(0);

  await createClient().listLinkedCarriers(CREDENTIALS);

  expect(api.requestCounts.qryCarrierAgg).toBe(2);
});

test('gives up after three attempts', async () => {
  api.injectFault('http502', { count: 3 });

  await expect(createClient().listLinkedCarriers(CREDENTIALS)).rejects.toThrow('HTTP status 502');
});

test.each([
  [429, 429],
  ['http429', 429],
  [950, 950],
  [919, 919],
  [998, 998],
])('does not retry the fault %s', async (fault, code) => {
  api.injectFault(fault);

  await expect(createClient().listLinkedCarriers(CREDENTIALS)).rejects.toMatchObject({ code });
});

test('is refused with another APIKey', async () => {
  await expect(createClient({ platformApiKey: 'other' }).listLinkedCarriers(CREDENTIALS)).rejects.toMatchObject({
    code: 954,
  });
});

test('gets the winning list of a drawn period', async () => {
  const [draw] = buildSampleDraws(TODAY);

  expect(await createClient().getWinningList(draw.id)).toMatchObject({
    superPrizeNo: draw.special,
    spcPrizeNo: draw.grand,
  });
});

test('gets no winning list for the current period', async () => {
  expect(await createClient().getWinningList(getPeriodId(TODAY))).toBeNull();
});

describe('a paper invoice', () => {
  const invoice = buildPlatformInvoice({ periodId: getPeriodId(TODAY), randomCode: '0042' });
  beforeAll(() => api.addPaperInvoices([invoice]));

  test('has its items', async () => {
    expect((await createClient().getInvoiceDetail(invoice, 'member-1')).items).toEqual(invoice.items);
  });

  test.each([{ number: 'ZZ00000000' }, { randomCode: '9999' }])('is null with %j', async (fields) => {
    expect(await createClient().getInvoiceDetail({ ...invoice, ...fields }, 'member-1')).toBeNull();
  });
});
