import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../hooks/useToast.js';
import { editInvoice } from '../../store/invoices/thunks.js';

export function useClaimToggle() {
  const { t } = useTranslation('prizes');
  const dispatch = useDispatch();
  const { showUndo, showError } = useToast();

  function markUnclaimed(invoice) {
    dispatch(editInvoice(invoice.id, { claimedAt: null })).catch(showError);
  }

  async function markClaimed(invoice) {
    try {
      await dispatch(editInvoice(invoice.id, { claimedAt: new Date().toISOString() }));
      showUndo(t('markedClaimed'), () => markUnclaimed(invoice));
    } catch (error) {
      showError(error);
    }
  }

  return { markClaimed, markUnclaimed };
}
