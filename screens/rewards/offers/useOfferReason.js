import { useTranslation } from 'react-i18next';

/** Returns the sentence that names the purchase which prompted `offer`. */
export function useOfferReason({ triggerStoreName, merchantCategory }) {
  const { t } = useTranslation('rewards');
  return triggerStoreName
    ? t('offers.reasonStore', { store: triggerStoreName })
    : t('offers.reasonCategory', { category: t(`common:categories.${merchantCategory}`) });
}
