import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import { useInvoice } from '../../hooks/useInvoice.js';
import { useToast } from '../../hooks/useToast.js';
import { deleteInvoice, restoreInvoice } from '../../store/invoices/thunks.js';
import { passbookInvoiceSelected } from '../../store/passbook.js';
import { PrizeResultCard } from '../prizes/PrizeResultCard.js';
import { InvoiceExtraPrize } from '../rewards/InvoiceExtraPrize.js';
import { CorrectionSheet } from './CorrectionSheet.js';
import { InvoiceFacts } from './InvoiceFacts.js';
import { MissingInvoice } from './MissingInvoice.js';
import { NoteForm } from './NoteForm.js';
import { ReceiptCard } from './ReceiptCard.js';

const CORRECTABLE_SOURCES = ['manual', 'ocr'];

export function InvoiceDetailScreen() {
  const { t } = useTranslation('invoice');
  const dispatch = useDispatch();
  const closeScreen = useCloseScreen();
  const { showUndo, showError, showMessage } = useToast();
  const { invoice: storedInvoice, status, retry } = useInvoice(useLocalSearchParams().id);
  const [invoiceToCorrect, setInvoiceToCorrect] = useState(null);
  const [isDeleting, setIsDeleting] = useState(false);
  // A corrected number deletes the stored invoice before the route has the new ID.
  const invoice = storedInvoice ?? invoiceToCorrect;

  async function handleDelete() {
    setIsDeleting(true);
    try {
      await dispatch(deleteInvoice(invoice.id));
      closeScreen();
      showUndo(t('deleted'), () => dispatch(restoreInvoice(invoice)).catch(showError));
    } catch (error) {
      setIsDeleting(false);
      showError(error);
    }
  }

  function handleCorrected({ invoice: correctedInvoice, isDuplicate }) {
    setInvoiceToCorrect(null);
    dispatch(passbookInvoiceSelected(correctedInvoice.id));
    router.setParams({ id: correctedInvoice.id });
    showMessage(t(isDuplicate ? 'correction.merged' : 'correction.saved'));
  }

  if (!invoice) {
    return <Screen title={t('title')}>{!isDeleting && <MissingInvoice status={status} retry={retry} />}</Screen>;
  }

  const actions = (
    <>
      {CORRECTABLE_SOURCES.includes(invoice.source) && (
        <IconButton icon="create-outline" label={t('correction.title')} onPress={() => setInvoiceToCorrect(invoice)} />
      )}
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('delete')}
        isDisabled={isDeleting}
        onPress={handleDelete}
      />
    </>
  );

  return (
    <Screen title={t('title')} actions={actions}>
      <PrizeResultCard invoice={invoice} hasClaimButton />
      <InvoiceExtraPrize invoice={invoice} />
      <ReceiptCard invoice={invoice} />
      <InvoiceFacts invoice={invoice} />
      <NoteForm invoice={invoice} />
      <CorrectionSheet
        isVisible={invoiceToCorrect !== null}
        invoice={invoice}
        onCorrected={handleCorrected}
        onClose={() => setInvoiceToCorrect(null)}
      />
    </Screen>
  );
}
