import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcEvents } from 'react-native-nfc-manager';

// Reader mode keeps Android from handing the card to a wallet app. Stored-value cards hold no NDEF message.
const READER_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

export function createNfc() {
  return {
    isOffered: Platform.OS === 'android',

    /** Resolves to `unsupported`, `off` or `ready`. */
    async getStatus() {
      if (!(await NfcManager.isSupported())) return 'unsupported';
      await NfcManager.start();
      return (await NfcManager.isEnabled()) ? 'ready' : 'off';
    },

    /** Calls `onTag` with the hexadecimal ID of each card until `stopReading`. */
    async startReading(onTag) {
      NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag) => onTag(tag.id));
      await NfcManager.registerTagEvent(READER_OPTIONS);
    },

    async stopReading() {
      NfcManager.setEventListener(NfcEvents.DiscoverTag, null);
      await NfcManager.unregisterTagEvent();
    },

    openSettings: () => NfcManager.goToNfcSetting(),
  };
}
