import { omit } from 'es-toolkit';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSaveReporter } from '../../hooks/useSaveReporter.js';
import { saveInvoice } from '../../store/invoices/thunks.js';
import { useCurrentResults } from './useCurrentResults.js';

/** Saves scanned drafts, and reports each only after its write. `results` are newest first. */
export function useScanResults() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const reportSave = useSaveReporter();
  const [savedResults, setSavedResults] = useState([]);
  const results = useCurrentResults(savedResults);
  const [failedDraftsByNumber, setFailedDraftsByNumber] = useState({});
  const failedDrafts = Object.values(failedDraftsByNumber);

  function reportResult(result) {
    setSavedResults((current) => [{ ...result, key: current.length }, ...current]);
    reportSave(result);
  }

  /** Resolves to the result, or to null after recording a failure. */
  async function saveDraft(draft) {
    try {
      const result = await dispatch(saveInvoice(draft));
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
