import { useTranslation } from 'react-i18next';
import { BankField } from '../../components/BankField.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { FormField } from '../../components/FormField.js';
import { Screen } from '../../components/Screen.js';
import { useCloseScreen } from '../../components/useCloseScreen.js';
import { CODE_INPUT_PROPS } from '../../constants/keyboard.js';
import { debitAccountSchema } from '../../domain/bills/debitAccount.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useAddBankAccountMutation } from '../../store/bills/api.js';
import { AvailabilityBanner } from './AvailabilityBanner.js';
import { BillsGate } from './BillsGate.js';
import { useBillPayAvailability } from './useBillPayAvailability.js';

function BankAccountForm() {
  const { t } = useTranslation('bills');
  const { isAvailable } = useBillPayAvailability();
  const closeScreen = useCloseScreen();
  const [addBankAccount] = useAddBankAccountMutation();
  const { control, submit, isSubmitting } = useSchemaForm({
    schema: debitAccountSchema,
    defaultValues: { bankCode: '', accountNumber: '', nationalId: '' },
    fieldsByErrorCode: { BANK_ACCOUNT_EXISTS: 'accountNumber', BANK_ACCOUNT_REJECTED: 'accountNumber' },
    async onSubmit(account) {
      await addBankAccount(account).unwrap();
      closeScreen();
    },
  });

  return (
    <Screen
      title={t('accounts.add')}
      footer={
        <Button label={t('accounts.submit')} isLoading={isSubmitting} isDisabled={!isAvailable} onPress={submit} />
      }
    >
      <AvailabilityBanner />
      <BankField control={control} name="bankCode" />
      <FormField
        control={control}
        name="accountNumber"
        label={t('accounts.number')}
        hint={t('accounts.numberHint')}
        keyboardType="number-pad"
        autoComplete="off"
        isMonospace
      />
      <FormField
        control={control}
        name="nationalId"
        label={t('accounts.nationalId')}
        hint={t('accounts.nationalIdHint')}
        returnKeyType="done"
        onSubmitEditing={submit}
        {...CODE_INPUT_PROPS}
      />
      <Banner icon="lock-closed-outline" message={t('accounts.privacy')} />
      <DiscardGuard control={control} />
    </Screen>
  );
}

export function AddBankAccountScreen() {
  return (
    <BillsGate>
      <BankAccountForm />
    </BillsGate>
  );
}
