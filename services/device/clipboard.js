import * as Clipboard from 'expo-clipboard';

export function createClipboard() {
  return { copyText: (text) => Clipboard.setStringAsync(text) };
}
