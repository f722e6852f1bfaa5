import { Portal, PortalProvider } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackHandler } from '../hooks/useBackHandler.js';

const SetOverlayCountContext = createContext(null);

/** Draws the overlays above `children`, and hides `children` from screen readers while one is shown. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </PortalProvider>
    </SetOverlayCountContext>
  );
}

/**
 * Draws `children` over the whole window. Android's back button calls `onClose` of the newest overlay.
 * While a link or a notification shows another screen, the overlay is hidden and keeps its state.
 */
export function Overlay({ onClose, children }) {
  const id = useId();
  const isFocused = useIsFocused();
  const setOverlayCount = use(SetOverlayCountContext);
  useBackHandler(onClose, isFocused);

  useEffect(() => {
    if (!isFocused) return undefined;
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isFocused, setOverlayCount]);

  return (
    <Portal>
      {/* The host renders its portals as a list, and adds no keys. */}
      <View key={id} style={[StyleSheet.absoluteFill, !isFocused && styles.hidden]}>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
