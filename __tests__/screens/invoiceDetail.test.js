import { screen } from '@testing-library/react-native';
import { LIGHT_COLORS } from '../../constants/colors.js';
import { getInvoiceId } from '../../domain/invoices/invoice.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { buildInvoice, buildWinningNumber, TIME_IN_CLAIM_WINDOW } from '../support/sampleInvoices.js';
import { setSystemTime } from '../support/systemTime.js';

beforeEach(() => setSystemTime(TIME_IN_CLAIM_WINDOW));

const KEEP_PAPER_TEXT = 'Keep this paper invoice to claim';
const WINNING_NUMBER = buildWinningNumber(4);

function renderDetail(fields, otherInvoices = []) {
  const invoice = buildInvoice(fields);
  return renderApp({ route: `/invoice/${getInvoiceId(invoice)}`, invoices: [invoice, ...otherInvoices] });
}

test('shows the fields of an invoice', async () => {
  await renderDetail({
    amount: 190,
    sellerId: '12345675',
    carrierName: 'Commute card',
    items: [{ name: 'Latte', qty: 2, unitPrice: 95, amount: 190 }],
  });

  for (const expectedText of ['AB-12345678', /Oct 5, 2026/, '12345675', 'Commute card', 'Latte', '2 × 95', 'NT$190']) {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});

test.each([
  ['Discounts', 180, '−10'],
  ['Other items', 250, '60'],
])('shows "%s" when the items do not sum to a total of %d', async (expectedLabel, amount, expectedDifference) => {
  await renderDetail({ amount, items: [{ name: 'Latte', qty: 2, unitPrice: 95, amount: 190 }] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText(expectedDifference)).toBeOnTheScreen();
});

test('highlights the matched digits', async () => {
  await renderDetail({ number: WINNING_NUMBER });

  expect(await screen.findByText(WINNING_NUMBER.slice(-4))).toHaveStyle({ color: LIGHT_COLORS.goldText });
});

test('asks to keep a winning paper invoice', async () => {
  await renderDetail({ number: WINNING_NUMBER });

  expect(await screen.findByText(KEEP_PAPER_TEXT)).toBeOnTheScreen();
});

test('does not ask to keep a winning cloud invoice', async () => {
  await renderDetail({ number: WINNING_NUMBER, source: 'carrier' });

  await screen.findByText('Fifth prize NT$1,000');

  expect(screen.queryByText(KEEP_PAPER_TEXT)).not.toBeOnTheScreen();
});

test.each([
  ['void', { isVoid: true }, /a void invoice can’t be claimed/],
  ['zero-amount', { amount: 0 }, /total of zero or less can’t be claimed/],
  ['business', { buyerId: '12345675' }, /carries a buyer ID/],
])('explains the limit on a matching %s invoice', async (_description, fields, expectedText) => {
  await renderDetail({ number: WINNING_NUMBER, ...fields });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('keeps a saved note after a restart', async () => {
  const { restart } = await renderDetail();

  await fillField('Note', 'Team lunch');
  await pressButton('Save');
  await screen.findByText('Note saved');
  await restart();

  expect(await screen.findByDisplayValue('Team lunch')).toBeOnTheScreen();
});

test('keeps the typed note when the write fails', async () => {
  const { storage } = await renderDetail();
  await fillField('Note', 'Team lunch');
  storage.setIsFull(true);

  await pressButton('Save');

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Team lunch')).toBeOnTheScreen();
});

test('asks before leaving with an unsaved note', async () => {
  await renderDetail();

  await fillField('Note', 'Team lunch');
  await pressButton('Back');

  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
});

test('removes a deleted invoice from the Passbook', async () => {
  await renderDetail();

  await pressButton('Delete invoice');

  expect(await screen.findByText('No invoices yet – scan one')).toBeOnTheScreen();
});

test('restores a deleted invoice on Undo', async () => {
  await renderDetail({ storeName: 'Corner Cafe' });
  await pressButton('Delete invoice');
  await screen.findByText('No invoices yet – scan one');

  await pressButton('Undo');

  expect(await screen.findByText('Corner Cafe')).toBeOnTheScreen();
});

test('applies a store name to every invoice of the seller', async () => {
  await renderDetail({ sellerId: '12345675' }, [buildInvoice({ number: 'CD00000002', sellerId: '12345675' })]);

  await pressButton(/Name this store/);
  await fillField('Store name', 'Corner Cafe');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Corner Cafe' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'CD-00000002' })).toHaveTextContent(/Corner Cafe/);
});

test('changes the category', async () => {
  await renderDetail();

  await pressButton(/^Category/);
  await pressByRole('radio', 'Dining');

  expect(await screen.findByRole('button', { name: 'Dining' })).toBeOnTheScreen();
});

test('checks a typed invoice again after its number is corrected', async () => {
  await renderDetail({ source: 'manual' });

  await pressButton('Correct invoice');
  await fillField('8 digits', WINNING_NUMBER.slice(2));
  await pressButton('Save and check again');

  expect(await screen.findByText('Fifth prize NT$1,000')).toBeOnTheScreen();
});

test('keeps an unsaved note while the number is corrected', async () => {
  await renderDetail({ source: 'manual' });
  await fillField('Note', 'Team lunch');

  await pressButton('Correct invoice');
  await fillField('8 digits', '00000002');
  await pressButton('Save and check again');
  await screen.findByText('AB-00000002');

  expect(screen.getByDisplayValue('Team lunch')).toBeOnTheScreen();
});

test.each([
  ['Store name', /Name this store/],
  ['8 digits', 'Correct invoice'],
])('asks before closing a sheet with unsaved input in "%s"', async (fieldLabel, buttonName) => {
  await renderDetail({ source: 'manual' });
  await pressButton(buttonName);
  await fillField(fieldLabel, '711');

  await pressButton('Close');

  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
});

test('says when the invoice does not exist', async () => {
  await renderApp({ route: '/invoice/11509-10_ZZ00000000' });

  expect(await screen.findByText('This invoice isn’t here')).toBeOnTheScreen();
});
