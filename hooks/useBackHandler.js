import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. The newest handler wins. */
export function useBackHandler(onBack, isEnabled = true) {
  const callOnBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      callOnBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
