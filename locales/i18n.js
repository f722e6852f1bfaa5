import { createInstance } from 'i18next';
import { namespaces as englishNamespaces } from './en/index.js';
import { namespaces as chineseNamespaces } from './zh-TW/index.js';

// Hermes has no Intl.PluralRules, so i18next applies English plural rules to every language there.
// Chinese plural keys therefore have no `_other` suffix: i18next falls back to the bare key for any count.
export const RESOURCES = { en: englishNamespaces, 'zh-TW': chineseNamespaces };
export const NAMESPACES = Object.keys(englishNamespaces);

/** Returns `languageSetting`, or for "system" the first supported language of expo-localization's `deviceLocales`. */
export function resolveLanguage(languageSetting, deviceLocales) {
  if (languageSetting !== 'system') return languageSetting;
  const supportedLocale = deviceLocales.find(({ languageCode }) => ['zh', 'en'].includes(languageCode));
  return supportedLocale?.languageCode === 'zh' ? 'zh-TW' : 'en';
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: RESOURCES,
    ns: NAMESPACES,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders interpolated values as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
