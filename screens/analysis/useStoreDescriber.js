import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSellerResolver } from '../../store/sellers/selectors.js';

/** Returns a function from an invoice to its store's `{ name, category }`, neither of which is null. */
export function useStoreDescriber() {
  const { t } = useTranslation('analysis');
  const resolveSeller = useSelector(selectSellerResolver);
  return (invoice) => {
    const { storeName, category } = resolveSeller(invoice);
    const fallbackName = invoice.sellerId ? t('unnamedStore', { sellerId: invoice.sellerId }) : t('unknownStore');
    return { name: storeName ?? fallbackName, category: category ?? 'other' };
  };
}
