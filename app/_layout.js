export { CrashScreen as ErrorBoundary } from '../screens/shell/CrashScreen.js';
export { RootLayout as default } from '../screens/shell/RootLayout.js';

// A deep link opens its screen on top of the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
