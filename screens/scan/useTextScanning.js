import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { createTextSession } from '../../domain/scan/textSession.js';

const FRAME_DELAY_MS = 150;

async function recognizeFrame(cameraHandle, { photos, textRecognizer }) {
  const photo = await cameraHandle.takePhoto();
  try {
    return await textRecognizer.recognizeLines(photo);
  } finally {
    photos.deletePhoto(photo);
  }
}

/** Recognizes one camera frame after another while `isEnabled`, and passes the session's events to `onEvent`. */
export function useTextScanning(cameraRef, isEnabled, onEvent) {
  const services = useServices();
  const [session] = useState(createTextSession);
  const reportEvent = useEffectEvent(onEvent);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isStopped = false;
    let timer = setTimeout(readNextFrame, FRAME_DELAY_MS);

    async function readNextFrame() {
      const lines = await recognizeFrame(cameraRef.current, services).catch(() => null);
      if (isStopped) return;
      const event = lines ? session.readFrame(lines, Date.now()) : { type: 'unreadable' };
      if (event) reportEvent(event);
      timer = setTimeout(readNextFrame, FRAME_DELAY_MS);
    }

    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [cameraRef, isEnabled, services, session]);
}
