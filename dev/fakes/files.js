/** An in-memory file system. The picker returns the document of `setNextDocument`, and otherwise is cancelled. */
export function createFakeFiles() {
  const bytesByUri = new Map();
  let nextDocument = null;

  async function writeCacheFile(fileName, bytes) {
    const uri = `file:///cache/${fileName}`;
    bytesByUri.set(uri, bytes);
    return uri;
  }

  return {
    writeCacheFile,
    /** `document` is `{ name, bytes }`. */
    setNextDocument(document) {
      nextDocument = document;
    },
    async pickDocument() {
      if (!nextDocument) return null;
      const { name, bytes } = nextDocument;
      nextDocument = null;
      return { uri: await writeCacheFile(name, bytes), name, size: bytes.length };
    },
    async readBytes(uri) {
      if (!bytesByUri.has(uri)) throw new Error(`file does not exist: "${uri}"`);
      return bytesByUri.get(uri);
    },
    async deleteFile(uri) {
      bytesByUri.delete(uri);
    },
    listUris: () => [...bytesByUri.keys()],
  };
}
