import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_CARDS } from '../../dev/demo/memberCards.js';
import { selectMemberCards } from '../../store/cards/selectors.js';
import { signOut } from '../../store/session/thunks.js';
import { syncNow } from '../../store/sync/thunks.js';
import { fillField, pressButton, pressByRole } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const [SUPERMARKET_CARD, CAFE_CARD] = SAMPLE_CARDS;
const MOBILE_BARCODE = '/ABC+123';

const server = setUpServer();

async function renderCards(route, { memberCards = [SUPERMARKET_CARD, CAFE_CARD], ...options } = {}) {
  const session = await server.registerMember();
  await server.sendRequest('PUT', '/mobile-barcode', { token: session.token, body: { code: MOBILE_BARCODE } });
  return { session, ...(await renderApp({ route, server, session, records: { memberCards }, ...options })) };
}

async function submitCard(storeName, cardNumber) {
  await pressButton(/^Add a card/);
  await fillField('Store', storeName);
  await fillField('Card number', cardNumber);
  await pressButton('Save');
}

async function runCardAction(name) {
  await pressButton(new RegExp(CAFE_CARD.storeName));
  await pressButton('More');
  await pressButton(name);
}

function listCardIds(store) {
  return selectMemberCards(store.getState()).map(({ id }) => id);
}

