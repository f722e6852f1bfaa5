import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BankField } from '../../components/BankField.js';
import { CalendarButton } from '../../components/CalendarButton.js';
import { FormField } from '../../components/FormField.js';
import { CODE_INPUT_PROPS } from '../../constants/keyboard.js';
import { BILL_FIELDS, FIELD_OPTIONS } from '../../domain/bills/billSchema.js';
import { addDays, parseDate } from '../../domain/dates.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToday } from '../../hooks/useToday.js';
import { AmountField } from './AmountField.js';
import { OptionField } from './OptionField.js';
import { useFieldFormatter } from './useFieldFormatter.js';

const CALENDAR_DAY_COUNT = 366;
const INPUT_PROPS = {
  phoneNumber: { isMonospace: true, keyboardType: 'phone-pad', autoComplete: 'tel' },
  waterNumber: CODE_INPUT_PROPS,
  plateNumber: { ...CODE_INPUT_PROPS, placeholder: 'ABC-1234' },
  reference: CODE_INPUT_PROPS,
};

function DueDateField({ control, name, label }) {
  const { t } = useTranslation('manualEntry');
  const { formatDate } = useFormatters();
  const today = useToday();
  const { field } = useController({ control, name });
  const date = parseDate(field.value);
  return (
    <FormField
      control={control}
      name={name}
      label={label}
      placeholder={t('fields.datePlaceholder')}
      hint={date ? formatDate(date) : undefined}
      keyboardType="number-pad"
      trailing={
        <CalendarButton
          date={date ?? today}
          maxDate={addDays(date ?? today, CALENDAR_DAY_COUNT)}
          onSelect={field.onChange}
        />
      }
    />
  );
}

function BillField({ control, billType, name }) {
  const { t } = useTranslation('bills');
  const formatField = useFieldFormatter();
  const fieldProps = { control, name, label: t(`fields.${name}`, { context: billType }) };

  if (name === 'dueDate') return <DueDateField {...fieldProps} />;
  if (name === 'issuerCode') return <BankField {...fieldProps} />;
  if (name in FIELD_OPTIONS) {
    const options = FIELD_OPTIONS[name].map((value) => ({ value, label: formatField(name, value) }));
    return <OptionField {...fieldProps} options={options} />;
  }
  const hint = name === 'reference' ? t('form.referenceHint', { context: billType }) : undefined;
  return <FormField {...fieldProps} {...INPUT_PROPS[name]} hint={hint} />;
}

export function TypedBillFields({ control, billType }) {
  return (
    <>
      {BILL_FIELDS[billType].map((name) => (
        <BillField key={name} control={control} billType={billType} name={name} />
      ))}
      <AmountField control={control} />
    </>
  );
}
