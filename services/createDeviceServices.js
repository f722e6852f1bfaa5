import Constants from 'expo-constants';
import { createApiClient } from './api/client.js';
import { createAppearance } from './device/appearance.js';
import { createAppState } from './device/appState.js';
import { createBrightness } from './device/brightness.js';
import { createCamera } from './device/camera.js';
import { createClipboard } from './device/clipboard.js';
import { createCrypto } from './device/crypto.js';
import { createDatePicker } from './device/datePicker.js';
import { createFiles } from './device/files.js';
import { createHaptics } from './device/haptics.js';
import { createLinking } from './device/linking.js';
import { createLocalNotifications } from './device/localNotifications.js';
import { createNetwork } from './device/network.js';
import { createNfc } from './device/nfc.js';
import { createPhotos } from './device/photos.js';
import { createPush } from './device/push.js';
import { createSecureStore } from './device/secureStore.js';
import { createSharing } from './device/sharing.js';
import { createSound } from './device/sound.js';
import { createStorage } from './device/storage.js';
import { createTextRecognizer } from './device/textRecognizer.js';
import { createViewCapture } from './device/viewCapture.js';
import { createWebPage } from './device/webPage.js';
import { createWidgets } from './device/widgets.js';

export function createDeviceServices() {
  const appState = createAppState();
  const services = {
    api: createApiClient({ baseUrl: Constants.expoConfig.extra.apiUrl }),
    network: createNetwork({ appState }),
    storage: createStorage(),
    appearance: createAppearance(),
    appState,
    brightness: createBrightness(),
    camera: createCamera(),
    clipboard: createClipboard(),
    crypto: createCrypto(),
    datePicker: createDatePicker(),
    files: createFiles(),
    haptics: createHaptics(),
    linking: createLinking(),
    localNotifications: createLocalNotifications(),
    nfc: createNfc(),
    photos: createPhotos(),
    secureStore: createSecureStore(),
    sharing: createSharing(),
    sound: createSound(),
    textRecognizer: createTextRecognizer(),
    viewCapture: createViewCapture(),
    webPage: createWebPage(),
    widgets: createWidgets(),
  };
  return { ...services, push: createPush(services) };
}
