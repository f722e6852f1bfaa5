import { useState } from 'react';
import { useToast } from '../../hooks/useToast.js';

/** Returns `[runAction, isRunning]` for the async function `action`. A failure is shown in a toast. */
export function useAsyncAction(action) {
  const { showError } = useToast();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    setIsRunning(true);
    await action().catch(showError);
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
