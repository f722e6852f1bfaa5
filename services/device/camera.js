import { Mutex } from 'es-toolkit';
import { Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

const PHOTO_QUALITY = 0.8;

/**
 * On Android `data` is ML Kit's display value and `raw` the payload; an absent one is the string "null".
 * iOS reports only `data`.
 */
function getBarcodeText({ raw, data }) {
  return [raw, data].find((text) => text && text !== 'null');
}

/** iOS decodes Code 39 with ZXing, whose results carry AVFoundation's name of the type. */
function getBarcodeType({ type }) {
  return type === 'org.iso.Code39' ? 'code39' : type;
}

/** Fills its parent. `ref` receives `{ takePhoto }`, which works after `onReady`. */
function Preview({ ref, barcodeTypes, isTorchOn, onBarcode, onReady, onError }) {
  const cameraRef = useRef(null);
  // iOS rejects a capture while another is in progress.
  const [captureMutex] = useState(() => new Mutex());

  async function takePhoto() {
    await captureMutex.acquire();
    try {
      return await cameraRef.current.takePictureAsync({ quality: PHOTO_QUALITY, shutterSound: false });
    } finally {
      captureMutex.release();
    }
  }
  useImperativeHandle(ref, () => ({ takePhoto }));

  function handleBarcodeScanned(result) {
    const text = getBarcodeText(result);
    if (text) onBarcode({ text, type: getBarcodeType(result) });
  }

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      animateShutter={false}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes }}
      onBarcodeScanned={handleBarcodeScanned}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export function createCamera() {
  return {
    Preview,
    /** Resolves to `{ status, canAskAgain }`; `status` is `undetermined`, `granted` or `denied`. */
    getPermission: Camera.getCameraPermissionsAsync,
    requestPermission: Camera.requestCameraPermissionsAsync,

    /** Resolves to the text of each code in `photo`. iOS finds only QR codes in a photo. */
    async scanPhoto(photo, barcodeTypes) {
      const results = await scanFromURLAsync(photo.uri, barcodeTypes);
      return results.flatMap((result) => getBarcodeText(result) ?? []);
    },
  };
}
