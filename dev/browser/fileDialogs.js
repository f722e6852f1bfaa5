import { getDocumentAsync } from 'expo-document-picker';

/** Connects the fake document picker to the browser's file dialog, and the fake share sheet to a download. */
export function addFileDialogs({ files, sharing, ...services }) {
  async function pickDocument() {
    const queuedDocument = await files.pickDocument();
    if (queuedDocument) return queuedDocument;
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ name, file }] = assets;
    files.setNextDocument({ name, bytes: new Uint8Array(await file.arrayBuffer()) });
    return files.pickDocument();
  }

  async function shareFile(uri, mimeType) {
    await sharing.shareFile(uri, mimeType);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await files.readBytes(uri)], { type: mimeType }));
    link.download = uri.split('/').at(-1);
    link.click();
  }

  return { ...services, files: { ...files, pickDocument }, sharing: { ...sharing, shareFile } };
}
