import { useTranslation } from 'react-i18next';

const NAME_GETTERS_BY_LANGUAGE = {
  en: {
    getName: ({ nameEn }) => nameEn,
    getShortName: ({ nameEn }) => nameEn.replace(/ (District|Township|City|County)$/, ''),
  },
  'zh-TW': {
    getName: ({ name }) => name,
    getShortName: ({ name }) => (name.length > 2 ? name.slice(0, -1) : name),
  },
};

/** Returns `{ getName, getShortName }`, each of which takes a county or a district. */
export function useRegionNames() {
  const { i18n } = useTranslation();
  return NAME_GETTERS_BY_LANGUAGE[i18n.language];
}
