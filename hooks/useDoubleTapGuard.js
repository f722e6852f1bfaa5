import { useRef } from 'react';
import { DOUBLE_TAP_MS } from '../constants/timing.js';

/**
 * Returns `action`, ignoring a call that closely follows another. It is for a button whose first tap moves the next
 * item's button under the finger.
 */
export function useDoubleTapGuard(action) {
  const lastCallMsRef = useRef(-Infinity);
  return function runGuardedAction(...actionArguments) {
    if (performance.now() - lastCallMsRef.current < DOUBLE_TAP_MS) return;
    lastCallMsRef.current = performance.now();
    action(...actionArguments);
  };
}
