import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet.js';
import { Button } from '../../components/Button.js';
import { InvoiceNumber } from '../../components/InvoiceNumber.js';
import { Row } from '../../components/Row.js';
import { SPACING } from '../../constants/layout.js';
import { useInvoice } from '../../hooks/useInvoice.js';
import { PrizeResultCard } from '../prizes/PrizeResultCard.js';

export function SaveResultSheet({ invoice: savedInvoice, isDuplicate, onClose }) {
  const { t } = useTranslation('manualEntry');
  // The result changes when the numbers of an older period arrive after the save.
  const invoice = useInvoice(savedInvoice.id).invoice ?? savedInvoice;

  function openInvoice() {
    onClose();
    router.navigate(`/invoice/${invoice.id}`);
  }

  return (
    <BottomSheet isVisible title={t(isDuplicate ? 'result.duplicate' : 'result.saved')} onClose={onClose}>
      <Row justify="center">
        <InvoiceNumber invoice={invoice} />
      </Row>
      <PrizeResultCard invoice={invoice} />
      <Row gap={SPACING.sm}>
        <Button variant="secondary" label={t('result.open')} onPress={openInvoice} style={{ flex: 1 }} />
        <Button label={t('result.next')} onPress={onClose} style={{ flex: 1 }} />
      </Row>
    </BottomSheet>
  );
}
