import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, setSwitch } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { setUpServer } from '../support/setUpServer.js';

const server = setUpServer();
let session;
beforeEach(async () => {
  session = await server.registerMember();
});

async function createNotification(type) {
  const { notification } = await server.sendRequest('POST', '/dev/notifications', {
    token: session.token,
    body: { type },
  });
  return notification;
}

describe('the notification list', () => {
  test.each([
    ['win', /You won NT\$1,000/, /Keep this paper invoice to claim/],
    ['drawUpdate', /Winning numbers are out/, 'Special prize'],
    ['carrierImport', /3 new cloud invoices/, 'No invoices yet – scan one'],
  ])('opens the subject of a %s notification', async (type, title, expectedText) => {
    await createNotification(type);
    await renderApp({ route: '/me', server, session });
    await pressButton(/^Notifications/);

    await pressButton(title);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('marks an opened notification as read', async () => {
    await createNotification('drawUpdate');
    await renderApp({ route: '/notifications', server, session });

    await pressButton(/^Unread/);

    await waitFor(async () => {
      const { notifications } = await server.sendRequest('GET', '/notifications', { token: session.token });
      expect(notifications).toMatchObject([{ read: true }]);
    });
  });

  test('offers a retry when the server cannot be reached', async () => {
    await renderApp({ route: '/notifications', session });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('marks all as read', async () => {
    await createNotification('drawUpdate');
    await createNotification('carrierImport');
    await renderApp({ route: '/notifications', server, session });

    await pressButton('Mark all as read');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });
});

describe('a push event', () => {
  test('updates the unread count', async () => {
    const { push } = await renderApp({ route: '/me', server, session });
    await screen.findByText(/Synced just now/);

    await push.emit(await createNotification('drawUpdate'));

    expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });

  test('syncs the invoice that it announces', async () => {
    const { push } = await renderApp({ route: '/me', server, session });
    await screen.findByText('0 invoices · Synced just now');

    await push.emit(await createNotification('win'));

    expect(await screen.findByText('1 invoice · Synced just now')).toBeOnTheScreen();
  });

  test('is shown in a toast without the system permission', async () => {
    const { push } = await renderApp({ route: '/me', server, session });

    await push.emit(await createNotification('carrierImport'));

    expect(await screen.findByText('3 new cloud invoices')).toBeOnTheScreen();
  });
});

describe('the push toggle', () => {
  test('stops the server and the device when turned off', async () => {
    const { push } = await renderApp({ route: '/me', server, session });

    await setSwitch('Push notifications', false);
    await waitFor(() => expect(push.registration).toBeNull());

    expect(await createNotification('drawUpdate')).toBeNull();
  });

  test('stays on when the server cannot be reached', async () => {
    await renderApp({ route: '/me', session });

    await setSwitch('Push notifications', false);
    await screen.findByText(/Can’t reach Piaoji/);

    expect(screen.getByRole('switch', { name: 'Push notifications' })).toBeChecked();
  });

  test('follows a change made on another device', async () => {
    await server.sendRequest('PATCH', '/me', { token: session.token, body: { pushEnabled: false } });

    await renderApp({ route: '/me', server, session });

    expect(await screen.findByRole('switch', { name: 'Push notifications', checked: false })).toBeOnTheScreen();
  });

  test('says when the system blocks notifications', async () => {
    const denyPermission = ({ localNotifications }) => Object.assign(localNotifications, { promptAnswer: 'denied' });
    await renderApp({ route: '/me', session, prepare: denyPermission });

    await pressButton('Allow');

    expect(await screen.findByText('Notifications are off in your phone’s settings.')).toBeOnTheScreen();
  });
});
