import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

/** Makes a drawing one touch target. `onTap` receives the tap's `{ x, y }`, in points from the top left corner. */
export function TapArea({ onTap, children, ...props }) {
  const locationRef = useRef(null);

  function saveLocation({ nativeEvent }) {
    locationRef.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
  }

  function reportTap() {
    // A press by a screen reader or a keyboard has no location.
    if (locationRef.current?.x !== undefined) onTap(locationRef.current);
    locationRef.current = null;
  }

  return (
    <Pressable onPressIn={saveLocation} onPress={reportTap} {...props}>
      {/* A location is relative to the touched view, so no child may receive the touch. */}
      <View style={styles.content}>{children}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
});
