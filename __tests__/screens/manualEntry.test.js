import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { buildInvoice, DRAW, TIME_IN_CLAIM_WINDOW } from '../support/sampleInvoices.js';
import { setSystemTime } from '../support/systemTime.js';

beforeEach(() => setSystemTime(TIME_IN_CLAIM_WINDOW));

const VALID_INPUT = { '2 letters': 'AB', '8 digits': '12345678', Date: '2026-10-05' };

async function submitInvoice(input) {
  for (const [label, text] of Object.entries({ ...VALID_INPUT, ...input })) await fillField(label, text);
  await pressButton('Save and check');
}

async function typeDigits(digits) {
  for (const digit of digits) await pressButton(digit);
}

describe('Save invoice', () => {
  test.each([
    [{ '2 letters': 'A' }, 'Enter 2 letters.'],
    [{ '8 digits': '1234567' }, 'Enter exactly 8 digits.'],
    [{ Date: '' }, 'Enter the date, or choose the invoice’s period.'],
    [{ 'Amount (optional)': '10000000' }, 'Enter a whole amount from 0 to 9,999,999.'],
  ])('rejects %j', async (input, expectedMessage) => {
    await renderApp({ route: '/manual-entry' });

    await submitInvoice(input);

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  test('shows the saved invoice in the Passbook, although a later month has invoices', async () => {
    await renderApp({ invoices: [buildInvoice({ date: '2027-01-02' })] });
    await pressButton('Manual Entry');

    await submitInvoice({ 'Store (optional)': 'Corner Cafe' });
    await pressButton('Enter another');
    await pressButton('Back');

    expect(await screen.findByText('Corner Cafe')).toBeOnTheScreen();
  });

  test('checks an invoice that has a period but no date', async () => {
    await renderApp({ route: '/manual-entry' });

    await pressButton('Sep–Oct 2026');
    await submitInvoice({ Date: '' });

    expect(await screen.findByText('Checked against the numbers for Sep–Oct 2026.')).toBeOnTheScreen();
  });

  test('reports a duplicate', async () => {
    await renderApp({ route: '/manual-entry', invoices: [buildInvoice()] });

    await submitInvoice();

    expect(await screen.findByText('Already saved')).toBeOnTheScreen();
  });

  test('spreads a pasted number over both fields', async () => {
    await renderApp({ route: '/manual-entry' });

    await fillField('2 letters', 'ab-87654321');

    expect(screen.getByLabelText('2 letters')).toHaveDisplayValue('AB');
    expect(screen.getByLabelText('8 digits')).toHaveDisplayValue('87654321');
  });

  test('fills in the date from the calendar', async () => {
    await renderApp({ route: '/manual-entry' });

    await pressButton('Choose a date');
    await pressButton('3');
    await pressButton('Done');

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-03');
  });

  test('leaves after the user agrees to discard the input', async () => {
    await renderApp({ route: '/manual-entry' });
    await fillField('8 digits', '1234');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('No invoices yet – scan one')).toBeOnTheScreen();
  });
});

describe('Check only', () => {
  const route = '/manual-entry?mode=check';

  test.each([
    ['a first number', DRAW.first[0], 'At least NT$200'],
    ['the special number', DRAW.special, 'Could be NT$10,000,000'],
    ['the grand number', DRAW.grand, 'Could be NT$2,000,000'],
    ['no number', '00000246', 'No win'],
  ])('answers at the third digit for a match with %s', async (_description, number, expectedText) => {
    await renderApp({ route });

    await typeDigits(number.slice(-3));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('starts the next check at the fourth digit', async () => {
    await renderApp({ route });

    await typeDigits(`246${DRAW.first[0].slice(-3)}`);

    expect(screen.getByText('At least NT$200')).toBeOnTheScreen();
  });

  test('flags a match in the other period that can still be claimed', async () => {
    setSystemTime('2027-02-10T12:00:00+08:00');
    await renderApp({ route });

    await typeDigits(DRAW.first[0].slice(-3));

    expect(screen.getByText('Sep–Oct 2026 has a match.')).toBeOnTheScreen();
  });

  test('resumes at the same period after a match is saved', async () => {
    setSystemTime('2027-02-10T12:00:00+08:00');
    await renderApp({ route });
    await typeDigits(DRAW.first[0].slice(-3));
    await pressButton('Show');

    await pressButton('Enter full number and save');
    await submitInvoice({ Date: '' });
    await pressButton('Enter another');

    expect(await screen.findByRole('button', { name: 'Last 3 digits' })).toHaveTextContent(/Sep–Oct 2026/);
  });

  test('saves nothing', async () => {
    await renderApp({ route });

    await typeDigits(DRAW.first[0].slice(-3));
    await pressButton('Back');

    expect(await screen.findByText('No invoices yet – scan one')).toBeOnTheScreen();
  });
});
