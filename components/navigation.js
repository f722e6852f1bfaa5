import { router } from 'expo-router';

const TAB_ROUTES = ['/', '/scan', '/barcode', '/rewards', '/me'];

/** Goes back, or to the Passbook when a link opened the current screen without any history. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens `url` from any screen. The tabs are at the bottom of the stack, and `navigate` would add a copy of them. */
export function openRoute(url) {
  if (TAB_ROUTES.includes(url) && router.canDismiss()) router.dismissTo(url);
  else router.navigate(url);
}
