/** Returns the command and environment that serve the browser preview at `appPort`, with no internet access. */
export function getPreviewCommand(appPort) {
  return {
    command: `npx expo start dev --localhost --port ${appPort}`,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Without it, Expo downloads React Native DevTools at start-up.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  };
}
