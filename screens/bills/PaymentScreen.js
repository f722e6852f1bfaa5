import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { IconTile } from '../../components/IconTile.js';
import { goBack } from '../../components/navigation.js';
import { QueryContent } from '../../components/QueryContent.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useGetPaymentQuery } from '../../store/bills/api.js';
import { PAYMENT_STATUS_BADGES } from './billAppearance.js';
import { BillDetails } from './BillDetails.js';
import { BillsGate } from './BillsGate.js';
import { usePendingRefetch } from './usePendingRefetch.js';

// For the other bill types the user chooses the kind of carrier.
const CARRIER_KINDS = { water: 'utility', telecom: 'telecom', creditCard: 'creditCard' };

function Receipt({ payment }) {
  const { t } = useTranslation('bills');
  const { formatMoney } = useFormatters();
  const { status, amount, failureCode, invoiceLinked } = payment;
  return (
    <>
      <View aria-live="polite" style={styles.result}>
        <IconTile {...PAYMENT_STATUS_BADGES[status]} size={60} />
        <Text role="heading" variant="title" style={styles.heading}>
          {t(`result.${status}`)}
        </Text>
        <Text variant="display" isNumeric>
          {formatMoney(amount)}
        </Text>
      </View>
      {status === 'submitted' && <Banner tone="orange" icon="time-outline" message={t('result.pendingHint')} />}
      {status === 'failed' && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          message={t('result.failedHint', { reason: t(`failures.${failureCode}`) })}
        />
      )}
      {invoiceLinked && <Banner tone="green" icon="link" message={t('result.linked')} />}
      <BillDetails payment={payment} />
    </>
  );
}

function NextStepButton({ payment: { id, billType, status, invoiceLinked } }) {
  const { t } = useTranslation('bills');
  if (status === 'failed') {
    const href = { pathname: '/bills/pay', params: { billType, failedPaymentId: id } };
    return <Button label={t('common:retry')} onPress={() => router.replace(href)} />;
  }
  if (status === 'paid' && !invoiceLinked) {
    const href = { pathname: '/carriers/link', params: { billId: id, kind: CARRIER_KINDS[billType] } };
    return <Button icon="link" label={t('result.link')} onPress={() => router.navigate(href)} />;
  }
  return null;
}

function PaymentResult() {
  const { t } = useTranslation('bills');
  const { id } = useLocalSearchParams();
  const query = useGetPaymentQuery(id);
  usePendingRefetch(query, [query.data]);

  const footer = query.data && (
    <>
      <NextStepButton payment={query.data} />
      <Button variant="secondary" label={t('common:done')} onPress={() => goBack()} />
    </>
  );
  return (
    <Screen title={t('result.title')} footer={footer} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<Skeleton cardHeight={150} />}>
        {(payment) => <Receipt payment={payment} />}
      </QueryContent>
    </Screen>
  );
}

export function PaymentScreen() {
  return (
    <BillsGate>
      <PaymentResult />
    </BillsGate>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', paddingVertical: SPACING.sm },
  heading: { marginTop: SPACING.md },
});
