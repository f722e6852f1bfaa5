import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext.js';
import { buildCheckInUrl } from '../../domain/scan/checkIn.js';
import { useToast } from '../../hooks/useToast.js';
import { findSimilarInvoice } from '../../store/invoices/thunks.js';
import { useHint } from './useHint.js';
import { useReviewQueue } from './useReviewQueue.js';
import { useScanResults } from './useScanResults.js';

/** Acts on the events of barcodes, live text and photos. */
export function useScanEvents() {
  const dispatch = useDispatch();
  const { linking, photos } = useServices();
  const { showError } = useToast();
  const { hint, showHint, clearHint } = useHint();
  const scanResults = useScanResults();
  const reviewQueue = useReviewQueue();

  /** Recognition misreads letters, so a stored invoice that differs only in them needs the user's decision. */
  async function saveOrReview(draft) {
    // If the storage is unreadable, the save fails as well and reports it.
    const similarInvoice = draft.source === 'ocr' && (await dispatch(findSimilarInvoice(draft)).catch(() => null));
    if (similarInvoice) reviewQueue.addReview({ type: 'similar', draft, similarInvoice });
    else await scanResults.saveScan(draft);
  }

  const handlersByType = {
    invoice({ draft, photo }) {
      if (photo) photos.deletePhoto(photo);
      clearHint();
      return saveOrReview(draft);
    },
    details: ({ draft }) => scanResults.saveDetails(draft),
    uncertain: reviewQueue.addReview,
    unreadable: (event) => (event.photo ? reviewQueue.addReview(event) : showHint('unreadable')),
    hint: (event) => showHint(event.hint),
    checkIn: ({ checkIn }) =>
      linking.openUrl(buildCheckInUrl(checkIn, Platform.OS)).catch(() => showError({ code: 'SMS_UNAVAILABLE' })),
  };

  return {
    hint,
    clearHint,
    scanResults,
    reviewQueue,
    saveOrReview,
    handleEvent: (event) => handlersByType[event.type](event),
  };
}
