import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../hooks/useToast.js';
import { editInvoice } from '../../store/invoices/thunks.js';

export function useClaimToggle(invoice) {
  const { t } = useTranslation('prizes');
  const dispatch = useDispatch();
  const { showUndo, showError } = useToast();

  function markUnclaimed() {
    dispatch(editInvoice(invoice.id, { claimedAt: null })).catch(showError);
  }

  async function markClaimed() {
    try {
      await dispatch(editInvoice(invoice.id, { claimedAt: new Date().toISOString() }));
      showUndo(t('markedClaimed'), markUnclaimed);
    } catch (error) {
      showError(error);
    }
  }

  return { markClaimed, markUnclaimed };
}
