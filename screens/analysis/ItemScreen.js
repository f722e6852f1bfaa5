import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { DrillDownScreen } from '../../components/DrillDownScreen.js';
import { buildItemHistory } from '../../domain/analysis/itemHistory.js';
import { listMonthsUntil, listRangeMonths } from '../../domain/analysis/ranges.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMonthInvoices } from '../../hooks/useMonthInvoices.js';
import { selectSellerResolver } from '../../store/sellers/selectors.js';
import { AnalysisGate } from './AnalysisGate.js';
import { ItemPrices } from './ItemPrices.js';
import { useKeyParam, useRangeParam } from './navigation.js';

const HISTORY_MONTH_COUNT = 12;

/** One item's prices and invoices in the twelve months that end with the analysed range. */
export function ItemScreen() {
  const { t } = useTranslation('analysis');
  const { formatMonth } = useFormatters();
  const itemKey = useKeyParam();
  const monthKeys = listMonthsUntil(listRangeMonths(useRangeParam()).at(-1), HISTORY_MONTH_COUNT);
  const { invoices: allInvoices, status, retry } = useMonthInvoices(monthKeys);
  const resolveSeller = useSelector(selectSellerResolver);
  const { name, total, invoices, stores } = useMemo(
    () => buildItemHistory(allInvoices, itemKey, resolveSeller),
    [allInvoices, itemKey, resolveSeller],
  );

  return (
    <AnalysisGate>
      <DrillDownScreen
        hasYear
        title={name ?? t('subjects.items')}
        caption={`${formatMonth(monthKeys[0])} – ${formatMonth(monthKeys.at(-1))}`}
        summary={{ count: invoices.length, total, foreignTotals: {} }}
        invoices={invoices}
        status={status}
        onRetry={retry}
      >
        {stores.length > 0 ? <ItemPrices stores={stores} /> : <Banner message={t('item.noPrices')} />}
      </DrillDownScreen>
    </AnalysisGate>
  );
}
