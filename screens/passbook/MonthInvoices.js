import { router, useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { DataBanners } from '../../components/DataBanners.js';
import { ErrorState } from '../../components/ErrorState.js';
import { InvoiceList } from '../../components/InvoiceList.js';
import { Skeleton } from '../../components/Skeleton.js';
import { getInvoiceMonthKey } from '../../domain/invoices/invoice.js';
import { useInvoice } from '../../hooks/useInvoice.js';
import { useMonthInvoices } from '../../hooks/useMonthInvoices.js';
import { selectPassbookSelection } from '../../store/passbook.js';
import { RejectedCodeNotice } from '../barcode/RejectedCodeNotice.js';
import { DrawSummaryCard } from '../prizes/DrawSummaryCard.js';
import { ReminderPrompt } from '../prizes/ReminderPrompt.js';
import { MonthCard } from './MonthCard.js';
import { usePassbookRefresh } from './usePassbookRefresh.js';
import { WinsBanner } from './WinsBanner.js';

function EmptyMonth({ status, retry }) {
  const { t } = useTranslation('passbook');
  if (status === 'loading') return <Skeleton />;
  if (status === 'error') return <ErrorState onRetry={retry} />;
  return (
    <Card isCompact>
      <CardHeading
        icon="calendar-outline"
        tone="neutral"
        title={t('emptyMonth.title')}
        subtitle={t('emptyMonth.message')}
      />
      <Button isCompact icon="scan-outline" label={t('empty.action')} onPress={() => router.navigate('/scan')} />
    </Card>
  );
}

function useSelectedMonthKey(monthSummaries) {
  const { monthKey, invoiceId } = useSelector(selectPassbookSelection);
  const { invoice } = useInvoice(invoiceId);
  return monthKey ?? (invoice ? getInvoiceMonthKey(invoice) : Object.keys(monthSummaries).sort().at(-1));
}

export function MonthInvoices({ monthSummaries }) {
  const monthKey = useSelectedMonthKey(monthSummaries);
  const { invoices, status, retry } = useMonthInvoices([monthKey]);
  const refreshPassbook = usePassbookRefresh();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const header = (
    <>
      <DataBanners />
      <RejectedCodeNotice />
      <DrawSummaryCard />
      <MonthCard monthKey={monthKey} monthSummaries={monthSummaries} />
      <WinsBanner />
      <ReminderPrompt />
    </>
  );

  return (
    <InvoiceList
      ref={listRef}
      invoices={invoices}
      header={header}
      emptyState={<EmptyMonth status={status} retry={retry} />}
      onRefresh={refreshPassbook}
    />
  );
}
