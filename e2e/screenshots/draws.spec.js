import { readFileSync } from 'node:fs';
import { buildMatchingDigits, buildSampleDraw } from '../../dev/demo/sampleDraws.js';
import { chooseFile } from '../support/chooseFile.js';
import { test } from '../support/fixtures.js';

const FIXTURE_DRAW = buildSampleDraw('11509-10');

function buildCsvFile(text) {
  return { name: '4711_20261101093000.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

test('File import', async ({ app, page }) => {
  const text = readFileSync('__tests__/fixtures/portal-export.csv', 'utf8')
    .replace('10000011', buildMatchingDigits(FIXTURE_DRAW, 3))
    .replace('20261007', '10/07/2026');
  await app.open('/import', { draws: [FIXTURE_DRAW] });
  await app.capture('import/instructions');
  await chooseFile(page, buildCsvFile('name,price'));
  await app.waitForText('No invoices were found');
  await app.capture('import/error');
  await chooseFile(page, buildCsvFile(text));
  await app.waitForText('Not imported yet');
  await app.capture('import/preview');
  await app.pressButton('Import 5 invoices');
  await app.waitForText('won a prize');
  await app.capture('import/result');
});

test('File import in progress', async ({ app, page }) => {
  await app.open('/import');
  await chooseFile(page, '__tests__/fixtures/portal-export.csv');
  await page.evaluate(() => {
    window.piaoji.services.storage.setItem = () => new Promise(() => {});
  });
  await app.pressButton('Import 6 invoices');
  await app.waitForText('Importing');
  await app.capture('import/progress');
});

test('Love Codes', async ({ app, page, server }) => {
  await app.open('/love-codes');
  await app.capture('love-codes/guest');
  await app.open('/me', { session: await server.registerMember() });
  await app.setIsOnline(false);
  await app.navigate('/love-codes');
  await app.waitForText('Try again');
  await app.capture('love-codes/offline');
  await app.setIsOnline(true);
  await app.waitForText('Organizations');
  await app.capture('love-codes/list');
  await page.getByRole('searchbox', { name: 'Search by code or name' }).fill('4242');
  await app.capture('love-codes/unlisted');
  await app.pressButton('Clear search');
  await page.getByRole('radio', { name: /山徑/ }).click();
  await app.capture('love-codes/default');
});

test('Prize Account', async ({ app, page, server }) => {
  await app.open('/prize-account');
  await app.capture('prize-account/guest');
  await app.open('/prize-account', { session: await server.registerMember() });
  await app.pressButton('Save and continue');
  await app.capture('prize-account/invalid');
  await app.pressButton('Choose a bank');
  await app.capture('prize-account/banks');
  await page.getByRole('radio', { name: /Chunghwa Post/ }).click();
  await app.fillField('Account number', '00212345676789');
  await app.capture('prize-account/form');
  await app.pressButton('Save and continue');
  await app.waitForText('Done');
  await app.capture('prize-account/ministry');
  await app.pressButton('Done');
  await app.capture('prize-account/pending');
  await app.pressButton('No, it was rejected');
  await app.waitForText('Reported by you');
  await app.setIsOnline(false);
  await app.capture('prize-account/rejected-offline');
});

test("The demo member's prize account and cloud win", async ({ app, server }) => {
  await app.open('/prize-account', { session: await server.createDemoMember() });
  await app.waitForText('Confirmed by you');
  await app.capture('prize-account/active');
  await app.navigate('/wins');
  await app.waitForText('NT$500');
  await app.capture('prize-account/cloud-win');
});
