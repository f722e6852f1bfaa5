import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { BankField } from '../../components/BankField.js';
import { Button } from '../../components/Button.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { FormField } from '../../components/FormField.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { bankAccountSchema } from '../../domain/bankAccounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { selectIsOnline } from '../../store/network.js';
import { savePrizeAccount } from '../../store/prizeAccount/thunks.js';
import { useBenefits } from './useBenefits.js';

export function AccountForm({ bankCode = '', onSaved, onCancel }) {
  const { t } = useTranslation('prizeAccount');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const benefits = useBenefits();
  const { control, submit, isSubmitting } = useSchemaForm({
    schema: bankAccountSchema,
    defaultValues: { bankCode, accountNumber: '' },
    async onSubmit(values) {
      Keyboard.dismiss();
      await dispatch(savePrizeAccount(values));
      onSaved(values);
    },
  });

  return (
    <>
      <OfflineBanner message={t('offline')} />
      <Text variant="paragraph" color="secondary">
        {t('instructions')}
      </Text>
      <BankField control={control} name="bankCode" />
      <FormField
        control={control}
        name="accountNumber"
        label={t('accountNumber')}
        hint={t('accountNumberHint')}
        inputMode="numeric"
        autoComplete="off"
        isMonospace
      />
      <Button label={t('continue')} isLoading={isSubmitting} isDisabled={!isOnline} onPress={submit} />
      {onCancel && <Button variant="text" label={t('common:cancel')} onPress={onCancel} />}
      <SectionHeader title={t('howItWorks')} />
      <ListGroup>
        {benefits.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </ListGroup>
      <DiscardGuard control={control} />
    </>
  );
}
