import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { XLSX_MIME_TYPE } from '../../domain/media.js';
import { pressButton, pressByRole } from '../support/interactions.js';
import { readWorkbookRows } from '../support/readWorkbook.js';
import { renderRewards } from '../support/renderRewards.js';
import { setUpServer } from '../support/setUpServer.js';
import { buildInvoices, buildItem } from '../support/spendingFixtures.js';

const server = setUpServer();

const invoices = buildInvoices([
  { date: '2025-08-20', items: [buildItem('口罩', 100)] },
  { date: '2025-09-03', items: [buildItem('鮮乳', 60), buildItem('雞蛋', 40)] },
  { date: '2025-09-15', items: [buildItem('拿鐵', 50, 2)] },
  { date: '2025-10-06', items: [buildItem('電影票', 100)] },
]);

function openExportAsOwner() {
  return renderRewards(server, { route: '/export', coins: 200, ownedItemIds: ['export-service'], invoices });
}

async function exportItemNames(sharing) {
  await pressButton('Export and share');
  await waitFor(() => expect(sharing.sharedFiles).toMatchObject([{ mimeType: XLSX_MIME_TYPE }]));
  const rows = await readWorkbookRows(sharing.sharedFiles[0].bytes);
  return rows.map((row) => row.Item);
}

test("a month's export opens in the share sheet with one row per item", async () => {
  const { sharing } = await openExportAsOwner();

  await pressButton(/^Month/);
  await pressByRole('radio', /^Sep 2025/);

  expect(await exportItemNames(sharing)).toEqual(['鮮乳', '雞蛋', '拿鐵']);
});

test('a range exports each of its months, oldest first', async () => {
  const { sharing } = await openExportAsOwner();

  await pressByRole('tab', 'Range');
  await pressButton(/^From/);
  await pressByRole('radio', /^Sep 2025/);

  expect(await exportItemNames(sharing)).toEqual(['鮮乳', '雞蛋', '拿鐵', '電影票']);
});

test('the preview shows the first rows of the chosen months', async () => {
  await openExportAsOwner();

  await pressByRole('tab', 'Range');

  expect(await screen.findByText('口罩', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a month without invoices cannot be exported, and says so', async () => {
  await openExportAsOwner();

  await pressButton(/^Month/);
  await pressByRole('radio', /^Nov 2025/);

  expect(await screen.findByText(/nothing to export here/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export and share' })).toBeDisabled();
});

test('the file is uploaded to /media', async () => {
  const { api, sharing } = await openExportAsOwner();
  const acceptedUrls = [];
  api.interceptors.response.use((response) => {
    acceptedUrls.push(response.config.url);
    return response;
  });

  await exportItemNames(sharing);

  await waitFor(() => expect(acceptedUrls).toContain('/media'));
});

test('offline after a restart, the local file is shared', async () => {
  const { network, sharing, restart } = await openExportAsOwner();
  await screen.findByText('Export and share');
  await network.setIsOnline(false);

  await restart();

  expect(await exportItemNames(sharing)).toEqual(['電影票']);
});

test('progress is shown until the file is written', async () => {
  const { files } = await openExportAsOwner();
  files.writeCacheFile = () => new Promise(() => {});

  fireEvent.press(await screen.findByRole('button', { name: 'Export and share' }));

  expect(await screen.findByText('Creating the spreadsheet…')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Export progress' })).toHaveAccessibilityValue({ now: 60 });
});

test('a member without the service is led to the shop', async () => {
  await renderRewards(server, { route: '/export', invoices });

  expect(await screen.findByRole('button', { name: 'Get it in the shop' })).toBeOnTheScreen();
  expect(screen.queryByText('Export and share')).toBeNull();
});
