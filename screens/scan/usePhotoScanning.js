import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { INVOICE_BARCODE_TYPES, readPhotoBarcodes } from '../../domain/scan/barcodeSession.js';
import { readPhotoText } from '../../domain/scan/textSession.js';
import { useToast } from '../../hooks/useToast.js';

/** Resolves to the events of one photo: those of its codes or, without any, that of its text with a prepared `photo`. */
async function readPhoto(original, { camera, photos, textRecognizer }) {
  // A reader that fails has the same remedy as one that finds nothing: the next reader, then the user.
  const texts = await camera.scanPhoto(original, INVOICE_BARCODE_TYPES).catch(() => []);
  const { drafts, checkIn } = readPhotoBarcodes(texts, Date.now());
  if (drafts.length > 0) return drafts.map((draft) => ({ type: 'invoice', draft }));
  if (checkIn) return [{ type: 'checkIn', checkIn }];

  const photo = await photos.preparePhoto(original);
  const lines = await textRecognizer.recognizeLines(photo).catch(() => []);
  return [{ ...readPhotoText(lines, Date.now()), photo }];
}

/**
 * Reads photos one at a time. `progress` is `{ processedCount, totalCount }`, or null when idle.
 *
 * @param onEvent Takes over the `photo` of an event that has one, and must delete it.
 */
export function usePhotoScanning(cameraRef, onEvent) {
  const services = useServices();
  const { showError } = useToast();
  const [progress, setProgress] = useState(null);
  const isCancelledRef = useRef(false);

  function cancelScan() {
    isCancelledRef.current = true;
  }
  useEffect(() => cancelScan, []);

  function reportFailure() {
    showError({ code: 'PHOTO_UNAVAILABLE' });
  }

  async function scanPhoto(photo) {
    for (const event of await readPhoto(photo, services)) await onEvent(event);
  }

  /** Reads and then deletes temporary `photos`. */
  async function scanPhotos(photos) {
    isCancelledRef.current = false;
    for (const [processedCount, photo] of photos.entries()) {
      if (isCancelledRef.current) break;
      setProgress({ processedCount, totalCount: photos.length });
      await scanPhoto(photo).catch(reportFailure);
    }
    setProgress(null);
    photos.forEach(services.photos.deletePhoto);
  }

  return {
    progress,
    scanChosenPhotos: () => services.photos.pickPhotos().then(scanPhotos, reportFailure),
    scanCameraPhoto: () => cameraRef.current.takePhoto().then((photo) => scanPhotos([photo]), reportFailure),
    cancelScan,
  };
}
