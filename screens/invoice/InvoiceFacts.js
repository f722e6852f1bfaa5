import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { DetailRow } from '../../components/DetailRow.js';
import { ListGroup } from '../../components/ListGroup.js';
import { useCarrierLabels } from '../../hooks/useCarrierLabels.js';
import { useToast } from '../../hooks/useToast.js';
import { editInvoice } from '../../store/invoices/thunks.js';
import { selectRecord } from '../../store/records/slice.js';
import { saveRecords } from '../../store/records/thunks.js';
import { selectSellerResolver } from '../../store/sellers/selectors.js';
import { CategorySheet } from './CategorySheet.js';
import { StoreNameSheet } from './StoreNameSheet.js';

/** Returns a function that saves a store name or category: for every invoice of the seller, when its ID is known. */
function useSellerEditor({ id, sellerId }) {
  const dispatch = useDispatch();
  const preference = useSelector((state) => selectRecord(state, 'sellerPreferences', sellerId));
  return (changes) => {
    if (!sellerId) return dispatch(editInvoice(id, changes));
    return dispatch(
      saveRecords('sellerPreferences', [{ id: sellerId, storeName: null, category: null, ...preference, ...changes }]),
    );
  };
}

export function InvoiceFacts({ invoice }) {
  const { t } = useTranslation('invoice');
  const { showError } = useToast();
  const { storeName, category } = useSelector(selectSellerResolver)(invoice);
  const editSeller = useSellerEditor(invoice);
  const carrierName = useCarrierLabels().get(invoice.carrierId) ?? invoice.carrierName;
  const [openSheet, setOpenSheet] = useState(null);

  function selectCategory(selectedCategory) {
    setOpenSheet(null);
    editSeller({ category: selectedCategory }).catch(showError);
  }

  return (
    <>
      <ListGroup>
        <DetailRow
          label={t('store')}
          value={storeName ?? t('nameStore')}
          color={storeName ? 'text' : 'accentText'}
          onPress={() => setOpenSheet('storeName')}
        />
        <DetailRow
          label={t('category')}
          value={t(`common:categories.${category ?? 'other'}`)}
          onPress={() => setOpenSheet('category')}
        />
        <DetailRow
          isMonospace={invoice.sellerId !== null}
          label={t('sellerId')}
          value={invoice.sellerId ?? t('notRecorded')}
          color={invoice.sellerId ? 'text' : 'secondary'}
        />
        {invoice.buyerId && <DetailRow isMonospace label={t('buyerId')} value={invoice.buyerId} />}
        {invoice.randomCode && <DetailRow isMonospace label={t('randomCode')} value={invoice.randomCode} />}
        <DetailRow label={t('carrier')} value={carrierName ?? t(`sources.${invoice.source}`)} />
      </ListGroup>
      <StoreNameSheet
        isVisible={openSheet === 'storeName'}
        storeName={storeName}
        sellerId={invoice.sellerId}
        onSave={editSeller}
        onClose={() => setOpenSheet(null)}
      />
      <CategorySheet
        isVisible={openSheet === 'category'}
        category={category ?? 'other'}
        onSelect={selectCategory}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
