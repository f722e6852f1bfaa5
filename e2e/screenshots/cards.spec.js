import { SAMPLE_CARDS } from '../../dev/demo/memberCards.js';
import { test } from '../support/fixtures.js';

const LONG_CARD = {
  id: 'long',
  storeName: 'Evergreen Organic Farmers’ Market 長青有機農產直營市集',
  cardNumber: '88001234567890128800123456789012',
  symbology: 'code128',
  color: 'black',
  sortOrder: SAMPLE_CARDS.length,
};

test('Member cards and widgets', async ({ app, page, server }) => {
  await app.open('/cards');
  await app.capture('cards/guest');
  await app.navigate('/widgets');
  await app.capture('widgets/guest');

  const session = await server.registerMember();
  await app.dispatch('startSession', session);
  await app.waitForText('Tap to set up your mobile barcode');
  await app.capture('widgets/empty');
  await app.navigate('/cards');
  await app.capture('cards/empty');

  await app.pressButton('Add a card');
  await app.capture('cards/form-empty');
  await app.fillField('Card number', '2901234567890');
  await page.getByRole('tab', { name: 'EAN-13' }).click();
  await app.pressButton('Save');
  await app.capture('cards/form-invalid');
  await app.fillField('Store', '好鄰超市');
  await app.pressButton('Scan the card');
  await page.getByTestId('camera-preview').waitFor();
  await app.capture('cards/form-scanner');
  await page.evaluate(() => window.piaoji.services.camera.emitBarcode('2901234567896', 'ean13'));
  await app.capture('cards/form-filled');

  await server.sendRequest('PUT', '/mobile-barcode', { token: session.token, body: { code: '/PJ7K2+Q' } });
  await app.open('/cards', { records: { memberCards: [...SAMPLE_CARDS, LONG_CARD] } });
  await app.capture('cards/list');
  await app.navigate('/barcode');
  await page.getByRole('button', { name: 'Widgets' }).scrollIntoViewIfNeeded();
  await app.capture('cards/carousel');
  await app.navigate('/widgets');
  await app.capture('widgets/previews');
  await app.navigate('/cards/bakery');
  await app.capture('cards/qr');
  await app.navigate('/cards/long');
  await app.capture('cards/long');
  await app.navigate('/cards/unknown');
  await app.capture('cards/missing');
  await app.navigate('/cards/cafe');
  await app.capture('cards/linear');
  await app.pressButton('Enlarge');
  await app.capture('cards/enlarged');
  await app.pressButton('Done');
  await app.pressButton('More');
  await app.capture('cards/menu');
});
