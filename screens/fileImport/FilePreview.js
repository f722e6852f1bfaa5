import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge.js';
import { DetailRow } from '../../components/DetailRow.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { createInvoice } from '../../domain/invoices/invoice.js';
import { summarizeInvoices } from '../../domain/invoices/totals.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { SkippedRowList } from './SkippedRowList.js';

const PREVIEW_INVOICE_COUNT = 5;

function PreviewRow({ invoice: { number, date, storeName, amount, isVoid, isDonated } }) {
  const { t } = useTranslation('fileImport');
  const { formatDate, formatInvoiceNumber, formatMoney } = useFormatters();
  const amountText = (
    <Text weight="600" isNumeric>
      {amount === null ? '—' : formatMoney(amount)}
    </Text>
  );
  return (
    <ListRow
      title={storeName ?? formatInvoiceNumber(number)}
      subtitle={`${formatDate(date)} · ${formatInvoiceNumber(number)}`}
      trailing={isVoid || isDonated ? <Badge label={isVoid ? t('void') : t('donated')} /> : amountText}
      lineCount={1}
    />
  );
}

function summarizeDrafts(drafts) {
  const dates = drafts.map(({ date }) => date).sort();
  const { total } = summarizeInvoices(drafts.map((draft) => createInvoice(draft)));
  return { total, startDate: dates[0], endDate: dates.at(-1) };
}

export function FilePreview({ file: { name, invoices, skippedRows } }) {
  const { t } = useTranslation('fileImport');
  const { formatDate, formatMoney, formatNumber } = useFormatters();
  const { total, startDate, endDate } = useMemo(() => summarizeDrafts(invoices), [invoices]);
  const hasInvoices = invoices.length > 0;

  return (
    <SkippedRowList skippedRows={skippedRows}>
      <ListGroup>
        <ListRow icon="document-text-outline" tone="accent" title={name} subtitle={t('notSavedYet')} lineCount={2} />
        <DetailRow label={t('invoiceCount')} value={formatNumber(invoices.length)} />
        {hasInvoices && <DetailRow label={t('dates')} value={`${formatDate(startDate)} – ${formatDate(endDate)}`} />}
        {hasInvoices && <DetailRow label={t('total')} value={formatMoney(total)} />}
        {skippedRows.length > 0 && <DetailRow label={t('skippedCount')} value={formatNumber(skippedRows.length)} />}
      </ListGroup>
      {hasInvoices && <SectionHeader title={t('preview')} />}
      <ListGroup>
        {invoices.slice(0, PREVIEW_INVOICE_COUNT).map((invoice, index) => (
          <PreviewRow key={index} invoice={invoice} />
        ))}
      </ListGroup>
    </SkippedRowList>
  );
}
