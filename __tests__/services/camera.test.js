import { render } from '@testing-library/react-native';
import { CameraView, scanFromURLAsync } from 'expo-camera';
import { createRef } from 'react';
import { createCamera } from '../../services/device/camera.js';

jest.mock('expo-camera', () => ({ Camera: {}, CameraView: jest.fn(() => null), scanFromURLAsync: jest.fn() }));

function renderPreview(props) {
  const { Preview } = createCamera();
  render(<Preview barcodeTypes={['qr']} {...props} />);
  return CameraView.mock.lastCall[0];
}

test.each([
  ['the payload instead of the display value', { type: 'qr', raw: 'smsto:1922:a', data: '1922\na' }, 'smsto:1922:a'],
  ['the payload when there is no display value', { type: 'qr', raw: '**¥V', data: 'null' }, '**¥V'],
  ['the display value when there is no payload', { type: 'qr', raw: 'null', data: 'AB' }, 'AB'],
  ['the data of an iOS result', { type: 'qr', data: 'AB' }, 'AB'],
])('reports %s', (_description, result, text) => {
  const onBarcode = jest.fn();

  renderPreview({ onBarcode }).onBarcodeScanned(result);

  expect(onBarcode).toHaveBeenCalledWith({ text, type: 'qr' });
});

test('ignores a result without text', () => {
  const onBarcode = jest.fn();

  renderPreview({ onBarcode }).onBarcodeScanned({ type: 'qr', raw: 'null', data: 'null' });

  expect(onBarcode).not.toHaveBeenCalled();
});

test('normalizes the iOS name of Code 39', () => {
  const onBarcode = jest.fn();

  renderPreview({ onBarcode }).onBarcodeScanned({ type: 'org.iso.Code39', data: '/ABC1234' });

  expect(onBarcode).toHaveBeenCalledWith({ text: '/ABC1234', type: 'code39' });
});

test('takes a photo without the shutter sound', async () => {
  const ref = createRef();
  const takePictureAsync = jest.fn();
  renderPreview({ ref }).ref.current = { takePictureAsync };

  await ref.current.takePhoto();

  expect(takePictureAsync).toHaveBeenCalledWith(expect.objectContaining({ shutterSound: false }));
});

test('lists the readable codes of a photo', async () => {
  scanFromURLAsync.mockResolvedValue([{ raw: 'left', data: null }, { data: '**right' }, { raw: null, data: null }]);

  expect(await createCamera().scanPhoto({ uri: 'file:///photo.jpg' }, ['qr'])).toEqual(['left', '**right']);
});
