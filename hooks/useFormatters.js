import { useTranslation } from 'react-i18next';
import { getFormatters } from '../locales/formatters.js';

export function useFormatters() {
  const { i18n } = useTranslation();
  return getFormatters(i18n.language);
}
