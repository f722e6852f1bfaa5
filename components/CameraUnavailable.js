import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.js';
import { useServices } from '../contexts/ServicesContext.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

const ILLUSTRATIONS = {
  undetermined: { icon: 'camera' },
  denied: { icon: 'videocam-off' },
  failed: { icon: 'alert', tone: 'orange' },
};

/**
 * Explains why the camera is not running, and offers the remedy. `children` are further buttons.
 *
 * @param cameraState The result of `useCamera`, with the status `undetermined`, `denied` or `failed`.
 * @param subject What the user wants to scan: `receipt` or `card`.
 */
export function CameraUnavailable({ cameraState, subject, children }) {
  const { t } = useTranslation('scan');
  const { linking } = useServices();
  const { status, canRequestPermission, requestPermission, restartPreview } = cameraState;
  return (
    <View style={styles.container}>
      <EmptyState
        illustration={{ subject, ...ILLUSTRATIONS[status] }}
        title={t(`camera.${status}.title`)}
        message={t(`camera.${status}.${subject}`)}
      />
      {canRequestPermission && <Button label={t('camera.request')} onPress={requestPermission} />}
      {status === 'denied' && (
        <Button
          label={t('common:settings')}
          variant={canRequestPermission ? 'secondary' : 'primary'}
          onPress={() => linking.openSettings()}
        />
      )}
      {status === 'failed' && <Button label={t('common:retry')} onPress={restartPreview} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.sm },
});
