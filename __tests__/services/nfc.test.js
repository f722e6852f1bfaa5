import { Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';
import { createNfc } from '../../services/device/nfc.js';

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: {
    isSupported: jest.fn(),
    start: jest.fn(),
    isEnabled: jest.fn(),
    setEventListener: jest.fn(),
    registerTagEvent: jest.fn(),
    unregisterTagEvent: jest.fn(),
  },
  NfcAdapter: { FLAG_READER_NFC_A: 0x1, FLAG_READER_SKIP_NDEF_CHECK: 0x80 },
  NfcEvents: { DiscoverTag: 'NfcManagerDiscoverTag' },
}));

beforeEach(() => jest.clearAllMocks());

test('is offered on Android only', () => {
  expect(createNfc().isOffered).toBe(Platform.OS === 'android');
});

test.each([
  [false, false, 'unsupported'],
  [true, false, 'off'],
  [true, true, 'ready'],
])('with isSupported %s and isEnabled %s the status is %s', async (isSupported, isEnabled, expectedStatus) => {
  NfcManager.isSupported.mockResolvedValue(isSupported);
  NfcManager.isEnabled.mockResolvedValue(isEnabled);

  expect(await createNfc().getStatus()).toBe(expectedStatus);
});

test('reads in reader mode without an NDEF check', async () => {
  await createNfc().startReading(jest.fn());

  expect(NfcManager.registerTagEvent).toHaveBeenCalledWith({ isReaderModeEnabled: true, readerModeFlags: 0x81 });
});

test('reports the ID of a discovered tag', async () => {
  const onTag = jest.fn();
  await createNfc().startReading(onTag);
  const [, listener] = NfcManager.setEventListener.mock.lastCall;

  listener({ id: '2A83155E', techTypes: ['android.nfc.tech.NfcA'] });

  expect(onTag).toHaveBeenCalledWith('2A83155E');
});

test('releases the reader and its listener', async () => {
  await createNfc().stopReading();

  expect(NfcManager.setEventListener).toHaveBeenCalledWith('NfcManagerDiscoverTag', null);
  expect(NfcManager.unregisterTagEvent).toHaveBeenCalled();
});
