import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { BottomSheet } from '../../components/BottomSheet.js';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { summarizeBill } from '../../domain/bills/billSchema.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToast } from '../../hooks/useToast.js';
import { useToday } from '../../hooks/useToday.js';
import { usePayBillMutation } from '../../store/bills/api.js';
import { AvailabilityBanner } from './AvailabilityBanner.js';
import { BillDetails } from './BillDetails.js';
import { useBillPayAvailability } from './useBillPayAvailability.js';

// After one of these the server may have recorded the payment. Any other error is a refusal.
const UNKNOWN_OUTCOME_CODES = ['NETWORK_ERROR', 'TIMEOUT', 'INTERNAL_ERROR'];

/** Confirms and sends one payment. It is mounted for one review, so each retry has the same Idempotency-Key. */
export function ReviewSheet({ bill, account, onClose }) {
  const { t } = useTranslation('bills');
  const { formatMoney } = useFormatters();
  const { crypto } = useServices();
  const { showError } = useToast();
  const today = useToday();
  const { isAvailable } = useBillPayAvailability();
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const [payBill, { isLoading, isSuccess, isError }] = usePayBillMutation();
  const summary = summarizeBill(bill);
  const amountText = formatMoney(summary.amount);
  const isOverdue = summary.dueDate !== null && summary.dueDate < today;

  async function sendPayment() {
    const { data: payment, error } = await payBill({ idempotencyKey, bankAccountId: account.id, bill });
    if (payment) {
      router.replace(`/bills/${payment.id}`);
    } else if (!UNKNOWN_OUTCOME_CODES.includes(error.code)) {
      showError(error);
      onClose();
    }
  }

  return (
    <BottomSheet isVisible={!isSuccess} title={t('review.title')} onClose={isLoading ? noop : onClose}>
      <Text variant="display" align="center" isNumeric>
        {amountText}
      </Text>
      <BillDetails payment={{ ...summary, ...account }} />
      <AvailabilityBanner />
      {isOverdue && <Banner tone="orange" icon="warning-outline" message={t('review.overdue')} />}
      {isError && <Banner tone="orange" icon="time-outline" message={t('review.unconfirmed')} />}
      <Button
        label={isError ? t('common:retry') : t('review.pay', { amount: amountText })}
        isLoading={isLoading}
        isDisabled={!isAvailable}
        onPress={sendPayment}
      />
      <Text variant="caption" color="secondary" align="center">
        {t('review.finality')}
      </Text>
    </BottomSheet>
  );
}
