import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../../hooks/useToast.js';
import { selectIsOnline } from '../../store/network.js';

/** `runAction(thunk, onSuccess)` dispatches a thunk that needs the server, and shows its failure in a toast. */
export function useServerAction() {
  const dispatch = useDispatch();
  const { showError, hideError } = useToast();
  const isOnline = useSelector(selectIsOnline);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(thunk, onSuccess) {
    hideError();
    setIsRunning(true);
    await dispatch(thunk).then(onSuccess, showError);
    setIsRunning(false);
  }

  return { runAction, isRunning, isOffline: !isOnline };
}
