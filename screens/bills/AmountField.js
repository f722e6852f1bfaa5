import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField.js';

export function AmountField({ control }) {
  const { t } = useTranslation('bills');
  return <FormField control={control} name="amount" label={t('fields.amount')} keyboardType="number-pad" />;
}
