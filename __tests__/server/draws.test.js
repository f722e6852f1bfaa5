import { jest } from '@jest/globals';
import { buildSampleDraws } from '../../dev/demo/sampleDraws.js';
import { addDays, getTaipeiDate } from '../../domain/dates.js';
import { getPeriodMonthKeys } from '../../domain/periods.js';
import { getDuePeriodId } from '../../server/draws/refreshDraws.js';
import { startTestServer } from '../support/testServer.js';

const DRAWS = buildSampleDraws(getTaipeiDate(Date.now()));
const [LATEST_DRAW, PREVIOUS_DRAW] = DRAWS;
const FEED_PATHS = ['/invoice.xml', '/index.html', '/lastNumber.html'];

let server;
let feeds;

function setUpDrawServer(environment) {
  beforeAll(async () => {
    server = await startTestServer({ environment });
    feeds = server.platform.controls.draws;
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    feeds.reset();
    await server.db.query('delete from draws');
  });
  afterAll(() => server.stop());
}

function overrideFeeds(paths, response = { status: 503, body: '維護中' }) {
  for (const path of paths) feeds.responseOverrides[path] = response;
}

async function refreshAndGetDraws(path = '/periods/latest') {
  await server.runJob('refresh-draws');
  return (await server.get(path)).body.periods;
}

describe('without an AppID', () => {
  setUpDrawServer({ PLATFORM_APP_ID: '', PLATFORM_API_KEY: '' });

  test('serves the latest two draws to a guest', async () => {
    expect(await refreshAndGetDraws()).toEqual([LATEST_DRAW, PREVIOUS_DRAW]);
  });

  test('serves every draw for an empty since', async () => {
    expect(await refreshAndGetDraws('/periods?since=')).toEqual(expect.arrayContaining(DRAWS));
  });

  test('serves draws since a period, including those that only the archive has', async () => {
    expect(await refreshAndGetDraws(`/periods?since=${DRAWS[6].id}`)).toEqual(DRAWS.slice(0, 7));
  });

  test('refuses a malformed period', async () => {
    expect((await server.get('/periods?since=11502-03')).status).toBe(400);
  });

  test.each([
    ['the RSS feed', ['/invoice.xml']],
    ['the pages', ['/index.html', '/lastNumber.html']],
  ])('stores the same draws without %s', async (_source, paths) => {
    overrideFeeds(paths);

    expect(await refreshAndGetDraws()).toEqual([LATEST_DRAW, PREVIOUS_DRAW]);
  });

  test.each([
    ['a corrected number', { special: '00000001' }],
    ['added extra sixth numbers', { extraSixth: ['007', '843'] }],
    ['an announced claim window', { claimEnd: addDays(LATEST_DRAW.claimEnd, 3) }],
  ])('replaces a stored draw with %s', async (_change, changes) => {
    await server.runJob('refresh-draws');
    feeds.publishDraw({ ...LATEST_DRAW, ...changes });

    expect((await refreshAndGetDraws())[0]).toEqual({ ...LATEST_DRAW, ...changes });
  });

  test.each([
    ['a short number', { special: '1234567' }],
    ['no grand number', { grand: '' }],
    ['two first numbers', { first: LATEST_DRAW.first.slice(1) }],
    ['fewer extra sixth numbers', { extraSixth: ['007'] }],
  ])('keeps a stored draw when the list has %s', async (_fault, changes) => {
    const storedDraw = { ...LATEST_DRAW, extraSixth: ['007', '843'] };
    feeds.publishDraw(storedDraw);
    await server.runJob('refresh-draws');
    feeds.publishDraw({ ...storedDraw, ...changes });

    expect((await refreshAndGetDraws())[0]).toEqual(storedDraw);
  });

  test("does not store a page that has a new title over the previous period's table", async () => {
    overrideFeeds(['/invoice.xml']);
    feeds.publishDraw({ ...PREVIOUS_DRAW, id: LATEST_DRAW.id });

    expect((await refreshAndGetDraws())[0]).toEqual(PREVIOUS_DRAW);
  });

  test('keeps an announced claim window when only the RSS feed answers', async () => {
    const claimEnd = addDays(LATEST_DRAW.claimEnd, 3);
    feeds.publishDraw({ ...LATEST_DRAW, claimEnd });
    await server.runJob('refresh-draws');
    overrideFeeds(['/index.html']);

    expect((await refreshAndGetDraws())[0].claimEnd).toBe(claimEnd);
  });

  test('fails the job, for a retry, when every source answers with a maintenance page', async () => {
    overrideFeeds(FEED_PATHS, { status: 200, body: '<h1>維護中</h1>' });

    await expect(server.runJob('refresh-draws')).rejects.toThrow('no source returned a valid winning list');
  });

  test('polls until the due draw appears', async () => {
    feeds.published = DRAWS.slice(1);
    await server.runJob('poll-draw');
    feeds.publishDraw(LATEST_DRAW);

    await server.runJob('poll-draw');

    expect((await server.get('/periods/latest')).body.periods[0]).toEqual(LATEST_DRAW);
  });

  test('answers 304 to a client that has the current draws', async () => {
    await server.runJob('refresh-draws');
    const { etag } = (await server.get('/periods/latest')).headers;

    const response = await server.get('/periods/latest', { headers: { 'if-none-match': etag } });

    expect(response).toMatchObject({ status: 304, headers: { 'cache-control': 'public, max-age=5' } });
  });

  test("serves another instance's correction after 5 seconds", async () => {
    await refreshAndGetDraws();
    await server.db.query("update draws set special = '00000001'");

    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 5000);

    expect((await server.get('/periods/latest')).body.periods[0].special).toBe('00000001');
  });
});

describe('with an AppID', () => {
  setUpDrawServer({});
  afterEach(() => server.db.query('delete from extra_draws'));

  test('takes the numbers from the platform API alone', async () => {
    const draw = { ...LATEST_DRAW, extraSixth: ['066'] };
    feeds.publishDraw(draw);
    overrideFeeds(FEED_PATHS);

    expect((await refreshAndGetDraws())[0]).toEqual(draw);
  });

  test('falls back to the feeds when the platform refuses the AppID', async () => {
    server.platform.controls.api.injectFault(998, { action: 'QryWinningList', count: 2 });

    expect(await refreshAndGetDraws()).toEqual([LATEST_DRAW, PREVIOUS_DRAW]);
  });

  test("serves both months' app extra numbers with their draw", async () => {
    await server.db.query(
      `insert into extra_draws (period_id, month_key, numbers, prize_coins)
       values ($1, $3, '{333}', 50), ($1, $2, '{222,111}', 50)`,
      [LATEST_DRAW.id, ...getPeriodMonthKeys(LATEST_DRAW.id)],
    );

    expect((await refreshAndGetDraws())[0].appExtra).toEqual(['222', '111', '333']);
  });
});

test.each([
  ['2027-01-25T12:59:59+08:00', '11509-10'],
  ['2027-01-25T13:00:00+08:00', '11511-12'],
  ['2027-01-26T00:00:00+08:00', '11511-12'],
  ['2027-02-25T13:00:00+08:00', '11511-12'],
])('at %s, the due draw is that of %s', (timestamp, expected) => {
  expect(getDuePeriodId(Date.parse(timestamp))).toBe(expected);
});
