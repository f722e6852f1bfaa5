import { Buffer } from 'buffer';
import { launchImageLibraryAsync } from 'expo-image-picker';

async function pickImageFiles() {
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: true });
  return assets ?? [];
}

/** A fake photo is a scene of the fake camera. */
export function createFakePhotos() {
  let nextSelection = null;
  const temporaryPhotos = new Set();

  function createTemporaryCopy(photo) {
    const copy = { ...photo };
    temporaryPhotos.add(copy);
    return copy;
  }

  return {
    async pickPhotos() {
      const selection = nextSelection ?? (await pickImageFiles());
      nextSelection = null;
      return selection.map(createTemporaryCopy);
    },
    preparePhoto: async (photo) => createTemporaryCopy(photo),
    async readBase64({ uri, base64 = '' }) {
      if (!uri) return base64;
      const response = await fetch(uri);
      return Buffer.from(await response.arrayBuffer()).toString('base64');
    },
    deletePhoto(photo) {
      temporaryPhotos.delete(photo);
    },

    /** Makes the next `pickPhotos` resolve to `photos` instead of opening the file chooser. */
    setNextSelection(photos) {
      nextSelection = photos;
    },
    countTemporaryPhotos: () => temporaryPhotos.size,
  };
}
