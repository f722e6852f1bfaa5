import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { NAMESPACES } from '../locales/i18n.js';

/** Returns a function that translates an error code, which any namespace may define as `errors.CODE`. */
export function useErrorTranslator() {
  const { t } = useTranslation();
  return useCallback((code) => t([`errors.${code}`, 'errors.UNKNOWN'], { ns: NAMESPACES }), [t]);
}
