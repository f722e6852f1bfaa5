import { noop } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';

export const NFC_TIMEOUT_MS = 20_000;

/** Waits for a card and calls `onTag(tagId)`. `status` is `reading`, `off`, `unsupported`, `timedOut` or `failed`. */
export function useNfcTag(onTag) {
  const { appState, nfc } = useServices();
  const [status, setStatus] = useState('reading');
  const [attemptCount, setAttemptCount] = useState(0);
  const handleTag = useEffectEvent(onTag);
  const retry = useCallback(() => {
    setStatus('reading');
    setAttemptCount((count) => count + 1);
  }, []);

  // The user may return from Settings with NFC turned on or off.
  useEffect(() => appState.subscribe((isActive) => isActive && retry()), [appState, retry]);

  useEffect(() => {
    if (status !== 'reading') return undefined;
    let isCancelled = false;
    let hasStarted = false;

    async function startReading() {
      const nfcStatus = await nfc.getStatus();
      if (isCancelled) return;
      hasStarted = nfcStatus === 'ready';
      if (hasStarted) await nfc.startReading((tagId) => handleTag(tagId));
      else setStatus(nfcStatus);
    }

    startReading().catch(() => setStatus('failed'));
    const timeoutId = setTimeout(() => setStatus('timedOut'), NFC_TIMEOUT_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
      // Stopping fails only when reading has already ended.
      if (hasStarted) nfc.stopReading().catch(noop);
    };
  }, [nfc, status, attemptCount]);

  return { status, retry };
}
