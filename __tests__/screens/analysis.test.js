import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import mapShapes from '../../assets/mapShapes.generated.json';
import { pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { buildInvoices, buildItem, OFFLINE_SESSION } from '../support/spendingFixtures.js';

const DAAN = '63000030';
const BANQIAO = '65000010';
const CAFE = { sellerId: '12345675', storeName: '晨光咖啡', category: 'drinks', districtCode: DAAN };
const SUPERMARKET = { storeName: '好鄰超市', category: 'supermarket', districtCode: BANQIAO };

const invoices = buildInvoices([
  { ...CAFE, date: '2025-10-06', amount: 100, items: [buildItem('鮮乳', 100)] },
  { ...SUPERMARKET, date: '2025-10-11', amount: 300, items: [buildItem('鮮乳', 90)] },
  { storeName: '小島購物網', category: 'onlineShopping', date: '2025-09-02', amount: 500 },
]);

function openScreen(route, options) {
  return renderApp({ route, session: OFFLINE_SESSION, isOnline: false, invoices, ...options });
}

async function findListedStores() {
  const rows = await screen.findAllByRole('button', { name: /No win|Not checked/ });
  return rows.map((row) => within(row).getAllByText(/./)[0].props.children);
}

async function tapAt(element, locationX, locationY) {
  await fireEventAsync(element, 'pressIn', { nativeEvent: { locationX, locationY } });
  await fireEventAsync.press(element);
}

async function tapDistrict(districtCode) {
  const map = await screen.findByRole('img', { name: /^Nationwide/ });
  const scale = 0.5;
  await fireEventAsync(map, 'layout', { nativeEvent: { layout: { width: mapShapes.nation.width * scale } } });
  const { x, y } = mapShapes.nation.districts.find(({ code }) => code === districtCode);
  await tapAt(map, x * scale, y * scale);
}

describe('Analysis', () => {
  test('opens on the newest month, with its total and its change', async () => {
    await openScreen('/analysis');

    expect(await screen.findByText('NT$400')).toBeOnTheScreen();
    expect(await screen.findByText('20% less than Sep')).toBeOnTheScreen();
  });

  test('shows the month that is chosen in the sheet', async () => {
    await openScreen('/analysis');

    await pressButton('Oct 2025');
    await pressByRole('radio', /^Sep 2025/);

    expect(await screen.findByText('小島購物網')).toBeOnTheScreen();
  });

  test("shows a year's total", async () => {
    await openScreen('/analysis');

    await pressButton('Full year');

    expect(await screen.findByText('NT$900')).toBeOnTheScreen();
  });

  test.each([
    ['a month', 'Sep 2025: NT$500', '小島購物網'],
    ['a category', /^Supermarket/, '好鄰超市'],
    ['a weekday', 'Mondays: NT$100', '晨光咖啡'],
    ['a store', /^晨光咖啡/, '晨光咖啡'],
  ])('lists the invoices of %s', async (_description, buttonName, expectedStore) => {
    await openScreen('/analysis');

    await pressButton(buttonName);

    expect(await findListedStores()).toEqual([expectedStore]);
  });

  test.each([
    ['top right', 100, '好鄰超市'],
    ['top left', 20, '晨光咖啡'],
  ])('lists the invoices of the slice at the %s', async (_description, locationX, expectedStore) => {
    await openScreen('/analysis');

    await tapAt(await screen.findByTestId('donut-chart', { includeHiddenElements: true }), locationX, 20);

    expect(await findListedStores()).toEqual([expectedStore]);
  });

  test.each(['A&B, 100% (台北)/#1?', '50%20 off+'])('lists the invoices of a store named %s', async (storeName) => {
    await openScreen('/analysis', { invoices: buildInvoices([{ storeName }]) });

    await fireEventAsync.press(await screen.findByText(storeName));

    expect(await findListedStores()).toEqual([storeName]);
  });

  test.each(['Aug 2025: NT$0', 'Tuesdays: NT$0'])('disables the bar "%s", which has no invoices', async (name) => {
    await openScreen('/analysis');

    expect(await screen.findByRole('button', { name })).toBeDisabled();
  });

  test("uses the member's own category for a store", async () => {
    const records = { sellerPreferences: [{ id: CAFE.sellerId, storeName: null, category: 'pets' }] };

    await openScreen('/analysis', { records });

    expect(await screen.findByRole('button', { name: /^Pets/ })).toHaveTextContent(/25%/);
  });

  test('marks the store where an item is cheapest', async () => {
    await openScreen('/analysis');

    await pressButton(/鮮乳/);

    expect(await screen.findByLabelText(/^好鄰超市.*NT\$90.*Cheapest/)).toBeOnTheScreen();
  });

  test('describes the price chart to screen readers', async () => {
    await openScreen('/analysis');

    await pressButton(/鮮乳/);

    expect(await screen.findByRole('img', { name: /lowest NT\$90, highest NT\$100/ })).toBeOnTheScreen();
  });

  test('loads a month again after a failed read', async () => {
    const { storage } = await openScreen('/analysis');
    await screen.findByText('Top stores');
    storage.setIsReadFailing(true);
    await pressButton('Previous month');
    await screen.findByText('This didn’t load');
    storage.setIsReadFailing(false);

    await pressButton('Try again');

    expect(await screen.findByText('小島購物網')).toBeOnTheScreen();
  });

  test('offers scanning when there are no invoices', async () => {
    await openScreen('/analysis', { invoices: [] });

    expect(await screen.findByText('Nothing to analyse yet')).toBeOnTheScreen();
  });
});

describe('Footprint Map', () => {
  test('counts townships out of 319 and city districts out of 49', async () => {
    await openScreen('/footprint');

    expect(await screen.findByText('1/319')).toBeOnTheScreen();
    expect(screen.getByText('1/49')).toBeOnTheScreen();
  });

  test("counts a city's own districts", async () => {
    await openScreen('/footprint');

    await pressButton(/^Taipei City: /);

    expect(await screen.findByRole('img', { name: 'Taipei City: 1 of 12 districts visited' })).toBeOnTheScreen();
  });

  test('shows the name and spending of a tapped district', async () => {
    await openScreen('/footprint');

    await tapDistrict(BANQIAO);

    expect(await screen.findByRole('button', { name: /^Banqiao District/ })).toHaveTextContent(/NT\$300/);
  });

  test("lists a district's invoices", async () => {
    await openScreen('/footprint');
    await pressButton(/^New Taipei City: /);

    await pressButton(/^Banqiao District/);

    expect(await findListedStores()).toEqual(['好鄰超市']);
  });

  test('shows the number of invoices that stay off the map', async () => {
    await openScreen('/footprint');

    expect(await screen.findByText('Online sellers and utilities')).toBeOnTheScreen();
    expect(screen.getByText('1 invoice')).toBeOnTheScreen();
  });

  test('shares the map as an image', async () => {
    const { sharing } = await openScreen('/footprint');

    await pressButton('Share as an image');

    await waitFor(() => expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]));
  });
});

test.each([
  ['/analysis', 'Know your spending'],
  ['/footprint', 'Collect all 319 townships'],
  ['/export', 'Your invoices in a spreadsheet'],
])('%s tells a guest what it gives', async (route, expectedTitle) => {
  await renderApp({ route, invoices });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
