import { useTranslation } from 'react-i18next';

/** Returns a function that names the bank of a 3-digit code, or labels the code of a bank that is not listed. */
export function useBankName() {
  const { t } = useTranslation('prizeAccount');
  return (bankCode) => t([`banks.${bankCode}`, 'unlistedBank'], { bankCode });
}
