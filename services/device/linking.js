import * as Linking from 'expo-linking';

export function createLinking() {
  return {
    openSettings: () => Linking.openSettings(),
    /** Rejects when no app handles `url`. */
    openUrl: (url) => Linking.openURL(url),
  };
}
