import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

// iOS needs the content type. Android sends this one, and takes no headers with POST.
const FORM_HEADERS = Platform.select({ ios: { 'Content-Type': 'application/x-www-form-urlencoded' } });

/** Fills its parent with the response to a POST of the form `fields` to `url`, or to a GET when `fields` is null. */
function Page({ url, fields, onError }) {
  const form = fields && { method: 'POST', headers: FORM_HEADERS, body: new URLSearchParams(fields).toString() };
  return (
    <WebView
      source={{ uri: url, ...form }}
      // The next member on this phone must not inherit a session with the Ministry.
      incognito
      startInLoadingState
      setSupportMultipleWindows={false}
      onError={onError}
      onHttpError={onError}
    />
  );
}

export function createWebPage() {
  return { Page };
}
