import { createFakeApiClient } from './apiClient.js';
import { createFakeAppearance } from './appearance.js';
import { createFakeAppState } from './appState.js';
import { createFakeBrightness } from './brightness.js';
import { createFakeCamera } from './camera.js';
import { createFakeClipboard } from './clipboard.js';
import { createFakeCrypto } from './crypto.js';
import { createFakeDatePicker } from './datePicker.js';
import { createFakeFiles } from './files.js';
import { createFakeHaptics } from './haptics.js';
import { createFakeLinking } from './linking.js';
import { createFakeLocalNotifications } from './localNotifications.js';
import { createFakeNetwork } from './network.js';
import { createFakeNfc } from './nfc.js';
import { createFakePhotos } from './photos.js';
import { createFakePush } from './push.js';
import { createFakeSecureStore } from './secureStore.js';
import { createFakeSharing } from './sharing.js';
import { createFakeSound } from './sound.js';
import { createFakeStorage } from './storage.js';
import { createFakeTextRecognizer } from './textRecognizer.js';
import { createFakeViewCapture } from './viewCapture.js';
import { createFakeWebPage } from './webPage.js';
import { createFakeWidgets } from './widgets.js';

/** The stand-ins for `createDeviceServices`. Without `apiUrl`, every request fails as if the server were down. */
export function createFakeServices({ apiUrl, storage = createFakeStorage() } = {}) {
  const network = createFakeNetwork(storage);
  const files = createFakeFiles();
  const services = {
    api: createFakeApiClient({ baseUrl: apiUrl, network }),
    network,
    storage,
    appearance: createFakeAppearance(),
    appState: createFakeAppState(),
    brightness: createFakeBrightness(),
    camera: createFakeCamera(),
    clipboard: createFakeClipboard(),
    crypto: createFakeCrypto(),
    datePicker: createFakeDatePicker(),
    files,
    haptics: createFakeHaptics(),
    linking: createFakeLinking(),
    localNotifications: createFakeLocalNotifications(),
    nfc: createFakeNfc(),
    photos: createFakePhotos(),
    secureStore: createFakeSecureStore(storage),
    sharing: createFakeSharing(files),
    sound: createFakeSound(),
    textRecognizer: createFakeTextRecognizer(),
    viewCapture: createFakeViewCapture(files),
    webPage: createFakeWebPage(),
    widgets: createFakeWidgets(),
  };
  return { ...services, push: createFakePush(services) };
}
