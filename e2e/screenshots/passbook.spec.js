import { buildInvoice, buildWinningNumber } from '../../__tests__/support/sampleInvoices.js';
import { buildDemoInvoices } from '../../dev/demo/invoices.js';
import { buildSampleDraw, buildSampleDraws } from '../../dev/demo/sampleDraws.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { getInvoiceId } from '../../domain/invoices/invoice.js';
import { addPeriods, getPeriodMonthKeys } from '../../domain/periods.js';
import { getFormatters } from '../../locales/formatters.js';
import { test } from '../support/fixtures.js';

const today = getTaipeiDate(Date.now());
const [latestDraw, , expiredDraw] = buildSampleDraws(today);

function getDateInPeriod(drawPeriod) {
  return `${getPeriodMonthKeys(drawPeriod.id)[1]}-28`;
}

async function selectMonth(page, dateInMonth) {
  const monthButton = page.getByRole('button', { name: getFormatters('en').formatMonth(dateInMonth), exact: true });
  while (!(await monthButton.isVisible())) await page.getByRole('button', { name: 'Previous month' }).click();
}

const date = getDateInPeriod(latestDraw);
const INVOICES_BY_SCENE = {
  win: buildInvoice({
    number: buildWinningNumber(4, latestDraw),
    date,
    amount: 245,
    storeName: '晨光咖啡 永康店',
    category: 'drinks',
    sellerId: '12345675',
    randomCode: '5821',
    items: [
      { name: '大杯拿鐵', qty: 2, unitPrice: 95, amount: 190 },
      { name: '肉桂捲', qty: 1, unitPrice: 65, amount: 65 },
    ],
  }),
  'special-prize': buildInvoice({
    number: `AB${latestDraw.special}`,
    date,
    amount: 9_999_999,
    storeName: '好鄰國際生活百貨股份有限公司 臺北市大安區第一二〇分公司',
    category: 'departmentStore',
    buyerId: '23456783',
  }),
  claimed: buildInvoice({ number: buildWinningNumber(3, latestDraw), date, claimedAt: new Date().toISOString() }),
  expired: buildInvoice({ number: buildWinningNumber(3, expiredDraw), date: getDateInPeriod(expiredDraw) }),
  void: buildInvoice({ number: buildWinningNumber(5, latestDraw), date, source: 'carrier', isVoid: true }),
  'cloud-unchecked': buildInvoice({ number: 'CD00000002', date, source: 'carrier', amount: 10.98, currency: 'USD' }),
  pending: buildInvoice({ number: 'EF00000004', date: today }),
  typed: buildInvoice({ number: 'GH00000006', date: null, periodId: latestDraw.id, amount: null, source: 'manual' }),
};

test('Passbook', async ({ app, page }) => {
  await app.open('/');
  await app.capture('passbook/empty');
  await app.dispatch('importInvoices', buildDemoInvoices(today));
  await app.waitForText('Remind me');
  await app.capture('passbook/reminder-prompt');
  await app.pressButton('Not now');
  await app.pressButton(/^\w{3} \d{4}$/);
  await app.capture('passbook/month-sheet');
  await app.pressButton('Close');
  await selectMonth(page, date);
  await app.capture('passbook/month');
  await page.getByRole('searchbox').fill('拿鐵');
  await app.waitForText('invoices found');
  await app.capture('passbook/search');
  await page.getByRole('searchbox').fill('雨傘');
  await app.waitForText('No matching invoices');
  await app.capture('passbook/no-results');
  await app.pressButton('Clear search');
  await app.dispatch('storeDraws', [buildSampleDraw(addPeriods(latestDraw.id, 1))]);
  await app.capture('passbook/draw-summary');
  await app.navigate('/wins');
  await app.capture('wins/list');
});

test('Invoice Detail', async ({ app, page }) => {
  await app.open('/', { invoices: Object.values(INVOICES_BY_SCENE) });
  await app.pressButton('Not now');
  await selectMonth(page, date);
  await app.capture('passbook/extremes');
  await app.navigate('/wins');
  await app.capture('wins/special-prize');
  for (const [sceneName, invoice] of Object.entries(INVOICES_BY_SCENE)) {
    await app.navigate(`/invoice/${getInvoiceId(invoice)}`);
    await app.capture(`invoice/${sceneName}`);
  }
  await app.pressButton('Correct invoice');
  await app.capture('invoice/correction');
  await app.pressButton('Close');
  await app.pressButton(/^Store/);
  await app.capture('invoice/store-name');
  await app.pressButton('Close');
  await app.pressButton(/^Category/);
  await app.capture('invoice/category');
  await app.pressButton('Close');
  await app.fillField('Note', '公司聚餐');
  await app.capture('invoice/note');
  await app.pressButton('Save');
  await app.pressButton('Delete invoice');
  await app.waitForText('Invoice deleted');
  await app.capture('invoice/deleted');
  await app.launch(`/invoice/${getInvoiceId(INVOICES_BY_SCENE.typed)}`);
  await app.waitForText('This invoice isn’t here');
  await app.capture('invoice/missing');
});

test('Wins and Winning Numbers', async ({ app, page }) => {
  const nextDraw = buildSampleDraw(addPeriods(latestDraw.id, 1));
  const nextWin = buildInvoice({ number: `AB${nextDraw.special}`, date: null, periodId: nextDraw.id });
  await app.open('/winning-numbers');
  await app.capture('winning-numbers/latest');
  await app.navigate('/wins');
  await app.capture('wins/empty');
  const { claimed, expired, void: voided } = INVOICES_BY_SCENE;
  await app.dispatch('importInvoices', [claimed, expired, voided, nextWin]);
  await app.capture('wins/closed');
  await app.pressButton('Back');
  await app.dispatch('storeDraws', [{ ...nextDraw, extraSixth: ['456', '082'] }]);
  await app.capture('winning-numbers/draw-summary');

  await page.evaluate(() => window.localStorage.clear());
  await app.setIsOnline(false);
  await app.launch('/winning-numbers');
  await app.capture('winning-numbers/missing');
  await app.dispatch('storeDraws', buildSampleDraws(today).slice(1));
  await app.capture('winning-numbers/outdated');
});

test('Passbook while storage is slow or failing', async ({ app, page }) => {
  await app.open('/', { invoices: [INVOICES_BY_SCENE.expired, INVOICES_BY_SCENE.pending] });
  await app.launch();
  await app.pressButton('Not now');
  await app.pressButton('Previous month');
  await app.capture('passbook/empty-month');

  await page.evaluate(() => {
    const { promise, reject } = Promise.withResolvers();
    Object.assign(window.piaoji.services.storage, { getItem: () => promise, multiGet: () => promise });
    window.failReads = () => reject(new Error('read failed'));
  });
  await selectMonth(page, INVOICES_BY_SCENE.expired.date);
  await app.capture('passbook/loading');
  await page.evaluate(() => window.failReads());
  await app.waitForText('This didn’t load');
  await app.capture('passbook/error');
});
