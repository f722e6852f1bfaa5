import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsTallWindow } from '../../hooks/useIsTallWindow.js';
import { ResultChip } from './ResultChip.js';

/** The most recent results, the latest at the bottom. Failed saves stay visible until they succeed. */
export function ResultStack({ scanResults: { results, failedDrafts, retryFailedDrafts } }) {
  const { t } = useTranslation('scan');
  const { formatInvoiceNumber } = useFormatters();
  // In a short window, a third row would cover the frame.
  const rowCount = useIsTallWindow() ? 3 : 2;
  const hasFailures = failedDrafts.length > 0;
  const visibleResults = results.slice(0, hasFailures ? 1 : rowCount);
  return (
    <>
      {visibleResults.length > 0 && (
        <View style={styles.stack}>
          {visibleResults.map((result, index) => (
            <ResultChip key={result.key} result={result} depth={index} />
          ))}
        </View>
      )}
      {hasFailures && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          message={t('saveFailed', { count: failedDrafts.length, number: formatInvoiceNumber(failedDrafts[0].number) })}
          action={{ label: t('common:retry'), onPress: retryFailedDrafts }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'column-reverse', gap: 6 },
});
