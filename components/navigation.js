import { router } from 'expo-router';

/** Goes back, or to the Passbook when a link opened the current screen without any history. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
