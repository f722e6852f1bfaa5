import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { DataBanners } from '../../components/DataBanners.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { InvoiceList } from '../../components/InvoiceList.js';
import { Skeleton } from '../../components/Skeleton.js';
import { useMonthInvoices } from '../../hooks/useMonthInvoices.js';
import { selectPassbookMonthKey } from '../../store/passbook.js';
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
    <EmptyState illustration={{ icon: 'calendar' }} title={t('emptyMonth.title')} message={t('emptyMonth.message')} />
  );
}

export function MonthInvoices({ monthSummaries }) {
  const monthKey = useSelector(selectPassbookMonthKey) ?? Object.keys(monthSummaries).sort().at(-1);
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
