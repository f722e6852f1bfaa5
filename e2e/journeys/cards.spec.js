import { SAMPLE_CARDS } from '../../dev/demo/memberCards.js';
import { decodeScreenshot } from '../support/decodeScreenshot.js';
import { expect, test } from '../support/fixtures.js';

const FORMATS = { code128: 'Code128', code39: 'Code39', ean13: 'EAN13', qr: 'QRCode' };
const LONGEST_CARDS = [
  { id: 'code128', symbology: 'code128', cardNumber: 'aB-7'.repeat(8) },
  { id: 'code39', symbology: 'code39', cardNumber: 'AB-7'.repeat(6) },
].map((card, sortOrder) => ({ ...card, storeName: 'Corner Mart', sortOrder }));

test.use({ viewport: { width: 320, height: 680 }, colorScheme: 'dark' });

/** Asserts that ZXing, which shares no code with the encoder, reads `card` from a screenshot. */
function expectScannable(page, { symbology, cardNumber }) {
  return expect.poll(() => decodeScreenshot(page, [FORMATS[symbology]])).toEqual([cardNumber]);
}

test('a decoder reads all four barcode types from a small dark screen', async ({ app, page, server }) => {
  await app.open('/cards', { session: await server.registerMember(), records: { memberCards: SAMPLE_CARDS } });

  for (const card of SAMPLE_CARDS) {
    await app.pressButton(new RegExp(card.storeName));
    await expectScannable(page, card);
    await app.pressButton('Back');
  }
});

test('a decoder reads all four barcode types at the size of a widget', async ({ app, page, server }) => {
  await app.open('/widgets', { session: await server.registerMember(), records: { memberCards: SAMPLE_CARDS } });

  for (const card of SAMPLE_CARDS) {
    await app.pressButton('Choose the widget’s card');
    await page.getByRole('radio', { name: card.storeName }).click();
    await expectScannable(page, card);
  }
});

test('a decoder reads the longest numbers when they are enlarged', async ({ app, page, server }) => {
  await app.open('/cards', { session: await server.registerMember(), records: { memberCards: LONGEST_CARDS } });

  for (const card of LONGEST_CARDS) {
    await app.navigate(`/cards/${card.id}`);
    await app.pressButton('Enlarge');
    await expectScannable(page, card);
    await app.pressButton('Done');
    await app.pressButton('Back');
  }
});
