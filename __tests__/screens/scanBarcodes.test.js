import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildCode39, buildLeftQr } from '../../dev/demo/invoiceCodes.js';
import { buildMatchingDigits, buildSampleDraw, buildSampleDraws } from '../../dev/demo/sampleDraws.js';
import { buildSampleReceipt } from '../../dev/demo/sampleReceipts.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { openAccount } from '../../store/account/thunks.js';
import { storeDraws } from '../../store/draws/thunks.js';
import { pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { buildInvoice } from '../support/sampleInvoices.js';
import { emitBarcodeAgain, readStoredInvoices, renderScanner, waitForScanCount } from '../support/scanner.js';

const OLD_DRAW = buildSampleDraw('11301-02');
const OLD_WIN = { number: `AB${buildMatchingDigits(OLD_DRAW, 3)}`, date: '2024-01-15' };

function buildSampleCodes(kind) {
  const [code39, left, right] = buildSampleReceipt(kind).barcodes.map(({ text }) => text);
  return { code39, left, right };
}

describe('results', () => {
  test.each([
    ['win', 'Fifth prize NT$1,000', 'win'],
    ['noWin', 'No win', 'scan'],
    ['undrawn', 'Not yet drawn', 'scan'],
  ])('a %s receipt shows "%s" with the %s sound and haptic effect', async (kind, title, feedbackName) => {
    const { camera, sound, haptics } = await renderScanner();

    camera.emitBarcode(buildSampleCodes(kind).left);

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect([sound.playedSounds, haptics.playedEffects]).toEqual([[feedbackName], [feedbackName]]);
  });

  test.each([
    ['Not checked', [], OLD_WIN],
    ['Prize expired', [OLD_DRAW], OLD_WIN],
    ['Matches, but can’t be claimed', [OLD_DRAW], { ...OLD_WIN, amount: 0 }],
  ])('shows "%s" and adds no prize to the tally', async (title, draws, fields) => {
    const { camera } = await renderScanner({ draws });

    camera.emitBarcode(buildLeftQr(fields));

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.queryByText(/NT\$/)).not.toBeOnTheScreen();
  });

  test('the tally counts a rescanned win once', async () => {
    const { camera } = await renderScanner();
    const { left } = buildSampleCodes('win');

    camera.emitBarcode(left);
    camera.emitBarcode(buildLeftQr());
    emitBarcodeAgain(camera, left);

    await screen.findByText(/Already saved/);
    expect(screen.getByRole('button', { name: /^2 scanned/ })).toHaveTextContent(/NT\$1,000$/);
  });

  test('a muted scan plays no sound', async () => {
    const { camera, sound } = await renderScanner({ settings: { isSoundEnabled: false } });

    camera.emitBarcode(buildLeftQr());

    await waitForScanCount(1);
    expect(sound.playedSounds).toEqual([]);
  });

  test('a deleted invoice leaves the tally', async () => {
    const { camera } = await renderScanner();
    camera.emitBarcode(buildLeftQr());
    await pressButton(/Not yet drawn/);

    await pressButton('Delete invoice');

    expect(await screen.findByText('0 scanned')).toBeOnTheScreen();
  });

  test('a chip shows its prize when the numbers arrive after the scan', async () => {
    const { camera, store } = await renderScanner({ draws: [] });
    camera.emitBarcode(buildSampleCodes('win').left);
    await screen.findByText('Not checked');

    await store.dispatch(storeDraws(buildSampleDraws(getTaipeiDate(Date.now()))));

    expect(await screen.findByText('Fifth prize NT$1,000')).toBeOnTheScreen();
  });

  test('the Passbook opens at the month of the last scan, which a Code 39 does not give', async () => {
    const { camera } = await renderScanner({ invoices: [buildInvoice()] });
    camera.emitBarcode(buildCode39({ date: '2024-02-15' }), 'code39');
    await waitForScanCount(1);
    camera.emitBarcode(buildLeftQr({ date: '2024-02-15' }));

    await pressByRole('tab', 'Passbook');

    expect(await screen.findByText('Feb 2024')).toBeOnTheScreen();
  });

  test('another account starts with no results', async () => {
    const { camera, store } = await renderScanner();
    camera.emitBarcode(buildLeftQr());
    await waitForScanCount(1);

    await store.dispatch(openAccount('another-account'));

    expect(await screen.findByText('0 scanned')).toBeOnTheScreen();
  });

  test('a chip opens its invoice', async () => {
    const { camera } = await renderScanner();
    camera.emitBarcode(buildLeftQr({ items: [{ name: '冬瓜茶', qty: 4, unitPrice: 25 }] }));

    await pressButton(/Not yet drawn/);

    expect(await screen.findByText('冬瓜茶')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('the three codes of a receipt beep once and store all its items', async () => {
    const { camera, sound, store } = await renderScanner();
    const { code39, left, right } = buildSampleCodes('noWin');

    [right, code39, left, left].forEach((text) => camera.emitBarcode(text));

    await waitFor(async () => expect(await readStoredInvoices(store)).toMatchObject([{ items: { length: 3 } }]));
    expect(sound.playedSounds).toEqual(['scan']);
  });

  test('scanning a typed invoice fills its gaps and keeps its note', async () => {
    const typedInvoice = { number: 'AB12345678', date: '2024-01-15', source: 'manual', note: 'Lunch' };
    const { camera, store } = await renderScanner({ invoices: [typedInvoice] });

    camera.emitBarcode(buildLeftQr({ ...typedInvoice, amount: 245 }));

    await screen.findByText('Already saved');
    expect(await readStoredInvoices(store)).toMatchObject([{ amount: 245, note: 'Lunch' }]);
  });

  test('a failed save is shown instead of a beep', async () => {
    const { camera, sound, storage } = await renderScanner();
    storage.setIsFull(true);

    camera.emitBarcode(buildLeftQr());

    expect(await screen.findByText(/AB-12345678 wasn’t saved/)).toBeOnTheScreen();
    expect(sound.playedSounds).toEqual([]);
  });

  test('one retry saves every invoice whose save failed', async () => {
    const { camera, storage } = await renderScanner();
    storage.setIsFull(true);
    camera.emitBarcode(buildLeftQr());
    camera.emitBarcode(buildCode39({ number: 'CD87654322' }), 'code39');
    await screen.findByText(/^2 invoices/);
    storage.setIsFull(false);

    await pressButton('Try again');

    await waitForScanCount(2);
    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });
});

describe('other codes', () => {
  test.each([
    [/isn’t an invoice/, 'https://example.com'],
    [/isn’t an invoice/, 'smsto:0912345678:hello'],
    [/date is impossible/, buildLeftQr({ date: '2026-02-30' })],
  ])('shows the hint %s for %s, and neither saves nor opens it', async (hint, text) => {
    const { camera, linking, store } = await renderScanner();

    camera.emitBarcode(text);

    expect(await screen.findByText(hint)).toBeOnTheScreen();
    expect([linking.openedUrls, await readStoredInvoices(store)]).toEqual([[], []]);
  });

  test('a check-in code held in view opens the message composer once', async () => {
    const { camera, linking } = await renderScanner();

    camera.emitBarcode('SMSTO:1922:1111 2222');
    camera.emitBarcode('SMSTO:1922:1111 2222');

    const expectedUrl = Platform.select({ ios: 'sms:1922&body=1111%202222', android: 'sms:1922?body=1111%202222' });
    expect(linking.openedUrls).toEqual([expectedUrl]);
  });

  test('says so when the device has no message composer', async () => {
    const { camera, linking } = await renderScanner();
    jest.spyOn(linking, 'openUrl').mockRejectedValue(new Error('No handler'));

    camera.emitBarcode('SMSTO:1922:1111 2222');

    expect(await screen.findByText(/can’t open a text message/)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('the flashlight button turns the torch on', async () => {
    await renderScanner();

    await pressByRole('switch', 'Flashlight');

    expect(screen.getByTestId('camera-torch')).toBeOnTheScreen();
  });

  test('stops when another tab opens', async () => {
    const { camera } = await renderScanner();

    await pressByRole('tab', 'Me');

    await waitFor(() => expect(camera.getState().isPreviewOpen).toBe(false));
  });

  test('stops while the app is in the background', async () => {
    const { appState, camera } = await renderScanner();

    appState.setIsActive(false);

    await waitFor(() => expect(camera.getState().isPreviewOpen).toBe(false));
  });

  test.each([
    ['granted', '0 scanned'],
    ['denied', 'Camera access is off'],
  ])('asks for the permission on request, and when it is %s shows "%s"', async (answer, expectedText) => {
    await renderApp({ route: '/scan', prepare: ({ camera }) => camera.setPermission('undetermined', answer) });

    await pressButton('Turn on camera');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('starts when the user returns from Settings with the permission', async () => {
    const app = await renderApp({ route: '/scan', prepare: ({ camera }) => camera.setPermission('denied') });
    await screen.findByText('Camera access is off');

    app.camera.setPermission('granted');
    app.appState.setIsActive(true);

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('starts again after a failure', async () => {
    const app = await renderApp({ route: '/scan', prepare: ({ camera }) => camera.setIsFailing(true) });
    await screen.findByText('The camera didn’t start');
    app.camera.setIsFailing(false);

    await pressButton('Try again');

    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('the keypad button opens Check only', async () => {
    await renderScanner();

    await pressButton('Check by last 3 digits');

    expect(await screen.findByRole('tab', { name: 'Check only' })).toBeSelected();
  });
});
