import { readPhotoText } from '../../domain/scan/textSession.js';
import { sendRequest } from '../api.js';

/** Uploads `photo` for text recognition. Resolves to `{ draft }` or `{ error }`. */
export function recognizePhotoOnServer(photo) {
  return async (dispatch, _getState, { services }) => {
    const image = await services.photos.readBase64(photo).catch(() => null);
    if (image === null) return { error: { code: 'PHOTO_UNAVAILABLE' } };
    const { data, error } = await dispatch(sendRequest({ method: 'POST', url: '/ocr', data: { image } }));
    if (error) return { error };
    const { draft } = readPhotoText(data.lines, Date.now());
    return draft ? { draft } : { error: { code: 'OCR_NO_INVOICE' } };
  };
}
