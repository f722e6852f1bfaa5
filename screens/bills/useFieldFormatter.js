import { useTranslation } from 'react-i18next';
import { FIELD_OPTIONS } from '../../domain/bills/billSchema.js';
import { COUNTIES_BY_CODE } from '../../domain/districts/districts.js';
import { useBankName } from '../../hooks/useBankName.js';

/** Returns a function that converts the value of a bill's field to the text that the user sees. */
export function useFieldFormatter() {
  const { t, i18n } = useTranslation('bills');
  const getBankName = useBankName();

  return (fieldName, value) => {
    if (fieldName === 'issuerCode') return getBankName(value);
    if (fieldName === 'countyCode') return COUNTIES_BY_CODE[value][i18n.language === 'en' ? 'nameEn' : 'name'];
    return fieldName in FIELD_OPTIONS ? t(`options.${value}`) : value;
  };
}
