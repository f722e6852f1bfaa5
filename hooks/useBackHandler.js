import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While the component is mounted, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackHandler(onBack) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
