import { useNavigation } from 'expo-router';
import { goBack } from './navigation.js';

/** Returns a `goBack` for the end of a request: it closes no other screen if the user has already left this one. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
