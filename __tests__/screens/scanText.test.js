import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSampleReceipt } from '../../dev/demo/sampleReceipts.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { readStoredInvoices, renderScanner, waitForScanCount } from '../support/scanner.js';
import { setUpServer } from '../support/setUpServer.js';

const CLEAR_PHOTO = { barcodes: [], lines: ['113年01-02月', 'UJ-07832112', '2024-01-15', '總計 820'] };
const UNDATED_PHOTO = { barcodes: [], lines: ['中華民國113年1-2月份', 'GM04418272', '合計 120'] };
const UNREADABLE_PHOTO = {
  barcodes: [],
  base64: readFileSync('__tests__/fixtures/invoice-photo-damaged.jpg', 'base64'),
};

async function choosePhotos(selection, options) {
  const app = await renderApp({ route: '/scan', ...options });
  app.photos.setNextSelection(selection);
  // `pressButton` would wait until every photo is read.
  fireEvent.press(await screen.findByRole('button', { name: 'Scan photos' }));
  return app;
}

async function showInTextMode(scene) {
  const app = await renderScanner();
  await pressByRole('tab', 'Text');
  app.camera.showScene(scene);
  return app;
}

describe('live text', () => {
  test('saves one traditional invoice after another', async () => {
    const { camera, store } = await showInTextMode(buildSampleReceipt('traditional'));
    await waitForScanCount(1);

    camera.showSample('traditional');

    await waitForScanCount(2);
    expect(await readStoredInvoices(store)).toMatchObject(Array(2).fill({ source: 'ocr', amount: 224 }));
  });

  test('deletes the photo of each frame', async () => {
    const { photos, textRecognizer } = await showInTextMode(CLEAR_PHOTO);
    const recognizeLines = jest.spyOn(textRecognizer, 'recognizeLines');
    const deletePhoto = jest.spyOn(photos, 'deletePhoto');

    await waitForScanCount(1);

    expect(deletePhoto.mock.calls).toEqual(recognizeLines.mock.calls);
  });

  test('is suggested for a receipt of which only the right code is readable', async () => {
    const { camera } = await renderScanner();
    camera.showSample('damaged');

    await pressButton(/Read the text/);

    expect(await screen.findByText('No win')).toBeOnTheScreen();
  });

  test('asks for letters that were too pale to read', async () => {
    const receipt = buildSampleReceipt('paleLetters');
    await showInTextMode(receipt);

    await fillField('2 letters', receipt.number.slice(0, 2));
    await pressButton('Save and check');

    expect(await screen.findByText('Fifth prize NT$1,000')).toBeOnTheScreen();
  });

  test('offers Manual Entry when recognition fails', async () => {
    const { textRecognizer } = await showInTextMode(CLEAR_PHOTO);
    textRecognizer.setIsFailing(true);

    await pressButton(/Other options/);

    expect(await screen.findByRole('button', { name: 'Manual Entry' })).toBeOnTheScreen();
  });
});

describe('chosen photos', () => {
  test('reads the codes of a photo before its text', async () => {
    const { store } = await choosePhotos([buildSampleReceipt('win')]);

    await waitForScanCount(1);

    expect(await readStoredInvoices(store)).toMatchObject([{ source: 'qr', items: { length: 3 } }]);
  });

  test('reads photos without camera access', async () => {
    await choosePhotos([buildSampleReceipt('win')], { prepare: ({ camera }) => camera.setPermission('denied') });

    expect(await screen.findByText('Fifth prize NT$1,000')).toBeOnTheScreen();
  });

  test('shows the progress through several photos', async () => {
    const stallRecognition = ({ textRecognizer }) => {
      jest.spyOn(textRecognizer, 'recognizeLines').mockReturnValue(new Promise(() => {}));
    };

    await choosePhotos([buildSampleReceipt('win'), CLEAR_PHOTO, UNDATED_PHOTO], { prepare: stallRecognition });

    expect(await screen.findByRole('progressbar', { name: 'Reading photo 2 of 3' })).toBeOnTheScreen();
  });

  test('continues after a photo that cannot be opened', async () => {
    const rejectFirstPhoto = ({ photos }) => {
      jest.spyOn(photos, 'preparePhoto').mockRejectedValueOnce(new Error('Unsupported format'));
    };

    await choosePhotos([UNDATED_PHOTO, CLEAR_PHOTO], { prepare: rejectFirstPhoto });

    await waitForScanCount(1);
    expect(screen.getByText('A photo couldn’t be opened.')).toBeOnTheScreen();
  });

  test('leaves no temporary photo', async () => {
    const { photos } = await choosePhotos([buildSampleReceipt('win'), CLEAR_PHOTO, UNDATED_PHOTO, UNREADABLE_PHOTO]);

    await pressButton('Save and check');
    await screen.findByText('No invoice number found');
    await pressButton('Close');

    await waitFor(() => expect(photos.countTemporaryPhotos()).toBe(0));
  });
});

