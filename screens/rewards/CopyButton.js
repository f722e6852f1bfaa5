import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useToast } from '../../hooks/useToast.js';

export function CopyButton({ text, ...buttonProps }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showMessage, showError } = useToast();
  return (
    <Button
      variant="secondary"
      icon="copy-outline"
      label={t('copy')}
      onPress={() => clipboard.copyText(text).then(() => showMessage(t('copied')), showError)}
      {...buttonProps}
    />
  );
}
