import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

/** Keeps the display at maximum brightness while `isEnabled`, the screen is focused and the app is in the foreground. */
export function useMaxBrightness(isEnabled = true) {
  const { appState, brightness } = useServices();

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      let release = brightness.acquireMaximum();
      const unsubscribe = appState.subscribe((isActive) => {
        release();
        if (isActive) release = brightness.acquireMaximum();
      });
      return () => {
        unsubscribe();
        release();
      };
    }, [appState, brightness, isEnabled]),
  );
}
