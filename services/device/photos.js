import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_SELECTION_COUNT = 50;
const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** A photo is `{ uri, width, height }`: a file in the app's cache, never the original in the user's library. */
export function createPhotos() {
  return {
    /** Opens the system picker, which needs no permission. Resolves to no photos when the user cancels. */
    async pickPhotos() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        selectionLimit: MAX_SELECTION_COUNT,
      });
      return assets ?? [];
    },

    /** Writes an upright JPEG copy of limited size, for text recognition. */
    async preparePhoto({ uri, width, height }) {
      const context = ImageManipulator.manipulate(uri);
      if (Math.max(width, height) > MAX_SIDE_PIXELS) {
        context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
      }
      let image;
      try {
        image = await context.renderAsync();
        return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      } finally {
        // Each native bitmap holds tens of megabytes that the garbage collector would free too late.
        image?.release();
        context.release();
      }
    },

    readBase64: (photo) => new File(photo.uri).base64(),

    deletePhoto(photo) {
      const file = new File(photo.uri);
      if (file.exists) file.delete();
    },
  };
}
