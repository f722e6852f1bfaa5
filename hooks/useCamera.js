import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

const INITIAL_PREVIEW_STATE = { isReady: false, hasFailed: false, isTorchOn: false };

function getStatus(permission, hasFailed) {
  if (hasFailed) return 'failed';
  return permission?.status ?? 'loading';
}

/**
 * Tracks the camera permission and the preview. `status` is `loading`, `undetermined`, `denied`, `failed` or `granted`.
 * Render `camera.Preview` with `previewProps` only while `isRunning`: the screen is focused and the app is active.
 */
export function useCamera() {
  const { camera, appState } = useServices();
  const isFocused = useIsFocused();
  const [isAppActive, setIsAppActive] = useState(true);
  const [permission, setPermission] = useState(null);
  const [{ isReady, hasFailed, isTorchOn }, setPreviewState] = useState(INITIAL_PREVIEW_STATE);
  const isVisible = isFocused && isAppActive;
  const status = getStatus(permission, hasFailed);
  const isRunning = isVisible && status === 'granted';

  useEffect(() => appState.subscribe(setIsAppActive), [appState]);

  // The user can change the permission in Settings whenever the screen is not visible.
  useEffect(() => {
    if (!isFocused) return undefined;
    const refreshPermission = () => camera.getPermission().then(setPermission);
    refreshPermission();
    return appState.subscribe(refreshPermission);
  }, [appState, camera, isFocused]);

  // Each visit starts a new preview, with the torch off.
  useEffect(() => () => setPreviewState(INITIAL_PREVIEW_STATE), [isVisible]);

  const updatePreviewState = (changes) => setPreviewState((current) => ({ ...current, ...changes }));

  return {
    status,
    isUnavailable: status !== 'loading' && status !== 'granted',
    isRunning,
    isReady: isRunning && isReady,
    isTorchOn,
    canRequestPermission: permission !== null && permission.status !== 'granted' && permission.canAskAgain,
    requestPermission: () => camera.requestPermission().then(setPermission),
    restartPreview: () => setPreviewState(INITIAL_PREVIEW_STATE),
    toggleTorch: () => updatePreviewState({ isTorchOn: !isTorchOn }),
    previewProps: {
      isTorchOn,
      onReady: () => updatePreviewState({ isReady: true }),
      onError: () => updatePreviewState({ hasFailed: true }),
    },
  };
}
