import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '../AppRoot.js';
import { createStorage } from '../services/device/storage.js';
import { addFileDialogs } from './browser/fileDialogs.js';
import { registerFonts } from './browser/fonts.js';
import { createFakeServices } from './fakes/createFakeServices.js';
import { DevFrame } from './panel/DevFrame.js';

// Playwright starts its own server, and sets its address before the page loads.
const apiUrl = window.piaojiApiUrl ?? process.env.EXPO_PUBLIC_DEV_API_URL;
const services = addFileDialogs(createFakeServices({ apiUrl, storage: createStorage() }));

function DevApp() {
  return <AppRoot services={services} wrapper={DevFrame} />;
}

registerFonts();
registerRootComponent(DevApp);
