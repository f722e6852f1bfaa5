import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions.js';
import { renderRewards } from '../support/renderRewards.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();

test('refuses an item priced at 80 with 50 coins, and keeps the balance', async () => {
  const { readUser } = await renderRewards(server, { route: '/rewards', coins: 50 });

  await pressButton('Shop');
  await pressButton(/^Oolong/);
  await pressButton('Buy for 80 coins');

  expect(await screen.findByText(/Not enough coins/)).toBeOnTheScreen();
  await pressButton('Close');
  expect(await screen.findByRole('button', { name: 'Balance: 50 coins' })).toBeOnTheScreen();
  expect(await readUser()).toMatchObject({ coins: 50 });
});
