import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizeInvoices } from '../domain/invoices/totals.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { InvoiceGroupList } from './InvoiceGroupList.js';

/**
 * An `InvoiceGroupList` of `invoices`, in their order, grouped by day or, without a date, by period.
 *
 * @param hasYear Shows the year in each day's heading, for a list that spans years.
 */
export function InvoiceList({ invoices, hasYear, ...listProps }) {
  const { t } = useTranslation('invoice');
  const { formatDate, formatDayWithWeekday, formatMoney, formatPeriod } = useFormatters();
  const groups = useMemo(() => groupBy(invoices, ({ date, periodId }) => date ?? periodId), [invoices]);
  const formatDay = hasYear ? formatDate : formatDayWithWeekday;

  function getHeading(group) {
    const [{ date, periodId }] = group;
    const { total } = summarizeInvoices(group);
    return {
      title: date ? formatDay(date) : `${formatPeriod(periodId)} · ${t('noDate')}`,
      value: total !== 0 && formatMoney(total),
    };
  }

  return <InvoiceGroupList groups={groups} getHeading={getHeading} {...listProps} />;
}
