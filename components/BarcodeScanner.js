import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS } from '../constants/colors.js';
import { RADII, SPACING } from '../constants/layout.js';
import { useServices } from '../contexts/ServicesContext.js';
import { VISIBILITY_TIMEOUT_MS } from '../domain/scan/barcodeSession.js';
import { useCamera } from '../hooks/useCamera.js';
import { CameraUnavailable } from './CameraUnavailable.js';
import { GlassSurface } from './GlassSurface.js';
import { ScanFrame } from './ScanFrame.js';
import { Text } from './Text.js';
import { TorchButton } from './TorchButton.js';

/**
 * A camera card that grows to fill a `Screen`, or the explanation of why the camera is unavailable.
 *
 * @param barcodeTypes Names such as `qr`, `code39`, `code128` and `ean13`.
 * @param hint Tells the user what to aim at.
 * @param onScan Called with `{ text, type }` once each time a code comes into view.
 */
export function BarcodeScanner({ barcodeTypes, hint, onScan }) {
  const { camera, haptics } = useServices();
  const cameraState = useCamera();
  const lastSeenTimesRef = useRef(new Map());

  function handleBarcode(barcode) {
    const lastSeenMs = lastSeenTimesRef.current.get(barcode.text) ?? -Infinity;
    lastSeenTimesRef.current.set(barcode.text, Date.now());
    if (Date.now() - lastSeenMs < VISIBILITY_TIMEOUT_MS) return;
    haptics.play('scan');
    onScan(barcode);
  }

  if (cameraState.isUnavailable) return <CameraUnavailable cameraState={cameraState} subject="card" />;
  return (
    <View style={styles.card}>
      {cameraState.isRunning && (
        <camera.Preview {...cameraState.previewProps} barcodeTypes={barcodeTypes} onBarcode={handleBarcode} />
      )}
      <ScanFrame style={styles.frame} />
      <TorchButton cameraState={cameraState} />
      <GlassSurface aria-live="polite" style={styles.hint}>
        <Text variant="footnote" weight="500" align="center" color={FIXED_COLORS.white} style={styles.hintText}>
          {hint}
        </Text>
      </GlassSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    minHeight: 300,
    padding: SPACING.md,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.black,
  },
  frame: { top: '25%', bottom: '30%', left: '9%', right: '9%' },
  hint: { alignSelf: 'center' },
  hintText: { flexShrink: 1 },
});
