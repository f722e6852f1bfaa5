import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Skeleton } from '../../components/Skeleton.js';
import { VirtualListGroup } from '../../components/VirtualListGroup.js';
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
  const EntryRow = RANKING_ROWS[subject];

  return (
    <AnalysisGate>
      <Screen title={t(`subjects.${subject}`)} isScrollable={false}>
        <VirtualListGroup
          data={analysis[subject]}
          keyExtractor={({ key }) => key}
          renderRow={(entry, index) => <EntryRow range={range} entry={entry} index={index} />}
          header={<SectionHeader title={formatRange(range)} />}
          ListEmptyComponent={<EmptyRanking status={status} onRetry={retry} />}
        />
      </Screen>
    </AnalysisGate>
  );
}
