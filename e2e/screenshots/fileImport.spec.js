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

test('File import after a failed write, and in progress', async ({ app, page }) => {
  await app.open('/import');
  await chooseFile(page, '__tests__/fixtures/portal-export.csv');
  await page.evaluate(() => {
    window.piaoji.services.storage.setItem = () => Promise.reject(new Error('storage is full'));
  });
  await app.pressButton('Import 6 invoices');
  await app.capture('import/failed');
  await page.evaluate(() => {
    window.piaoji.services.storage.setItem = () => new Promise(() => {});
  });
  await app.pressButton('Import 6 invoices');
  await app.waitForText('Importing');
  await app.capture('import/progress');
});
