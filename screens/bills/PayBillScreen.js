import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SEGMENT_COUNT } from '../../domain/bills/billBarcodes.js';
import { BILL_FIELDS, BILL_TYPES, billSchema } from '../../domain/bills/billSchema.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useGetBankAccountsQuery, useGetPaymentQuery } from '../../store/bills/api.js';
import { AccountPicker } from './AccountPicker.js';
import { AvailabilityBanner } from './AvailabilityBanner.js';
import { BillsGate } from './BillsGate.js';
import { ReviewSheet } from './ReviewSheet.js';
import { ScannedBillFields } from './ScannedBillFields.js';
import { TypedBillFields } from './TypedBillFields.js';
import { useBillPayAvailability } from './useBillPayAvailability.js';

const SOURCES = ['scan', 'manual'];

function getDefaultValues(billType) {
  return {
    // A top-up usually has no paper to scan.
    source: billType === 'tollTag' ? 'manual' : 'scan',
    billType,
    barcodes: Array(SEGMENT_COUNT).fill(''),
    amount: '',
    ...Object.fromEntries(BILL_FIELDS[billType].map((name) => [name, ''])),
  };
}

function getRetryValues({ reference, dueDate, amount, details }) {
  return {
    source: details.barcodes ? 'scan' : 'manual',
    reference,
    dueDate: dueDate ?? '',
    amount: String(amount),
    ...details,
  };
}

function BillForm({ billType, failedPayment }) {
  const { t } = useTranslation('bills');
  const { isAvailable } = useBillPayAvailability();
  const accountsQuery = useGetBankAccountsQuery();
  const [chosenAccountId, setChosenAccountId] = useState(null);
  const account = accountsQuery.data?.find(({ id }) => id === chosenAccountId) ?? accountsQuery.data?.[0];
  // The `{ bill, account }` under review. It is fixed, so that a refetch cannot change what the user confirms.
  const [review, setReview] = useState(null);
  const form = useSchemaForm({
    schema: billSchema,
    defaultValues: { ...getDefaultValues(billType), ...(failedPayment && getRetryValues(failedPayment)) },
    onSubmit(bill) {
      Keyboard.dismiss();
      setReview({ bill, account });
    },
  });
  const [source, barcodes] = useWatch({ control: form.control, name: ['source', 'barcodes'] });
  const isScanning = source === 'scan' && barcodes.includes('');

  function closeReview() {
    setReview(null);
    // Clears `isSubmitSuccessful`, which has turned off the discard guard.
    form.reset(undefined, { keepValues: true, keepDirty: true });
  }

  const addAccountAction = {
    label: t('accounts.add'),
    // A new account is missing from the list until the refetch ends.
    isLoading: accountsQuery.isFetching,
    isDisabled: !isAvailable,
    onPress: () => router.navigate('/bills/add-account'),
  };
  const reviewAction = { label: t('form.review'), isDisabled: !isAvailable || !account, onPress: form.submit };
  const nextAction = accountsQuery.data?.length === 0 ? addAccountAction : reviewAction;

  return (
    <Screen title={t(`types.${billType}`)} footer={!isScanning && <Button {...nextAction} />}>
      <AvailabilityBanner />
      <SegmentedControl
        options={SOURCES.map((value) => ({ value, label: t(`form.sources.${value}`) }))}
        value={source}
        onChange={(value) => form.setValue('source', value)}
      />
      {source === 'scan' ? (
        <ScannedBillFields form={form} billType={billType} />
      ) : (
        <TypedBillFields control={form.control} billType={billType} />
      )}
      {!isScanning && <AccountPicker query={accountsQuery} account={account} onSelect={setChosenAccountId} />}
      {review && <ReviewSheet {...review} onClose={closeReview} />}
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

/** With the parameter `failedPaymentId`, the form starts from that payment, which its receipt has just loaded. */
export function PayBillScreen() {
  const { billType, failedPaymentId } = useLocalSearchParams();
  const { data: failedPayment } = useGetPaymentQuery(failedPaymentId, { skip: !failedPaymentId });
  if (!BILL_TYPES.includes(billType)) return <Redirect href="/bills" />;
  return (
    <BillsGate>
      <BillForm key={failedPayment?.id ?? billType} billType={billType} failedPayment={failedPayment} />
    </BillsGate>
  );
}
