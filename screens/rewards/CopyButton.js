import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { useCopyText } from '../../hooks/useCopyText.js';

export function CopyButton({ text, ...buttonProps }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <Button variant="secondary" icon="copy-outline" label={t('copy')} onPress={() => copyText(text)} {...buttonProps} />
  );
}
