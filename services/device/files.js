import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

export function createFiles() {
  return {
    /** Resolves to `{ uri, name, size }` of a copy in the cache directory, or null when the user cancels. */
    async pickDocument() {
      // Mail and cloud apps report inconsistent MIME types for the same file, so the picker filters none.
      const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      if (canceled) return null;
      const [{ uri, name }] = assets;
      return { uri, name, size: new File(uri).size };
    },

    readBytes: (uri) => new File(uri).bytes(),

    /** Writes a Uint8Array to the cache directory, replacing a file of that name. Resolves to its URI. */
    async writeCacheFile(fileName, bytes) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(bytes);
      return file.uri;
    },

    async deleteFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
