import TextRecognition from '@react-native-ml-kit/text-recognition';
import { createTextRecognizer } from '../../services/device/textRecognizer.js';

const photo = { uri: 'file:///cache/photo.jpg' };
const recognize = jest.spyOn(TextRecognition, 'recognize').mockResolvedValue({
  blocks: [{ lines: [{ text: '115年09-10月' }, { text: 'AB-12345678' }] }, { lines: [{ text: '總計 120' }] }],
});

test('requests the Chinese script', async () => {
  await createTextRecognizer().recognizeLines(photo);

  expect(recognize).toHaveBeenCalledWith(photo.uri, 'Chinese');
});

test('lists the lines of all blocks in order', async () => {
  expect(await createTextRecognizer().recognizeLines(photo)).toEqual(['115年09-10月', 'AB-12345678', '總計 120']);
});
