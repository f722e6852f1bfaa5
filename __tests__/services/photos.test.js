import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createPhotos } from '../../services/device/photos.js';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const uri = 'file:///cache/photo.heic';

function mockManipulator(saveAsync = async () => ({ uri: 'file:///cache/copy.jpg' })) {
  const image = { saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test('a cancelled picker gives no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createPhotos().pickPhotos()).toEqual([]);
});

test.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [800, 600, []],
])('limits the longer side of a %i × %i photo', async (width, height, expectedCalls) => {
  const { context } = mockManipulator();

  await createPhotos().preparePhoto({ uri, width, height });

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('releases the bitmaps when the copy cannot be written', async () => {
  const { image, context } = mockManipulator(() => Promise.reject(new Error('Disk full')));

  await expect(createPhotos().preparePhoto({ uri, width: 800, height: 600 })).rejects.toThrow('Disk full');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 0],
])('deletes a file only when it exists (%s)', (exists, expectedCallCount) => {
  const file = { exists, delete: jest.fn() };
  File.mockImplementation(() => file);

  createPhotos().deletePhoto({ uri });

  expect(file.delete).toHaveBeenCalledTimes(expectedCallCount);
});
