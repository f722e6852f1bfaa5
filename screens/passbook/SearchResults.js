import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { InvoiceList } from '../../components/InvoiceList.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { summarizeInvoices } from '../../domain/invoices/totals.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useInvoiceSearch } from '../../hooks/useInvoiceSearch.js';

export function SearchResults({ query }) {
  const { t } = useTranslation('passbook');
  const { formatMoney } = useFormatters();
  const { invoices, isSearching, isError, retry } = useInvoiceSearch(query);
  const { total } = useMemo(() => summarizeInvoices(invoices), [invoices]);
  if (isError) return <ErrorState onRetry={retry} />;

  const summary = (
    <Card isCompact accessible aria-live="polite" style={{ gap: 0 }}>
      <Text variant="footnote" color="secondary">
        {isSearching ? t('searching') : t('searchSummary', { count: invoices.length })}
      </Text>
      <Text variant="headline">{formatMoney(total)}</Text>
    </Card>
  );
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
      header={invoices.length > 0 && summary}
      rowProps={{ query }}
      emptyState={isSearching ? <Skeleton /> : noResults}
    />
  );
}
