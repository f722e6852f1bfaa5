import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { BankField } from '../../components/BankField.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { FormField } from '../../components/FormField.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { bankAccountSchema } from '../../domain/bankAccounts.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { selectIsOnline } from '../../store/network.js';
import { savePrizeAccount } from '../../store/prizeAccount/thunks.js';
import { StatusBadge } from './StatusBadge.js';
import { useBenefits } from './useBenefits.js';

/** A whole screen that sets the first account, or replaces `account`. */
export function AccountForm({ account, onSaved, onCancel }) {
  const { t } = useTranslation('prizeAccount');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const benefits = useBenefits();
  const isUnset = account.status === 'unset';
  const { control, submit, isSubmitting } = useSchemaForm({
    schema: bankAccountSchema,
    defaultValues: { bankCode: account.bankCode ?? '', accountNumber: '' },
    async onSubmit(values) {
      Keyboard.dismiss();
      await dispatch(savePrizeAccount(values));
      onSaved(values);
    },
  });

  return (
    <Screen
      title={t('title')}
      actions={!isUnset && <Button isCompact variant="text" label={t('common:cancel')} onPress={onCancel} />}
      footer={<Button label={t('continue')} isLoading={isSubmitting} isDisabled={!isOnline} onPress={submit} />}
    >
      <OfflineBanner message={t('offline')} />
      <Card isCompact>
        <CardHeading
          icon="business-outline"
          tone="gold"
          title={isUnset ? t('automaticPayout') : t('change')}
          trailing={isUnset && <StatusBadge status={account.status} />}
        />
        <Text variant="footnote" color="secondary">
          {t('instructions')}
        </Text>
      </Card>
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
      <SectionHeader title={t('howItWorks')} />
      <ListGroup>
        {benefits.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </ListGroup>
      <DiscardGuard control={control} />
    </Screen>
  );
}
