import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow.js';
import { ListGroup } from '../../components/ListGroup.js';
import { BILL_FIELDS } from '../../domain/bills/billSchema.js';
import { useBankName } from '../../hooks/useBankName.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { formatLastDigits } from '../../locales/formatLastDigits.js';
import { useFieldFormatter } from './useFieldFormatter.js';

/** The rows of a review or a receipt. Before it is sent, a `payment` has no `createdAt` and no `receiptNumber`. */
export function BillDetails({ payment }) {
  const { t } = useTranslation('bills');
  const { formatDate, formatDateTime } = useFormatters();
  const formatField = useFieldFormatter();
  const getBankName = useBankName();
  const { billType, reference, dueDate, details, bankCode, accountMasked, createdAt, receiptNumber } = payment;
  const getLabel = (name) => t(`fields.${name}`, { context: billType });

  return (
    <ListGroup>
      <DetailRow label={getLabel('billType')} value={t(`types.${billType}`)} />
      {BILL_FIELDS[billType]
        .filter((name) => name in details)
        .map((name) => (
          <DetailRow key={name} label={getLabel(name)} value={formatField(name, details[name])} />
        ))}
      {reference !== details.plateNumber && <DetailRow label={getLabel('reference')} value={reference} isMonospace />}
      {dueDate && <DetailRow label={getLabel('dueDate')} value={formatDate(dueDate)} />}
      <DetailRow label={getLabel('account')} value={`${getBankName(bankCode)} ${formatLastDigits(accountMasked)}`} />
      {createdAt && <DetailRow label={getLabel('createdAt')} value={formatDateTime(createdAt)} />}
      {Boolean(receiptNumber) && <DetailRow label={getLabel('receiptNumber')} value={receiptNumber} isMonospace />}
    </ListGroup>
  );
}
