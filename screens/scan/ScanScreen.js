import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { ScanFrame } from '../../components/ScanFrame.js';
import { FIXED_COLORS } from '../../constants/colors.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { ThemeProvider } from '../../contexts/ThemeContext.js';
import { INVOICE_BARCODE_TYPES } from '../../domain/scan/barcodeSession.js';
import { useCamera } from '../../hooks/useCamera.js';
import { selectAccountId } from '../../store/account/slice.js';
import { ModeSwitch } from './ModeSwitch.js';
import { PhotoProgress } from './PhotoProgress.js';
import { ResultStack } from './ResultStack.js';
import { ReviewSheet } from './ReviewSheet.js';
import { ScanHint } from './ScanHint.js';
import { ScanToolbar } from './ScanToolbar.js';
import { ScanWithoutCamera } from './ScanWithoutCamera.js';
import { useBarcodeScanning } from './useBarcodeScanning.js';
import { usePhotoScanning } from './usePhotoScanning.js';
import { useScanEvents } from './useScanEvents.js';
import { useTextScanning } from './useTextScanning.js';

function Scanner() {
  const { camera } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const cameraRef = useRef(null);
  const cameraState = useCamera();
  const [mode, setMode] = useState('qr');
  const { hint, clearHint, scanResults, reviewQueue, saveOrReview, handleEvent } = useScanEvents();
  const { readBarcode, resumeSession } = useBarcodeScanning(handleEvent);
  const { progress, scanChosenPhotos, scanCameraPhoto, cancelScan } = usePhotoScanning(cameraRef, handleEvent);
  const isIdle = progress === null && reviewQueue.reviews.length === 0;
  useTextScanning(cameraRef, mode === 'text' && cameraState.isReady && isIdle, handleEvent);

  function changeMode(nextMode) {
    clearHint();
    setMode(nextMode);
  }

  function handlePreviewReady() {
    resumeSession();
    cameraState.previewProps.onReady();
  }

  if (cameraState.status === 'loading') return <View style={styles.screen} />;

  const hintActions = { rightCodeOnly: () => changeMode('text'), unreadable: scanCameraPhoto };
  const activity = (
    <>
      <ResultStack scanResults={scanResults} />
      {progress && <PhotoProgress {...progress} onCancel={cancelScan} />}
    </>
  );
  const sharedProps = { cameraState, isReadingPhotos: progress !== null, onChoosePhotos: scanChosenPhotos };

  return (
    <ThemeProvider isDark>
      {isFocused && <StatusBar style="light" />}
      {cameraState.isUnavailable ? (
        <ScanWithoutCamera {...sharedProps}>{activity}</ScanWithoutCamera>
      ) : (
        <View style={[styles.screen, { paddingTop: insets.top + SPACING.sm }]}>
          {cameraState.isRunning && (
            <camera.Preview
              {...cameraState.previewProps}
              ref={cameraRef}
              barcodeTypes={INVOICE_BARCODE_TYPES}
              onBarcode={(barcode) => mode === 'qr' && readBarcode(barcode)}
              onReady={handlePreviewReady}
            />
          )}
          <View style={styles.statusBarScrim} />
          {isIdle && <ScanFrame style={[styles.frame, mode === 'text' && styles.textFrame]} />}
          <ScanToolbar {...sharedProps} results={scanResults.results} />
          {isIdle && hint && <ScanHint name={hint} onAction={hintActions[hint]} />}
          <View style={styles.spacer} />
          {isIdle && scanResults.results.length === 0 && <ScanHint name={`${mode}Instruction`} />}
          {activity}
          <ModeSwitch mode={mode} onChange={changeMode} />
        </View>
      )}
      {isFocused && progress === null && (
        <ReviewSheet reviewQueue={reviewQueue} onConfirm={saveOrReview} onSave={scanResults.saveScan} />
      )}
    </ThemeProvider>
  );
}

/** The results and reviews of one account must not outlast it. */
export function ScanScreen() {
  const accountId = useSelector(selectAccountId);
  return <Scanner key={accountId} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.md, padding: GUTTER, backgroundColor: FIXED_COLORS.black },
  // Keeps the light status bar legible over white paper.
  statusBarScrim: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: 1,
    boxShadow: '0 0 40px 48px rgba(0, 0, 0, 0.45)',
  },
  spacer: { flex: 1, pointerEvents: 'none' },
  frame: { top: '43%', bottom: '35%', left: '11%', right: '11%' },
  textFrame: { top: '23%' },
});
