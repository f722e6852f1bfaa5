import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { ResultChip } from './ResultChip.js';

// In a shorter window, a third row would cover the frame.
const TALL_WINDOW_HEIGHT = 760;

/** The most recent results, the latest at the bottom. Failed saves stay visible until they succeed. */
export function ResultStack({ scanResults: { results, failedDrafts, retryFailedDrafts } }) {
  const { t } = useTranslation('scan');
  const { formatInvoiceNumber } = useFormatters();
  const { height } = useWindowDimensions();
  const rowCount = height >= TALL_WINDOW_HEIGHT ? 3 : 2;
  const hasFailures = failedDrafts.length > 0;
  const visibleResults = results.slice(0, hasFailures ? rowCount - 1 : rowCount);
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