describe('confirmation', () => {
  test('is prefilled, and nothing is saved yet', async () => {
    const { store } = await choosePhotos([UNDATED_PHOTO]);

    expect(await screen.findByDisplayValue(/04418272/)).toBeOnTheScreen();
    expect(await readStoredInvoices(store)).toEqual([]);
  });

  test('saves the corrected values', async () => {
    const { store } = await choosePhotos([UNDATED_PHOTO]);

    await fillField('2 letters', 'gn');
    await pressButton('Save and check');

    await waitForScanCount(1);
    expect(await readStoredInvoices(store)).toMatchObject([
      { number: 'GN04418272', periodId: '11301-02', date: null, amount: 120, source: 'ocr' },
    ]);
  });

  test('refuses an incomplete number', async () => {
    await choosePhotos([UNDATED_PHOTO]);

    await fillField('2 letters', 'G');
    await pressButton('Save and check');

    expect(await screen.findByRole('alert')).toHaveTextContent(/2 letters/);
  });

  test('asks before discarding typed text', async () => {
    await choosePhotos([UNDATED_PHOTO]);
    await fillField('2 letters', 'GN');

    await pressButton('Close');

    expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
  });

  test.each([
    ['Yes, it’s the same', ['VJ07832112']],
    ['No, save it too', ['UJ07832112', 'VJ07832112']],
  ])('answering "%s" about a probable duplicate stores %j', async (answer, expectedNumbers) => {
    const invoices = [{ number: 'VJ07832112', date: '2024-01-15', source: 'qr' }];
    const { store } = await choosePhotos([CLEAR_PHOTO], { invoices });

    await pressButton(answer);

    await waitForScanCount(1);
    expect((await readStoredInvoices(store)).map(({ number }) => number).sort()).toEqual(expectedNumbers);
  });
});

describe('server recognition', () => {
  const server = setUpServer();

  async function choosePhotoAsMember(photo, options) {
    return choosePhotos([photo], { server, session: await server.registerMember(), ...options });
  }

  test('is not offered to a guest', async () => {
    await choosePhotos([UNREADABLE_PHOTO]);

    await screen.findByText('No invoice number found');

    expect(screen.queryByText('Agree and send photo')).not.toBeOnTheScreen();
  });

  test('sends nothing unless the member agrees', async () => {
    const { api } = await choosePhotoAsMember(UNREADABLE_PHOTO, {
      prepare: (services) => jest.spyOn(services.api, 'request'),
    });
    await screen.findByText('Agree and send photo');

    await pressButton('Close');

    expect(api.request).not.toHaveBeenCalledWith(expect.objectContaining({ url: '/ocr' }));
  });

  test('proposes the number that the server read', async () => {
    await choosePhotoAsMember(UNREADABLE_PHOTO);

    await pressButton('Agree and send photo');

    expect(await screen.findByDisplayValue(/40827316/)).toBeOnTheScreen();
  });

  test('shows why the server refused a photo', async () => {
    await choosePhotoAsMember({ barcodes: [], base64: 'AAAA' });

    await pressButton('Agree and send photo');

    expect(await screen.findByText(/isn’t a JPEG or PNG/)).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await choosePhotoAsMember(UNREADABLE_PHOTO, { isOnline: false });

    expect(await screen.findByRole('button', { name: 'Agree and send photo' })).toBeDisabled();
  });
});
