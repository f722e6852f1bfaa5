import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { passbookInvoiceSelected } from '../store/passbook.js';
import { useFeedback } from './useFeedback.js';
import { useOutcomeResolver } from './useOutcomeResolver.js';

// A stored win sounds like a win again: after a draw, users rescan their invoices to find the winning paper.
function getFeedbackName(outcome, isDuplicate) {
  if (outcome === 'unclaimed') return 'win';
  return isDuplicate ? 'duplicate' : 'scan';
}

/** Returns a function that plays the feedback for a `saveInvoice` result, and makes the Passbook show its month. */
export function useSaveReporter() {
  const dispatch = useDispatch();
  const playFeedback = useFeedback();
  const resolveOutcome = useOutcomeResolver();
  const savedInvoiceIdRef = useRef(null);

  // The month changes on blur, so that a scan does not re-render the Passbook's rows.
  const selectSavedInvoice = useCallback(() => {
    if (savedInvoiceIdRef.current) dispatch(passbookInvoiceSelected(savedInvoiceIdRef.current));
    savedInvoiceIdRef.current = null;
  }, [dispatch]);
  useFocusEffect(useCallback(() => selectSavedInvoice, [selectSavedInvoice]));

  return function reportSave({ invoice, isDuplicate }) {
    savedInvoiceIdRef.current = invoice.id;
    playFeedback(getFeedbackName(resolveOutcome(invoice), isDuplicate));
  };
}
