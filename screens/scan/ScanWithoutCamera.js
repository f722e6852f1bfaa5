import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { CameraUnavailable } from '../../components/CameraUnavailable.js';
import { Screen } from '../../components/Screen.js';
import { ChoosePhotosButton } from './ChoosePhotosButton.js';

/** Photos need no camera, so their button stays. `children` show their progress and results. */
export function ScanWithoutCamera({ cameraState, isReadingPhotos, onChoosePhotos, children }) {
  const { t } = useTranslation('scan');
  const photoButton = <ChoosePhotosButton variant="outlined" isDisabled={isReadingPhotos} onPress={onChoosePhotos} />;
  return (
    <Screen isTab title={t('common:tabs.scan')} actions={photoButton}>
      {children}
      <CameraUnavailable cameraState={cameraState} subject="receipt">
        <Button variant="secondary" label={t('manualEntry')} onPress={() => router.navigate('/manual-entry')} />
      </CameraUnavailable>
    </Screen>
  );
}
