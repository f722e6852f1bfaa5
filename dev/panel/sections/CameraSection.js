import { router } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/TextField.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { buildSampleReceipt } from '../../demo/sampleReceipts.js';
import { decodePhoto } from '../../fakes/camera/decodePhoto.js';
import { PanelAction, PanelSection } from '../PanelControls.js';

const SAMPLE_LABELS = {
  win: 'Win',
  noWin: 'No win',
  undrawn: 'Undrawn',
  damaged: 'Damaged QR',
  traditional: 'Traditional',
  paleLetters: 'Pale letters',
  unreadable: 'Unreadable',
  checkIn: 'Check-in',
  foreignCode: 'Foreign code',
};

export function CameraSection() {
  const { appState, camera, photos } = useServices();
  const { permissionStatus, isFailing, isPreviewOpen } = useSyncExternalStore(camera.subscribe, camera.getState);
  const [payload, setPayload] = useState('');
  const isDenied = permissionStatus === 'denied';

  /** Shows `scene` to the scanner that is open, or else on the Scan tab. */
  function showScene(scene) {
    if (!isPreviewOpen) router.navigate('/scan');
    camera.showScene(scene);
  }

  function showDuplicate() {
    router.navigate('/scan');
    return camera.showDuplicate();
  }

  function showPayload() {
    showScene({
      barcodes: payload
        .split('\n')
        .filter(Boolean)
        .map((text) => ({ text })),
    });
  }

  async function showPhoto() {
    const [photo] = await photos.pickPhotos();
    if (photo) showScene({ uri: photo.uri, barcodes: await decodePhoto(photo.uri) });
  }

  function setPermission(status) {
    camera.setPermission(status);
    // A permission changes in Settings, from which the user returns to the app.
    appState.setIsActive(true);
  }

  return (
    <PanelSection title="Camera">
      {Object.entries(SAMPLE_LABELS).map(([kind, label]) => (
        <PanelAction key={kind} label={label} onPress={() => showScene(buildSampleReceipt(kind))} />
      ))}
      <PanelAction label="Duplicate" onPress={showDuplicate} />
      <PanelAction label="Show a photo…" onPress={showPhoto} />
      <PanelAction
        label={isDenied ? 'Allow camera' : 'Deny camera'}
        isSelected={isDenied}
        onPress={() => setPermission(isDenied ? 'granted' : 'denied')}
      />
      <PanelAction label="Reset permission" onPress={() => setPermission('undetermined')} />
      <PanelAction label="Camera failure" isSelected={isFailing} onPress={() => camera.setIsFailing(!isFailing)} />
      <TextField
        label="Payload, one code a line"
        isMonospace
        multiline
        value={payload}
        onChangeText={setPayload}
        style={styles.field}
      />
      <PanelAction label="Show payload" onPress={showPayload} />
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  field: { width: '100%' },
});
