const APP_ID = 'tw.piaoji.app';
const ACCENT_COLOR = '#2F6FEB';
const CAMERA_PERMISSION = 'Piaoji uses the camera to read invoices, cards and bills.';

const FONT_DEFINITIONS = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((name) => ({
  path: `./node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`,
  weight: parseInt(name, 10),
}));

export default {
  name: 'Piaoji',
  slug: 'piaoji',
  version: '1.0.0',
  scheme: 'piaoji',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOR,
  icon: './assets/images/icon.png',
  locales: { 'zh-Hant': './locales/native/zh-Hant.json' },
  extra: { apiUrl: process.env.API_URL ?? 'http://localhost:3000' },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // nfc-manager's config plugin is not used, because it also adds an iOS entitlement.
    permissions: ['android.permission.NFC'],
    // The project template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-font',
      {
        ios: { fonts: FONT_DEFINITIONS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: FONT_DEFINITIONS }] },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Piaoji reads invoices from the photos that you choose.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hant'] }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: ACCENT_COLOR,
        dark: { backgroundColor: '#0C0E12' },
      },
    ],
    './plugins/withStorageLimit.cjs',
    './plugins/withWidgets.cjs',
  ],
};
