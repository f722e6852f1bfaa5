import { omit } from 'es-toolkit';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext.js';
import { useFeedback } from '../../hooks/useFeedback.js';
import { saveScannedInvoice } from '../../store/scan/thunks.js';

// A stored win sounds like a win again: after a draw, users rescan their pile to find the winning paper.
function getFeedbackName({ outcome, isDuplicate }) {
  if (outcome === 'win') return 'win';
  return isDuplicate ? 'duplicate' : 'scan';
}

/** Saves scanned drafts, and reports each only after its write. `results` are newest first. */
export function useScanResults() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const playFeedback = useFeedback();
  const [results, setResults] = useState([]);
  const [failedDraftsByNumber, setFailedDraftsByNumber] = useState({});
  const failedDrafts = Object.values(failedDraftsByNumber);

  function reportResult(result) {
    setResults((current) => [{ ...result, key: current.length }, ...current]);
    playFeedback(getFeedbackName(result));
  }

  /** Resolves to the result, or to null after recording a failure. */
  async function saveDraft(draft) {
    try {
      const result = await dispatch(saveScannedInvoice(draft));
      setFailedDraftsByNumber((current) => omit(current, [draft.number]));
      return result;
    } catch {
      setFailedDraftsByNumber((current) => ({ ...current, [draft.number]: draft }));
      haptics.play('error');
      return null;
    }
  }

  async function saveScan(draft) {
    const result = await saveDraft(draft);
    if (result) reportResult(result);
  }

  /** Adds to an invoice that is already reported. It is new only when the first write failed. */
  async function saveDetails(draft) {
    const result = await saveDraft(draft);
    if (result && !result.isDuplicate) reportResult(result);
  }

  return { results, failedDrafts, saveScan, saveDetails, retryFailedDrafts: () => failedDrafts.forEach(saveDetails) };
}
