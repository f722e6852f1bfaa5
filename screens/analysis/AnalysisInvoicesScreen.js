import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { DrillDownScreen } from '../../components/DrillDownScreen.js';
import { listRangeMonths } from '../../domain/analysis/ranges.js';
import { DIMENSIONS, filterInvoices } from '../../domain/analysis/spending.js';
import { useMonthInvoices } from '../../hooks/useMonthInvoices.js';
import { selectSellerResolver } from '../../store/sellers/selectors.js';
import { AnalysisGate } from './AnalysisGate.js';
import { useKeyParam, useRangeParam } from './navigation.js';
import { useRangeFormatter } from './useRangeFormatter.js';
import { useStoreDescriber } from './useStoreDescriber.js';

/** The invoices behind a bar, a slice or a store. */
export function AnalysisInvoicesScreen() {
  const { t } = useTranslation('analysis');
  const formatRange = useRangeFormatter();
  const describeStore = useStoreDescriber();
  const resolveSeller = useSelector(selectSellerResolver);
  const { dimension } = useLocalSearchParams();
  const groupKey = useKeyParam();
  const range = useRangeParam();
  const { invoices: rangeInvoices, status, retry } = useMonthInvoices(listRangeMonths(range));

  const invoices = useMemo(() => {
    if (!DIMENSIONS.includes(dimension)) return rangeInvoices;
    const keys = dimension === 'category' ? groupKey.split(',') : [groupKey];
    return filterInvoices(rangeInvoices, { dimension, keys }, resolveSeller);
  }, [rangeInvoices, dimension, groupKey, resolveSeller]);

  function getTitle() {
    if (dimension === 'category') return t([`common:categories.${groupKey}`, 'common:categories.other']);
    if (dimension === 'weekday') return t([`weekdays.${groupKey}`, 'invoices']);
    return dimension === 'store' && invoices.length > 0 ? describeStore(invoices[0]).name : t('invoices');
  }

  return (
    <AnalysisGate>
      <DrillDownScreen
        title={getTitle()}
        caption={formatRange(range)}
        invoices={invoices}
        status={status}
        onRetry={retry}
      />
    </AnalysisGate>
  );
}
