import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createWebPage } from '../../services/device/webPage.js';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const { Page } = createWebPage();
const PAGE_URL = 'https://platform.example/page';

test('posts the fields as an encoded form, outside the URL', () => {
  render(<Page url={PAGE_URL} fields={{ cardNo: '/AB+1-.Z', verifyCode: 'a&b=c' }} />);

  expect(screen.root).toHaveProp('source', {
    uri: PAGE_URL,
    method: 'POST',
    headers: Platform.OS === 'ios' ? { 'Content-Type': 'application/x-www-form-urlencoded' } : undefined,
    body: 'cardNo=%2FAB%2B1-.Z&verifyCode=a%26b%3Dc',
  });
});

test('opens a page without fields by GET', () => {
  render(<Page url={PAGE_URL} fields={null} />);

  expect(screen.root).toHaveProp('source', { uri: PAGE_URL });
});

test.each(['error', 'httpError'])('reports the %s event', (eventName) => {
  const onError = jest.fn();
  render(<Page url={PAGE_URL} fields={null} onError={onError} />);

  fireEvent(screen.root, eventName);

  expect(onError).toHaveBeenCalled();
});
