import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

export function createTextRecognizer() {
  return {
    /** Resolves to the lines of text in `photo`. The Chinese model also reads Latin letters and digits. */
    async recognizeLines(photo) {
      const { blocks } = await TextRecognition.recognize(photo.uri, TextRecognitionScript.CHINESE);
      return blocks.flatMap(({ lines }) => lines.map(({ text }) => text));
    },
  };
}
