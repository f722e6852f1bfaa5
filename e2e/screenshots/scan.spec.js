import { buildLeftQr } from '../../dev/demo/invoiceCodes.js';
import { buildSampleDraws } from '../../dev/demo/sampleDraws.js';
import { getTaipeiDate } from '../../domain/dates.js';
import { getPeriodMonthKeys } from '../../domain/periods.js';
import { choosePhoto } from '../support/choosePhoto.js';
import { test } from '../support/fixtures.js';

test('QR mode', async ({ app, page }) => {
  await app.open('/scan');
  await app.waitForText('0 scanned');
  await app.capture('scan/ready');
  for (const [action, expectedText, sceneName] of [
    ['Foreign code', 'isn’t an invoice', 'foreign-code'],
    ['Undrawn', 'Not yet drawn', 'undrawn'],
    ['Duplicate', 'Already saved', 'duplicate'],
    ['No win', 'No win', 'no-win'],
    ['Win', 'Fifth prize', 'win'],
    ['Damaged QR', 'Read the text', 'text-suggestion'],
  ]) {
    await app.runPanelAction(action);
    await app.waitForText(expectedText);
    await app.capture(`scan/${sceneName}`);
  }

  const [{ id, special }] = buildSampleDraws(getTaipeiDate(Date.now()));
  const specialCode = buildLeftQr({ number: `AB${special}`, date: `${getPeriodMonthKeys(id)[0]}-15` });
  await page.evaluate((text) => window.piaoji.services.camera.emitBarcode(text), specialCode);
  await app.waitForText('Special prize');
  await app.capture('scan/special-prize');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Quota exceeded');
    };
  });
  await app.runPanelAction('No win');
  await app.waitForText('wasn’t saved');
  await app.capture('scan/save-failed');
});

test('camera states', async ({ app }) => {
  await app.open('/scan');
  await app.runPanelAction('Deny camera');
  await app.waitForText('Camera access is off');
  await app.capture('scan/camera-denied');
  await app.runPanelAction('Reset permission');
  await app.waitForText('Scan with your camera');
  await app.capture('scan/camera-not-asked');
  await app.pressButton('Turn on camera');
  await app.runPanelAction('Camera failure');
  await app.waitForText('The camera didn’t start');
  await app.capture('scan/camera-failed');
});

test('text mode', async ({ app, page }) => {
  await app.open('/scan');
  await page.getByRole('tab', { name: 'Text' }).click();
  await app.runPanelAction('Traditional');
  await app.waitForText('No win');
  await app.capture('scan/text');

  await app.runPanelAction('Pale letters');
  const digits = await page.getByRole('textbox', { name: '8 digits' }).inputValue();
  await app.capture('scan/confirmation');
  await app.fillField('2 letters', 'VJ');
  await app.pressButton('Save and check');

  await app.runPanelAction('Unreadable');
  await app.waitForText('Other options');
  await app.capture('scan/text-unreadable');

  await app.runPanelAction('Pale letters');
  await app.fillField('2 letters', `UJ${digits}`);
  await app.pressButton('Save and check');
  await app.waitForText('Is this the same invoice?');
  await app.capture('scan/probable-duplicate');
});

test('photos', async ({ app, page, server }) => {
  await app.open('/scan', { session: await server.registerMember() });
  await choosePhoto(page, '__tests__/fixtures/invoice-photo-damaged.jpg');
  await app.waitForText('No invoice number found');
  await app.capture('scan/server-consent');
  await app.pressButton('Agree and send photo');
  await app.waitForText('Is this right?');
  await app.capture('scan/photo-confirmation');
  await app.pressButton('Save and check');

  await page.evaluate(() => {
    const { photos, textRecognizer } = window.piaoji.services;
    photos.setNextSelection([{ barcodes: [], lines: [] }, { barcodes: [] }, { barcodes: [] }]);
    textRecognizer.recognizeLines = async ({ lines }) => lines ?? new Promise(() => {});
  });
  await app.pressButton('Scan photos');
  await app.waitForText('Reading photo 2 of 3');
  await app.capture('scan/photo-progress');
});
