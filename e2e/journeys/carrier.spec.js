import {
  buildPlatformInvoice,
  EASY_CARD,
  PHONE_ACCOUNT,
  registerCarrierSession,
} from '../../__tests__/support/carrierFixtures.js';
import { FAKE_VERIFY_CODE } from '../../dev/demo/verifyCode.js';
import { decodeScreenshot } from '../support/decodeScreenshot.js';
import { expect, test } from '../support/fixtures.js';

const MOBILE_BARCODE = '/AB+1-.Z';
const LOVE_CODE = '0051';
// Stores read standard Code 39. The extended variant would turn "/A" into "!".
const FORMATS = ['Code39Std'];

for (const width of [320, 390]) {
  for (const colorScheme of ['light', 'dark']) {
    test(`ZXing reads the mobile barcode and the love code at ${width} pt, ${colorScheme}`, async ({
      app,
      page,
      server,
    }) => {
      await page.setViewportSize({ width, height: 680 });
      await app.open('/barcode', {
        session: await registerCarrierSession(server, { code: MOBILE_BARCODE }),
        records: { preferences: [{ id: 'defaultLoveCode', value: { code: LOVE_CODE, orgName: '測試基金會' } }] },
        settings: { colorScheme },
      });
      await expect.poll(() => decodeScreenshot(page, FORMATS)).toEqual([MOBILE_BARCODE]);

      await page.getByRole('tab', { name: 'Love code' }).click();

      await expect.poll(() => decodeScreenshot(page, FORMATS)).toEqual([LOVE_CODE]);
    });
  }
}

test("a new member links a card on the Ministry's page and receives its invoice", async ({ app, page, server }) => {
  const session = await server.registerMember();
  await app.open('/barcode', { session });
  await app.fillField('Mobile barcode', MOBILE_BARCODE);
  await page.getByLabel('Verification code (optional)').fill(FAKE_VERIFY_CODE);
  await app.pressButton('Save');
  await app.waitForText('Show at checkout');
  await server.sendRequest('POST', '/dev/platform-account', {
    ...session,
    body: { invoices: [buildPlatformInvoice()] },
  });

  await app.pressButton('Carriers');
  await app.pressButton('Link carrier');
  await app.pressButton(/^Transit card/);
  await app.fillField('Card number', '9876543210');
  await app.fillField('Name', 'Commute');
  await app.pressButton('Continue');
  const ministryPage = page.frameLocator('iframe');
  await ministryPage.getByLabel('Number').fill('9876543210');
  await ministryPage.getByLabel('Name').fill('悠遊卡');
  await ministryPage.getByRole('button').click();
  await ministryPage.getByText('Link complete').waitFor();
  await app.pressButton('Done');
  await expect(page.getByRole('button', { name: /Commute.*Linked/ })).toBeVisible();

  await server.runJobs();
  await app.navigate('/');
  await expect(page.getByText('晨光咖啡').last()).toBeVisible();
});

test('a carrier that is dragged up stays first after a restart', async ({ app, page, server }) => {
  await app.open('/carriers', {
    session: await registerCarrierSession(server, { carriers: [EASY_CARD, PHONE_ACCOUNT] }),
  });
  const handle = page.getByTestId('drag-handle').nth(1);
  await handle.hover();
  const { x, y, height } = await handle.boundingBox();
  const savedOrder = page.waitForResponse('**/carriers/order');

  await page.mouse.down();
  await page.mouse.move(x, y - height * 0.6, { steps: 40 });
  await page.mouse.up();
  await savedOrder;
  await app.launch('/carriers');

  await expect(page.getByText(/^(EasyCard|Phone)$/)).toHaveText(['Phone', 'EasyCard']);
});
