import { useTranslation } from 'react-i18next';

/** Returns a function that picks the current language from a catalog text, `{ 'zh-TW', en }`. */
export function useLocalizer() {
  const { i18n } = useTranslation();
  return (localizedText) => localizedText[i18n.language];
}
