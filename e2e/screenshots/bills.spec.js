import { buildBillBarcodes } from '../../dev/demo/bills.js';
import { addDays, getTaipeiDate } from '../../domain/dates.js';
import { captureLoadStates } from '../support/captureLoadStates.js';
import { test } from '../support/fixtures.js';

const DUE_DATE = addDays(getTaipeiDate(Date.now()), 10);
const BARCODES = buildBillBarcodes({ dueDate: DUE_DATE, reference: '1557352207269145', amount: 9_999_999 });

async function scanBarcode(page, barcodeText) {
  await page.getByTestId('camera-preview').waitFor();
  await page.evaluate((text) => window.piaoji.services.camera.emitBarcode(text, 'code39'), barcodeText);
}

test('Bill pay for a new member', async ({ app, page, server }) => {
  await app.open('/bills');
  await app.capture('bills/guest');

  const session = await server.registerMember();
  await captureLoadStates({ app, page, url: `${server.url}/bills`, scenePrefix: 'bills/' }, () =>
    app.dispatch('startSession', session),
  );
  await app.waitForText('No payments yet');
  await app.capture('bills/empty');

  await app.pressButton('Toll tag');
  await app.waitForText('Add a bank account');
  await app.capture('bills/form-no-account');
  await app.navigate('/bills/accounts');
  await app.waitForText('No bank account yet');
  await app.capture('bills/accounts-empty');
  await app.pressButton('Add a bank account');
  await app.fillField('Bank code', '812');
  await app.capture('bills/add-account');
});

test('Bill pay with a history', async ({ app, page, server }) => {
  const session = await server.createDemoMember();
  const controlGateway = (action, body) =>
    server.sendRequest('POST', `/dev/bill-gateway/${action}`, { token: session.token, body });
  await app.open('/bills', { session });
  await app.waitForText('NT$599');
  await app.capture('bills/history');

  await app.pressButton('Water');
  await scanBarcode(page, BARCODES[1]);
  await app.capture('bills/scanning');
  await scanBarcode(page, BARCODES[0]);
  await scanBarcode(page, BARCODES[2]);
  await app.capture('bills/scanned');
  await app.pressButton('Review payment');
  await app.capture('bills/review');
  await page.route(`${server.url}/bills`, (route) => route.abort(), { times: 1 });
  await app.pressButton('Pay NT$9,999,999');
  await app.waitForText('may have gone through');
  await app.capture('bills/unconfirmed');

  await controlGateway('scenario', { scenario: 'pending' });
  await app.pressButton('Try again');
  await app.waitForText('Payment pending');
  await app.capture('bills/pending');
  await controlGateway('settle', { status: 'failed' });
  await app.waitForText('Payment failed');
  await app.capture('bills/failed');
  await controlGateway('scenario', { scenario: 'paid' });
  await app.pressButton('Try again');
  await app.pressButton('Review payment');
  await app.pressButton('Pay NT$9,999,999');
  await app.waitForText('Payment complete');
  await app.capture('bills/paid');
  await app.pressButton('Link its invoice');
  await app.capture('bills/link-invoice');

  await app.pressButton('Back');
  await app.pressButton('Done');
  await app.setIsOnline(false);
  await app.capture('bills/offline');
  await app.setIsOnline(true);

  await app.pressButton('Accounts');
  await app.waitForText('6789');
  await app.capture('bills/accounts');
  await app.pressButton(/^Remove .*6789/);
  await app.capture('bills/remove-account');
  await app.pressButton('Cancel');
  await app.navigate('/bills/pay?billType=parking');
  await page.getByRole('tab', { name: 'Enter details' }).click();
  await app.capture('bills/form');
  await app.pressButton('Review payment');
  await app.capture('bills/form-invalid');
});

test.describe('without a gateway', () => {
  test.use({ serverEnvironment: { BILL_GATEWAY_URL: '', BILL_GATEWAY_KEY: '' } });

  test('Bill pay is unavailable', async ({ app, server }) => {
    await app.open('/bills', { session: await server.registerMember() });
    await app.waitForText('Bill pay is unavailable');
    await app.capture('bills/unavailable');
  });
});
