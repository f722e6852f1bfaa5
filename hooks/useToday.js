import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { addDays, getTaipeiDate, getTaipeiTimestamp } from '../domain/dates.js';

/** Returns the date in Taipei, and re-renders when it changes. */
export function useToday() {
  const { appState } = useServices();
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const updateNow = () => setNowMs(Date.now());
    const midnightMs = getTaipeiTimestamp(addDays(getTaipeiDate(nowMs), 1));
    const timeoutId = setTimeout(updateNow, midnightMs - nowMs);
    // Timers do not run in the background.
    const unsubscribe = appState.subscribe(updateNow);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [appState, nowMs]);

  return getTaipeiDate(nowMs);
}
