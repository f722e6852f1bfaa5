import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { getPeriodId, getPeriodMonthKeys } from '../../domain/periods.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMonthInvoices } from '../../hooks/useMonthInvoices.js';
import { useToday } from '../../hooks/useToday.js';
import { CheckoutCard } from './CheckoutCard.js';
import { ImportNotice } from './ImportNotice.js';

const RELATIVE_TIME_INTERVAL_MS = 60_000;

function useImportCaption({ importStatus, lastImportedAt }) {
  const { t } = useTranslation('barcode');
  const { formatTimeAgo } = useFormatters();
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(forceRender, RELATIVE_TIME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const isUpToDate = importStatus === 'idle' || importStatus === 'fetchingItems';
  return isUpToDate ? t('import.updated', { timeAgo: formatTimeAgo(lastImportedAt) }) : t(`import.${importStatus}`);
}

export function MobileBarcodeCard({ mobileBarcode }) {
  const { t } = useTranslation('barcode');
  const { colors } = useTheme();
  const importCaption = useImportCaption(mobileBarcode);
  const { invoices, status } = useMonthInvoices(getPeriodMonthKeys(getPeriodId(useToday())));
  const invoiceCount = invoices.filter(({ source }) => source === 'carrier').length;

  return (
    <>
      <CheckoutCard
        code={mobileBarcode.code}
        title={t('showAtCheckout')}
        backgroundColor={colors.accent}
        color="onAccent"
      >
        <Text variant="footnote" color="onAccent">
          {status === 'ready' && t('periodCount', { count: invoiceCount })}
        </Text>
        <Text variant="footnote" color="onAccent">
          {importCaption}
        </Text>
      </CheckoutCard>
      <ImportNotice mobileBarcode={mobileBarcode} />
    </>
  );
}
