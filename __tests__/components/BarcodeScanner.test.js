import { render, screen } from '@testing-library/react-native';
import { BarcodeScanner } from '../../components/BarcodeScanner.js';
import { AppProviders } from '../../contexts/AppProviders.js';
import { createFakeServices } from '../../dev/fakes/createFakeServices.js';
import { createAppStore } from '../../store/createAppStore.js';
import { emitBarcodeAgain, waitForPreview } from '../support/scanner.js';

jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), useIsFocused: () => true }));

function renderBarcodeScanner(permissionStatus) {
  const services = createFakeServices();
  const onScan = jest.fn();
  services.camera.setPermission(permissionStatus);
  render(
    <AppProviders services={services} store={createAppStore(services)}>
      <BarcodeScanner barcodeTypes={['code128']} hint="Aim at the barcode" onScan={onScan} />
    </AppProviders>,
  );
  return { camera: services.camera, onScan };
}

test('reports each of the codes held in view once', async () => {
  const { camera, onScan } = renderBarcodeScanner('granted');
  await waitForPreview(camera);

  ['111', '222', '111', '222'].forEach((text) => camera.emitBarcode(text));

  expect(onScan.mock.calls).toEqual([[{ text: '111', type: 'code128' }], [{ text: '222', type: 'code128' }]]);
});

test('reports a code that is shown again', async () => {
  const { camera, onScan } = renderBarcodeScanner('granted');
  await waitForPreview(camera);

  camera.emitBarcode('111');
  emitBarcodeAgain(camera, '111');

  expect(onScan).toHaveBeenCalledTimes(2);
});

test('offers Settings when camera access is denied', async () => {
  renderBarcodeScanner('denied');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
