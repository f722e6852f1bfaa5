import { act, screen } from '@testing-library/react-native';
import { getFormatters } from '../../locales/formatters.js';
import { saveInvoice } from '../../store/invoices/thunks.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { buildInvoice, buildWinningNumber, TIME_IN_CLAIM_WINDOW } from '../support/sampleInvoices.js';
import { setSystemTime } from '../support/systemTime.js';

beforeEach(() => setSystemTime(TIME_IN_CLAIM_WINDOW));

const OCTOBER_INVOICE = buildInvoice({ number: 'AB00000002', storeName: 'Corner Cafe', amount: 1200 });
const SEPTEMBER_INVOICE = buildInvoice({
  number: 'CD11223344',
  date: '2026-09-30',
  storeName: 'Book Shop',
  amount: 1500,
  note: 'Birthday gift',
  items: [{ name: 'USB cable' }],
});

test('offers Scan when there are no invoices', async () => {
  await renderApp();

  expect(await screen.findByText('No invoices yet – scan one')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan' })).toBeOnTheScreen();
});

test('totals the month without void and foreign amounts', async () => {
  await renderApp({
    invoices: [
      OCTOBER_INVOICE,
      buildInvoice({ number: 'AB00000004', date: '2026-10-06', amount: 34 }),
      buildInvoice({ number: 'AB00000006', amount: 500, isVoid: true }),
      buildInvoice({ number: 'AB00000008', amount: 10.5, currency: 'USD' }),
    ],
  });

  expect(await screen.findByText('NT$1,234')).toBeOnTheScreen();
  expect(screen.getByText(/plus USD 10\.50/)).toBeOnTheScreen();
});

test('compares a past month with the month before', async () => {
  await renderApp({ invoices: [OCTOBER_INVOICE, SEPTEMBER_INVOICE] });

  expect(await screen.findByText('1 invoice · down 20% on the month before')).toBeOnTheScreen();
});

test('steps to the previous month', async () => {
  await renderApp({ invoices: [OCTOBER_INVOICE, SEPTEMBER_INVOICE] });

  await pressButton('Previous month');

  expect(await screen.findByText('Book Shop')).toBeOnTheScreen();
  expect(screen.queryByText('Corner Cafe')).not.toBeOnTheScreen();
});

test('opens a month from the month picker', async () => {
  await renderApp({ invoices: [OCTOBER_INVOICE, SEPTEMBER_INVOICE] });

  await pressButton('Oct 2026');
  await pressByRole('radio', /^Sep 2026/);

  expect(await screen.findByText('Book Shop')).toBeOnTheScreen();
});

test('opens a month of an earlier year from the month picker', async () => {
  await renderApp({ invoices: [OCTOBER_INVOICE, { ...SEPTEMBER_INVOICE, date: '2025-09-30' }] });

  await pressButton('Oct 2026');
  await pressButton('Previous year');
  await pressByRole('radio', /^Sep 2025/);

  expect(await screen.findByText('Book Shop')).toBeOnTheScreen();
});

test('keeps the selected month after a search', async () => {
  await renderApp({ invoices: [OCTOBER_INVOICE, SEPTEMBER_INVOICE] });
  await pressButton('Previous month');
  await fillField('Search stores or items', 'umbrella');
  await screen.findByText('No matching invoices');

  await pressButton('Clear search');

  expect(await screen.findByText('Book Shop')).toBeOnTheScreen();
});

test.each([
  ['its day', { date: '2026-10-05' }, 'Mon, Oct 5'],
  ['its period when it has no date', { date: null, periodId: '11509-10' }, 'Sep–Oct 2026 · No date'],
])('lists an invoice under %s', async (_description, fields, expectedHeading) => {
  await renderApp({ invoices: [buildInvoice(fields)] });

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test.each([
  ['Fifth NT$1,000', { number: buildWinningNumber(4) }],
  ['No win', {}],
  ['Not yet drawn', { date: '2026-12-01' }],
  ['Not checked', { date: '2020-12-01' }],
  ['Cloud prizes unchecked', { source: 'carrier' }],
  ['Void', { number: buildWinningNumber(4), isVoid: true }],
  ['Donated', { number: 'AB12345***', source: 'carrier', sellerId: '12345675', isDonated: true }],
])('shows the badge "%s"', async (expectedLabel, fields) => {
  await renderApp({ invoices: [buildInvoice(fields)] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test.each(['book', 'ｕｓｂ', 'GIFT', 'cd-1122'])('finds an invoice of another month by "%s"', async (query) => {
  await renderApp({ invoices: [OCTOBER_INVOICE, SEPTEMBER_INVOICE] });

  await fillField('Search stores or items', query);

  expect(await screen.findByText('Book Shop')).toBeOnTheScreen();
});

test('lists the item that a search matched first', async () => {
  await renderApp({ invoices: [buildInvoice({ items: [{ name: 'Bread' }, { name: 'Oat Latte' }] })] });

  await fillField('Search stores or items', 'latte');

  expect(await screen.findByText('Oat Latte, Bread')).toBeOnTheScreen();
});

test('says when a search has no result', async () => {
  await renderApp({ invoices: [OCTOBER_INVOICE] });

  await fillField('Search stores or items', 'umbrella');

  expect(await screen.findByText('No matching invoices')).toBeOnTheScreen();
});

test('does not re-render a row when another invoice is saved', async () => {
  const { store } = await renderApp({ invoices: [OCTOBER_INVOICE] });
  await screen.findByText('Corner Cafe');
  // Each render of a row formats its invoice's number.
  const formatInvoiceNumber = jest.spyOn(getFormatters('en'), 'formatInvoiceNumber');

  await act(() => store.dispatch(saveInvoice(buildInvoice({ storeName: 'New Store' }))));
  await screen.findByText('New Store');

  expect(formatInvoiceNumber).toHaveBeenCalledWith('AB12345678');
  expect(formatInvoiceNumber).not.toHaveBeenCalledWith(OCTOBER_INVOICE.number);
});
