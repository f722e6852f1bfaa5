import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.js';

export function ChoosePhotosButton(props) {
  const { t } = useTranslation('scan');
  return <IconButton icon="images-outline" label={t('choosePhotos')} {...props} />;
}
