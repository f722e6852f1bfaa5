export function createFakeSharing(files) {
  const sharedFiles = [];
  const sharedTexts = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareFile(uri, mimeType) {
      sharedFiles.push({ uri, mimeType, bytes: await files.readBytes(uri) });
    },
    async shareText(message) {
      sharedTexts.push(message);
    },
  };
}
