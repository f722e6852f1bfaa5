import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Illustration } from '../../components/Illustration.js';
import { ListGroup } from '../../components/ListGroup.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { isEligibleWin } from '../../domain/claims.js';
import { getInvoiceId } from '../../domain/invoices/invoice.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useWinningInvoices } from '../../hooks/useWinningInvoices.js';
import { SkippedRowList } from './SkippedRowList.js';

function WinBanner({ drafts }) {
  const { t } = useTranslation('fileImport');
  const { invoices } = useWinningInvoices();
  const fileInvoiceIds = useMemo(() => new Set(drafts.map(getInvoiceId)), [drafts]);
  const count = invoices.filter((invoice) => fileInvoiceIds.has(invoice.id) && isEligibleWin(invoice)).length;
  if (count === 0) return null;

  const action = { label: t('result.viewWins'), onPress: () => router.navigate('/wins') };
  return <Banner tone="gold" icon="trophy-outline" message={t('result.wins', { count })} action={action} />;
}

export function ImportResult({ invoices, result: { addedCount, duplicateCount, skippedRows } }) {
  const { t } = useTranslation('fileImport');
  const { formatNumber } = useFormatters();
  const addedTitle = t('result.added', { count: addedCount, total: formatNumber(addedCount) });

  return (
    <SkippedRowList skippedRows={skippedRows}>
      <Row justify="center">
        <Illustration icon="checkmark" tone="green" />
      </Row>
      <Text role="heading" aria-live="polite" variant="headline" weight="600" align="center">
        {addedCount > 0 ? addedTitle : t('result.nothingNew')}
      </Text>
      <WinBanner drafts={invoices} />
      <ListGroup>
        <DetailRow label={t('result.addedCount')} value={formatNumber(addedCount)} />
        <DetailRow label={t('result.duplicateCount')} value={formatNumber(duplicateCount)} />
        <DetailRow label={t('skippedCount')} value={formatNumber(skippedRows.length)} />
      </ListGroup>
    </SkippedRowList>
  );
}
