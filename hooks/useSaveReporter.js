import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { getInvoiceMonthKey } from '../domain/invoices/invoice.js';
import { passbookMonthSelected } from '../store/passbook.js';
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
  const savedMonthKeyRef = useRef(null);

  // The month changes on blur, so that a scan does not re-render the Passbook's rows.
  const selectSavedMonth = useCallback(() => {
    if (savedMonthKeyRef.current) dispatch(passbookMonthSelected(savedMonthKeyRef.current));
    savedMonthKeyRef.current = null;
  }, [dispatch]);
  useFocusEffect(useCallback(() => selectSavedMonth, [selectSavedMonth]));

  return function reportSave({ invoice, isDuplicate }) {
    savedMonthKeyRef.current = getInvoiceMonthKey(invoice);
    playFeedback(getFeedbackName(resolveOutcome(invoice), isDuplicate));
  };
}
