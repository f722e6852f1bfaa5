import { ListRow } from '../../components/ListRow.js';
import { useBankName } from '../../hooks/useBankName.js';
import { formatLastDigits } from '../../locales/formatLastDigits.js';

export function BankAccountRow({ account: { bankCode, accountMasked }, ...rowProps }) {
  const getBankName = useBankName();
  return (
    <ListRow
      icon="business-outline"
      tone="accent"
      title={getBankName(bankCode)}
      subtitle={formatLastDigits(accountMasked)}
      {...rowProps}
    />
  );
}
