import { useRef, useState } from 'react';
import { createBarcodeSession } from '../../domain/scan/barcodeSession.js';

// Long enough for every code of a camera frame to arrive.
const PAIRING_DELAY_MS = 150;

/** Feeds camera barcodes to a session, and passes its events to `onEvent`. */
export function useBarcodeScanning(onEvent) {
  const [session] = useState(createBarcodeSession);
  const isPairingScheduledRef = useRef(false);

  function pairCodes() {
    isPairingScheduledRef.current = false;
    session.pairCodes().forEach((draft) => onEvent({ type: 'details', draft }));
  }

  function readBarcode({ text }) {
    const event = session.readBarcode(text, Date.now());
    if (event) onEvent(event);
    if (!isPairingScheduledRef.current) {
      isPairingScheduledRef.current = true;
      setTimeout(pairCodes, PAIRING_DELAY_MS);
    }
  }

  return { readBarcode, resumeSession: () => session.resume(Date.now()) };
}
