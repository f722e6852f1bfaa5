import { captureRef } from 'react-native-view-shot';

export function createViewCapture() {
  return {
    /** Resolves to the `file://` URI of a temporary PNG. On Android the view needs `collapsable={false}`. */
    async capturePng(viewRef) {
      const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
      // iOS returns a path, and Android a URI.
      return location.startsWith('/') ? `file://${location}` : location;
    },
  };
}
