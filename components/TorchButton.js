import { useTranslation } from 'react-i18next';
import { FIXED_COLORS } from '../constants/colors.js';
import { IconButton } from './IconButton.js';

/** @param cameraState The result of `useCamera`. */
export function TorchButton({ cameraState: { isTorchOn, toggleTorch } }) {
  const { t } = useTranslation('scan');
  return (
    <IconButton
      role="switch"
      aria-checked={isTorchOn}
      variant="glass"
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      label={t('torch')}
      color={isTorchOn ? FIXED_COLORS.black : undefined}
      style={isTorchOn && { backgroundColor: FIXED_COLORS.white }}
      onPress={toggleTorch}
    />
  );
}
