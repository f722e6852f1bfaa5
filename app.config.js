import { networkInterfaces } from 'node:os';

const APP_ID = 'tw.piaoji.app';
const ACCENT_COLOR = '#2F6FEB';
const DEV_SERVER_PORT = 3000;
const CAMERA_PERMISSION = 'Piaoji uses the camera to read invoices, cards and bills.';

const FONT_DEFINITIONS = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((name) => ({
  path: `./node_modules/@expo-google-fonts/inter/${name}/Inter_${name}.ttf`,
  weight: parseInt(name, 10),
}));

/** A debug build defaults to the dev server on this computer, at its LAN address: on a phone, localhost is the phone. */
function getApiUrl() {
  const apiUrl = process.env.API_URL;
  // `expo export` writes only JavaScript, which does not hold the address.
  const isReleaseBuild = process.env.NODE_ENV === 'production' && !process.argv.includes('export');
  if (isReleaseBuild && !apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be the server's https:// address in a release build, got "${apiUrl ?? ''}"`);
  }
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return apiUrl || `http://${lanInterface?.address ?? 'localhost'}:${DEV_SERVER_PORT}`;
}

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
  extra: { apiUrl: getApiUrl() },
  ios: {
    // Apple lets only one team register an identifier.
    bundleIdentifier: process.env.IOS_BUNDLE_ID || APP_ID,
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
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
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
    './plugins/withoutPushEntitlement.cjs',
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
