import { useTranslation } from 'react-i18next';
import { summarizeInvoices } from '../domain/invoices/totals.js';
import { Card } from './Card.js';
import { EmptyState } from './EmptyState.js';
import { ErrorState } from './ErrorState.js';
import { InvoiceList } from './InvoiceList.js';
import { Screen } from './Screen.js';
import { Skeleton } from './Skeleton.js';
import { SpendingTotal } from './SpendingTotal.js';
import { Text } from './Text.js';

/** A screen that lists the invoices behind a figure, below their `summary` with its `caption`, and any `children`. */
export function DrillDownScreen({
  title,
  caption,
  invoices,
  summary = summarizeInvoices(invoices),
  hasYear,
  status,
  onRetry,
  children,
}) {
  const { t } = useTranslation('analysis');
  const hasInvoices = status === 'ready' && invoices.length > 0;
  const header = (
    <>
      <Card style={{ gap: 2 }}>
        <Text variant="footnote" color="secondary">
          {caption}
        </Text>
        <SpendingTotal summary={summary} />
      </Card>
      {children}
    </>
  );

  return (
    <Screen title={title} isScrollable={!hasInvoices}>
      {status === 'loading' && <Skeleton cardHeight={120} />}
      {status === 'error' && <ErrorState onRetry={onRetry} />}
      {status === 'ready' && !hasInvoices && (
        <EmptyState illustration={{ icon: 'search' }} title={t('noMatch.title')} message={t('noMatch.message')} />
      )}
      {hasInvoices && <InvoiceList invoices={invoices} hasYear={hasYear} header={header} />}
    </Screen>
  );
}
