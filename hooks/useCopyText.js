import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext.js';
import { useToast } from './useToast.js';

/** Returns a function that copies text to the clipboard and confirms it in a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showMessage, showError } = useToast();
  return (text) => clipboard.copyText(text).then(() => showMessage(t('copied')), showError);
}
