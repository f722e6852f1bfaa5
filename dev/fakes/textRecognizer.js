/** Reads the `lines` of a sample receipt. It finds no text in a real image, which leads to the server's recognition. */
export function createFakeTextRecognizer() {
  let isFailing = false;
  return {
    async recognizeLines(photo) {
      if (isFailing) throw new Error('Text recognition failed');
      return photo.lines ?? [];
    },
    setIsFailing(value) {
      isFailing = value;
    },
  };
}
