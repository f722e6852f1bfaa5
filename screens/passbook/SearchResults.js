import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { InvoiceList } from '../../components/InvoiceList.js';
import { Skeleton } from '../../components/Skeleton.js';
import { summarizeInvoices } from '../../domain/invoices/totals.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useInvoiceSearch } from '../../hooks/useInvoiceSearch.js';

export function SearchResults({ query }) {
  const { t } = useTranslation('passbook');
  const { formatMoney } = useFormatters();
  const { invoices, isSearching, isError, retry } = useInvoiceSearch(query);
  const { total } = useMemo(() => summarizeInvoices(invoices), [invoices]);
  if (isError) return <ErrorState onRetry={retry} />;

  const summary = isSearching
    ? t('searching')
    : t('searchSummary', { count: invoices.length, total: formatMoney(total) });
  const noResults = (
    <EmptyState
      illustration={{ icon: 'search' }}
      title={t('noResults.title')}
      message={t('noResults.message', { query })}
    />
  );

  return (
    <InvoiceList
      hasYear
      invoices={invoices}
      header={invoices.length > 0 && <Banner icon="search-outline" message={summary} />}
      emptyState={isSearching ? <Skeleton /> : noResults}
    />
  );
}
