import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { ListGroupItem } from '../../components/ListGroup.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Skeleton } from '../../components/Skeleton.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { AnalysisGate } from './AnalysisGate.js';
import { useRangeParam } from './navigation.js';
import { RANKING_ROWS } from './RankingRows.js';
import { useAnalysis } from './useAnalysis.js';
import { useRangeFormatter } from './useRangeFormatter.js';

function EmptyRanking({ status, onRetry }) {
  const { t } = useTranslation('analysis');
  if (status === 'loading') return <Skeleton />;
  if (status === 'error') return <ErrorState onRetry={onRetry} />;
  return <EmptyState illustration={{ icon: 'search' }} title={t('noMatch.title')} message={t('noMatch.message')} />;
}

export function RankingScreen() {
  const { t } = useTranslation('analysis');
  const formatRange = useRangeFormatter();
  const params = useLocalSearchParams();
  const subject = Object.hasOwn(RANKING_ROWS, params.subject) ? params.subject : 'stores';
  const range = useRangeParam();
  const { analysis, status, retry } = useAnalysis(range);
  const entries = analysis[subject];
  const EntryRow = RANKING_ROWS[subject];

  return (
    <AnalysisGate>
      <Screen title={t(`subjects.${subject}`)} isScrollable={false}>
        <FlashList
          data={entries}
          keyExtractor={({ key }) => key}
          renderItem={({ item, index }) => (
            <ListGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
              <EntryRow range={range} entry={item} index={index} />
            </ListGroupItem>
          )}
          ListHeaderComponent={<SectionHeader title={formatRange(range)} style={styles.header} />}
          ListEmptyComponent={<EmptyRanking status={status} onRetry={retry} />}
          contentContainerStyle={styles.content}
        />
      </Screen>
    </AnalysisGate>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  header: { marginBottom: SPACING.sm },
});
