import { readFileSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildMatchingDigits, buildSampleDraws } from '../../dev/demo/sampleDraws.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { getPeriodMonthKeys } from '../../domain/periods.js';
import { pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

const PORTAL_BYTES = readFileSync('__tests__/fixtures/portal-export.csv');
const [DRAW] = buildSampleDraws(getTaipeiDate(Date.now()));
const WINNING_NUMBER = `AB${buildMatchingDigits(DRAW, 3)}`;

function buildEmailFile(...numbers) {
  const date = `${getPeriodMonthKeys(DRAW.id)[0]}-05`;
  return Buffer.from(
    numbers.map((number) => `M|手機條碼|/TEST+01|${date}|11111111|測試商店|${number}|80|開立|`).join('\n'),
  );
}

async function chooseFile(files, bytes) {
  files.setNextDocument({ name: 'invoices.csv', bytes });
  await pressButton(/^Choose a/);
}

async function renderPreview(bytes) {
  const app = await renderApp({ route: '/import', isOnline: false });
  await chooseFile(app.files, bytes);
  return app;
}

async function renderResult(bytes) {
  const app = await renderPreview(bytes);
  await pressButton(/^Import \d/);
  await screen.findByRole('button', { name: 'Open Passbook' });
  return app;
}

test('warns that the left select-all column donates invoices', async () => {
  await renderApp({ route: '/import' });

  expect(await screen.findByText(/left one donates your invoices, and that can’t be undone/)).toBeOnTheScreen();
});

test('previews the total of a file', async () => {
  await renderPreview(PORTAL_BYTES);

  expect(await screen.findByText('NT$252.64')).toBeOnTheScreen();
});

test('opens the picker once after a double tap', async () => {
  const { files } = await renderApp({ route: '/import' });
  const pickDocument = jest.spyOn(files, 'pickDocument').mockReturnValue(new Promise(() => {}));
  const button = await screen.findByRole('button', { name: 'Choose a file' });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(pickDocument).toHaveBeenCalledTimes(1);
});

test("deletes the picker's copy of the file", async () => {
  const { files } = await renderResult(PORTAL_BYTES);

  expect(files.listUris()).toEqual([]);
});

test('keeps the invoices of a Big5 file for an offline guest after a restart', async () => {
  const { restart } = await renderResult(readFileSync('__tests__/fixtures/email-legacy-big5.csv'));

  await restart('/invoice/10605-06_AB10000002');

  expect(await screen.findByText('會員商品')).toBeOnTheScreen();
});

test('adds nothing when a file is imported twice', async () => {
  const { files } = await renderResult(PORTAL_BYTES);

  await chooseFile(files, PORTAL_BYTES);
  await pressButton('Import 6 invoices');

  expect(await screen.findByText('Nothing new to add')).toBeOnTheScreen();
});

test('names a skipped row and why', async () => {
  await renderResult(buildEmailFile('AB10000002', 'AB123'));

  expect(await screen.findByText('Row 2: The number isn’t 2 letters and 8 digits')).toBeOnTheScreen();
});

test('points out a win in the file', async () => {
  await renderResult(buildEmailFile('AB10000002', WINNING_NUMBER));

  expect(await screen.findByText('1 invoice won a prize.')).toBeOnTheScreen();
});

test('shows no keep-the-paper banner on an imported win', async () => {
  const { restart } = await renderResult(buildEmailFile(WINNING_NUMBER));

  await restart(`/invoice/${DRAW.id}_${WINNING_NUMBER}`);

  await screen.findAllByText(/Sixth prize/);
  expect(screen.queryByText(/Keep this paper invoice/)).not.toBeOnTheScreen();
});

test("says that a guest's imported invoice has not been compared with the cloud lists", async () => {
  const { restart } = await renderResult(buildEmailFile('AB10000002'));

  await restart(`/invoice/${DRAW.id}_AB10000002`);

  expect(await screen.findByText(/could still win a cloud-exclusive one/)).toBeOnTheScreen();
});

test.each([
  ['a file of another kind', Buffer.from('PK\x03\x04 workbook'), /No invoices were found/],
  ['an empty file', Buffer.alloc(0), /No invoices were found/],
  ['an oversized file', Buffer.alloc(21 * 1024 * 1024), /over 20 MB/],
])('explains why %s is refused', async (_kind, bytes, message) => {
  await renderPreview(bytes);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('imports on a second try after a failed write', async () => {
  const { storage } = await renderPreview(PORTAL_BYTES);
  storage.setIsFull(true);
  await pressButton('Import 6 invoices');
  await screen.findByRole('button', { name: 'Import 6 invoices' });
  storage.setIsFull(false);

  await pressButton('Import 6 invoices');

  expect(await screen.findByText('6 invoices added')).toBeOnTheScreen();
});
