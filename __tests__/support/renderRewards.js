import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp.js';
import { createPoster } from './rewards.js';

/** Renders the app for a new member who has `coins`, `pet` and `ownedItemIds`. Other options go to `renderApp`. */
export async function renderRewards(server, { coins = 0, pet, ownedItemIds = [], ...options }) {
  const session = await server.registerMember();
  const post = createPoster(server, session);
  if (coins > 0) await post('/dev/coins', { amount: coins });
  if (pet) await post('/dev/pet', pet);
  for (const itemId of ownedItemIds) await post('/shop/buy', { itemId });

  const readUser = () => server.sendRequest('GET', '/me', session);
  const app = await renderApp({ server, session: { ...session, user: await readUser() }, ...options });
  return { ...app, readUser };
}

export function findBalance(coins) {
  return screen.findByRole('button', { name: `Balance: ${coins} coins` });
}
