import { screen } from '@testing-library/react-native';
import { getFormatters } from '../../locales/formatters.js';
import { pressButton } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';

const EMPTY_PASSBOOK_TEXT = 'No invoices yet – scan one';

afterEach(() => jest.restoreAllMocks());

test('has the five tabs', async () => {
  await renderApp();

  for (const name of ['Passbook', 'Scan', 'Barcode', 'Rewards', 'Me']) {
    expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
  }
});

test('leads from an unknown link to the Passbook', async () => {
  await renderApp({ route: '/unknown' });

  await pressButton('Go to Passbook');

  expect(await screen.findByText(EMPTY_PASSBOOK_TEXT)).toBeOnTheScreen();
});

test('starts on a retry after the storage could not be read', async () => {
  const { storage } = await renderApp({ prepare: (services) => services.storage.setIsReadFailing(true) });
  await screen.findByText('Something went wrong');
  storage.setIsReadFailing(false);

  await pressButton('Try again');

  expect(await screen.findByText(EMPTY_PASSBOOK_TEXT)).toBeOnTheScreen();
});

test('recovers on a retry after a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const formatLongMonthDay = jest.spyOn(getFormatters('en'), 'formatLongMonthDay').mockImplementation(() => {
    throw new Error('injected render error');
  });
  await renderApp();
  await screen.findByText('Something went wrong');
  formatLongMonthDay.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText(EMPTY_PASSBOOK_TEXT)).toBeOnTheScreen();
});
