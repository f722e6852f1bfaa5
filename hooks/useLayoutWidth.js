import { useState } from 'react';

const TYPICAL_CONTENT_WIDTH = 320;

/** Returns `[width, onLayout]`: the width of the view that receives `onLayout`, or a typical width until it is known. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return [width || TYPICAL_CONTENT_WIDTH, ({ nativeEvent }) => setWidth(nativeEvent.layout.width)];
}
