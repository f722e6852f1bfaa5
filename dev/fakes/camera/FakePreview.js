import { useEffect, useEffectEvent, useImperativeHandle, useSyncExternalStore } from 'react';
import { Image, Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { SampleReceipt } from './SampleReceipt.js';

const FRAME_INTERVAL_MS = 250;
const REFERENCE_WINDOW_HEIGHT = 860;

function Scene({ scene }) {
  const { height } = useWindowDimensions();
  if (!scene) return <Text style={styles.caption}>{'Simulated camera\nTap to show a sample receipt'}</Text>;
  if (scene.uri) return <Image source={{ uri: scene.uri }} resizeMode="contain" style={styles.photo} />;
  if (!scene.headings) return <Text style={styles.caption}>Pasted payload</Text>;
  return (
    <View style={{ transformOrigin: 'bottom', transform: [{ scale: height / REFERENCE_WINDOW_HEIGHT }] }}>
      <SampleReceipt {...scene} />
    </View>
  );
}

/** Draws the fake camera's scene and, like a real camera, reports the scene's codes in every frame. */
export function FakePreview({ ref, camera, barcodeTypes, isTorchOn, onBarcode, onReady, onError }) {
  const { scene, isFailing } = useSyncExternalStore(camera.subscribe, camera.getState);
  const reportStatus = useEffectEvent(() => (isFailing ? onError({ message: 'Camera is in use' }) : onReady?.()));
  const reportBarcode = useEffectEvent(({ text, type = barcodeTypes[0] }) => {
    if (barcodeTypes.includes(type)) onBarcode({ text, type });
  });

  useImperativeHandle(ref, () => ({ takePhoto: async () => ({ barcodes: [], ...camera.getState().scene }) }));
  useEffect(() => camera.connectPreview((barcode) => reportBarcode(barcode)), [camera]);
  useEffect(() => {
    reportStatus();
  }, [isFailing]);
  useEffect(() => {
    if (!scene) return undefined;
    const readableBarcodes = scene.barcodes.filter(({ isDamaged }) => !isDamaged);
    const timer = setInterval(() => readableBarcodes.forEach((barcode) => reportBarcode(barcode)), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scene]);

  return (
    <Pressable testID="camera-preview" accessible={false} style={styles.preview} onPress={camera.showNextSample}>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Defs>
          <RadialGradient id="table" cy="40%" r="75%">
            <Stop offset="0" stopColor="#5F4C39" />
            <Stop offset="1" stopColor="#2B2119" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#table)" />
      </Svg>
      {isTorchOn && <View testID="camera-torch" style={[StyleSheet.absoluteFill, styles.torchLight]} />}
      <View style={styles.stage}>
        <Scene scene={scene} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', inset: 0, overflow: 'hidden' },
  stage: { height: '64%', alignItems: 'center', justifyContent: 'flex-end' },
  torchLight: { backgroundColor: 'rgba(255, 244, 214, 0.18)' },
  photo: { width: '86%', height: '70%' },
  caption: { marginBottom: 52, color: '#E6DCCF', fontSize: 14, lineHeight: 21, textAlign: 'center' },
});
