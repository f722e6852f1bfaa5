import { registerRootComponent } from 'expo';
import { AppRoot } from './AppRoot.js';
import { createDeviceServices } from './services/createDeviceServices.js';

const services = createDeviceServices();

function App() {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
