import { createAsyncThunk } from '@reduxjs/toolkit';
import { MAX_MEDIA_BYTES } from '../../domain/media.js';
import { requestData } from '../api.js';

// A failure becomes a `rejected` action: dispatching this thunk never rejects.
const uploadMedia = createAsyncThunk('media/upload', async ({ uri, mimeType }, { dispatch, extra: { services } }) => {
  const bytes = await services.files.readBytes(uri);
  if (bytes.length > MAX_MEDIA_BYTES) throw new Error(`file has ${bytes.length} bytes, limit is ${MAX_MEDIA_BYTES}`);
  // axios sends a view's whole underlying buffer, so the bytes are copied to one of their own size.
  const data = new Uint8Array(bytes).buffer;
  return dispatch(requestData({ method: 'POST', url: '/media', headers: { 'Content-Type': mimeType }, data }));
});

/** Opens the share sheet with a local file and uploads a copy. The upload never delays or fails the sharing. */
export function shareMedia({ uri, mimeType }) {
  return (dispatch, _getState, { services }) => {
    dispatch(uploadMedia({ uri, mimeType }));
    return services.sharing.shareFile(uri, mimeType);
  };
}
