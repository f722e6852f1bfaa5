import { delay } from 'es-toolkit';
import { VISIBILITY_TIMEOUT_MS } from '../../domain/scan/barcodeSession.js';
import { buildSampleReceipt } from '../demo/sampleReceipts.js';
import { decodePhoto } from './camera/decodePhoto.js';
import { FakePreview } from './camera/FakePreview.js';
import { createEmitter } from './emitter.js';

const SAMPLE_SEQUENCE = ['win', 'noWin', 'undrawn'];

/** A scene is what the camera points at: `{ barcodes }`, with the fields of a sample receipt or an image's `uri`. */
export function createFakeCamera() {
  let state = {
    permissionStatus: 'granted',
    promptAnswer: 'granted',
    isFailing: false,
    isPreviewOpen: false,
    scene: null,
  };
  let sampleCount = 0;
  const stateEmitter = createEmitter();
  const barcodeEmitter = createEmitter();

  function updateState(changes) {
    state = { ...state, ...changes };
    stateEmitter.emit();
  }

  const camera = {
    Preview: (props) => <FakePreview {...props} camera={camera} />,

    async getPermission() {
      return { status: state.permissionStatus, canAskAgain: state.permissionStatus !== 'denied' };
    },

    requestPermission() {
      if (state.permissionStatus === 'undetermined') updateState({ permissionStatus: state.promptAnswer });
      return camera.getPermission();
    },

    async scanPhoto(photo, barcodeTypes) {
      const barcodes = photo.barcodes ?? (await decodePhoto(photo.uri));
      return barcodes
        .filter(({ type, isDamaged }) => barcodeTypes.includes(type) && !isDamaged)
        .map(({ text }) => text);
    },

    // Controls for tests and the dev panel.
    getState: () => state,
    subscribe: stateEmitter.subscribe,
    /** @param promptAnswer What the user answers when `permissionStatus` is `undetermined`. */
    setPermission: (permissionStatus, promptAnswer = 'granted') => updateState({ permissionStatus, promptAnswer }),
    setIsFailing: (isFailing) => updateState({ isFailing }),
    /** Reports one code in one frame. `type` defaults to the first type that the preview scans. */
    emitBarcode: (text, type) => barcodeEmitter.emit({ text, type }),
    /** Holds `scene` in view until the next call, or until the preview closes. */
    showScene: (scene) => updateState({ scene }),
    showSample: (kind) => camera.showScene(buildSampleReceipt(kind)),

    showNextSample() {
      camera.showSample(SAMPLE_SEQUENCE[sampleCount % SAMPLE_SEQUENCE.length]);
      sampleCount += 1;
    },

    /** Takes the current receipt out of view and shows it again. */
    async showDuplicate() {
      if (!state.scene) {
        camera.showSample('noWin');
        await delay(VISIBILITY_TIMEOUT_MS);
      }
      const { scene } = state;
      camera.showScene(null);
      await delay(VISIBILITY_TIMEOUT_MS);
      camera.showScene(scene);
    },

    connectPreview(listener) {
      const unsubscribe = barcodeEmitter.subscribe(listener);
      updateState({ isPreviewOpen: true });
      return () => {
        unsubscribe();
        updateState({ isPreviewOpen: false, scene: null });
      };
    },
  };
  return camera;
}
