import { debounce } from 'es-toolkit';
import { useEffect, useState } from 'react';

const HINT_DURATION_MS = 4000;

/** A hint stays while it keeps being reported, and for a moment after. */
export function useHint() {
  const [hint, setHint] = useState(null);
  const [scheduleClear] = useState(() => debounce(() => setHint(null), HINT_DURATION_MS));
  useEffect(() => scheduleClear.cancel, [scheduleClear]);

  function showHint(name) {
    setHint(name);
    scheduleClear();
  }

  return { hint, showHint, clearHint: () => setHint(null) };
}