describe('the card form', () => {
  test('saves a card offline, and shows it on the Barcode tab after a restart', async () => {
    const { restart } = await renderCards('/cards', { memberCards: [], isOnline: false });

    await submitCard('Corner Mart', '1234 5678');
    await screen.findByText('Card saved');
    await restart('/barcode');

    expect(await screen.findByLabelText('Barcode 12345678')).toBeOnTheScreen();
  });

  test('syncs a new card to the server', async () => {
    const { store, session } = await renderCards('/cards', { memberCards: [] });

    await submitCard('Corner Mart', 'A1');
    await screen.findByText('Card saved');
    await store.dispatch(syncNow());

    const { memberCards } = await server.sendRequest('GET', '/sync', { token: session.token });
    expect(memberCards).toMatchObject([{ storeName: 'Corner Mart', cardNumber: 'A1' }]);
  });

  test('previews the barcode before it is saved', async () => {
    await renderCards('/cards/edit');

    await fillField('Card number', 'A1');

    expect(await screen.findByLabelText('Barcode A1')).toBeOnTheScreen();
  });

  test('names the fault when the number does not fit the chosen type', async () => {
    await renderCards('/cards/edit');

    await fillField('Card number', '2901234567890');
    await pressByRole('tab', 'EAN-13');

    expect(await screen.findByRole('alert', { name: /last digit doesn’t match/ })).toBeOnTheScreen();
  });

  test('fills the number and the type from a scan', async () => {
    const { camera } = await renderCards('/cards/edit');
    await pressButton('Scan the card');
    await screen.findByTestId('camera-preview');

    camera.emitBarcode('DA-001', 'code39');

    expect(await screen.findByDisplayValue('DA-001')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Code39' })).toBeSelected();
  });

  test('refuses a card that is already saved', async () => {
    await renderCards('/cards');

    await submitCard(CAFE_CARD.storeName, CAFE_CARD.cardNumber);

    expect(await screen.findByText('You already have this card.')).toBeOnTheScreen();
  });

  test('edits a card in place', async () => {
    const { store } = await renderCards('/cards');
    await runCardAction('Edit');

    await pressByRole('radio', 'Purple');
    await pressButton('Save');
    await screen.findByText('Card saved');

    expect(selectMemberCards(store.getState())).toMatchObject([SUPERMARKET_CARD, { ...CAFE_CARD, color: 'purple' }]);
  });
});

describe('a saved card', () => {
  test('keeps its new position after a restart', async () => {
    const { store, restart } = await renderCards('/cards');

    await fireEventAsync(await screen.findByTestId('sortable-list'), 'reorder', { from: 1, to: 0 });
    await waitFor(() => expect(listCardIds(store)[0]).toBe(CAFE_CARD.id));

    expect(listCardIds((await restart()).store)).toEqual([CAFE_CARD.id, SUPERMARKET_CARD.id]);
  });

  test('is shown at maximum brightness', async () => {
    const { brightness } = await renderCards(`/cards/${CAFE_CARD.id}`);

    await screen.findByLabelText(`Barcode ${CAFE_CARD.cardNumber}`);

    expect(brightness.getIsAtMaximum()).toBe(true);
  });

  test('returns from the enlarged barcode with Back', async () => {
    await renderCards(`/cards/${CAFE_CARD.id}`);
    await pressButton('Enlarge');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Enlarge' })).toBeOnTheScreen();
  });

  test('has its number copied from the menu', async () => {
    const { clipboard } = await renderCards('/cards');

    await runCardAction('Copy the number');

    expect(clipboard.copiedTexts).toEqual([CAFE_CARD.cardNumber]);
  });

  test('cannot be shared again while its image is being captured', async () => {
    const { viewCapture } = await renderCards(`/cards/${CAFE_CARD.id}`);
    jest.spyOn(viewCapture, 'capturePng').mockReturnValue(new Promise(() => {}));

    fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  test('shows the fault of a synced number that cannot be encoded', async () => {
    await renderCards(`/cards/${CAFE_CARD.id}`, { memberCards: [{ ...CAFE_CARD, symbology: 'ean13' }] });

    expect(await screen.findByText(/exactly 13 digits/)).toBeOnTheScreen();
  });

  test('comes back with Undo after it is deleted', async () => {
    const { store } = await renderCards('/cards');
    await runCardAction('Delete');
    await waitFor(() => expect(listCardIds(store)).toEqual([SUPERMARKET_CARD.id]));

    await pressButton('Undo');

    await waitFor(() => expect(listCardIds(store)).toEqual([SUPERMARKET_CARD.id, CAFE_CARD.id]));
  });

  test('is uploaded when it is shared', async () => {
    const { api } = await renderCards(`/cards/${CAFE_CARD.id}`);
    const responses = [];
    api.interceptors.response.use((response) => {
      responses.push(`${response.status} ${response.config.url}`);
      return response;
    });

    await pressButton('Share');

    await waitFor(() => expect(responses).toContain('201 /media'));
  });

  test.each([
    ['fails', () => Promise.reject(new Error('Network Error'))],
    ['never finishes', () => new Promise(() => {})],
  ])('is shared as an image when the upload %s', async (_description, interceptUpload) => {
    const { api, sharing } = await renderCards(`/cards/${CAFE_CARD.id}`);
    api.interceptors.request.use((config) => (config.url === '/media' ? interceptUpload() : config));

    await pressButton('Share');

    await waitFor(() => expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]));
  });
});

describe('the widgets', () => {
  async function renderWidgets() {
    const app = await renderCards('/widgets');
    await waitFor(() => expect(app.widgets.contents.MobileBarcode?.barcode?.text).toBe(MOBILE_BARCODE));
    return app;
  }

  test('show the chosen card, and link to its screen', async () => {
    const { widgets } = await renderWidgets();

    await pressButton('Choose the widget’s card');
    await pressByRole('radio', CAFE_CARD.storeName);

    const expected = { route: `/cards/${CAFE_CARD.id}`, barcode: { text: CAFE_CARD.cardNumber } };
    await waitFor(() => expect(widgets.contents.MemberCard).toMatchObject(expected));
  });

  test('become empty when the last card is deleted', async () => {
    const { widgets } = await renderCards('/cards', { memberCards: [CAFE_CARD] });

    await runCardAction('Delete');

    await waitFor(() => expect(widgets.contents.MemberCard).toMatchObject({ barcode: null, route: '/cards' }));
  });

  test('are cleared on sign-out', async () => {
    const { widgets, store } = await renderWidgets();

    await store.dispatch(signOut());

    const expected = { MobileBarcode: { barcode: null }, MemberCard: { barcode: null, title: 'Member card' } };
    await waitFor(() => expect(widgets.contents).toMatchObject(expected));
  });

  test('are never emptied by an offline launch', async () => {
    const { widgets, network, restart } = await renderWidgets();
    await network.setIsOnline(false);
    const updateWidget = jest.spyOn(widgets, 'updateWidget');

    await restart();
    await screen.findByLabelText(`Barcode ${MOBILE_BARCODE}`);

    expect(updateWidget).not.toHaveBeenCalledWith(expect.any(String), expect.objectContaining({ barcode: null }));
  });
});
