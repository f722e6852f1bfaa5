import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/Card.js';
import { DataBanners } from '../../components/DataBanners.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { IconButton } from '../../components/IconButton.js';
import { ListGroup } from '../../components/ListGroup.js';
import { NoInvoicesState } from '../../components/NoInvoicesState.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Skeleton } from '../../components/Skeleton.js';
import { SpendingTotal } from '../../components/SpendingTotal.js';
import { SPACING } from '../../constants/layout.js';
import { listRangeMonths, summarizeMonths } from '../../domain/analysis/ranges.js';
import { useMonthSummaries } from '../../hooks/useMonthSummaries.js';
import { syncNow } from '../../store/sync/thunks.js';
import { AnalysisGate } from './AnalysisGate.js';
import { CategoryCard } from './CategoryCard.js';
import { ChangeBadge } from './ChangeBadge.js';
import { MonthChart } from './MonthChart.js';
import { openRanking, useRangeParam } from './navigation.js';
import { RangePicker } from './RangePicker.js';
import { RANKING_ROWS } from './RankingRows.js';
import { useAnalysis } from './useAnalysis.js';
import { WeekdayCard } from './WeekdayCard.js';

const TOP_ENTRY_COUNT = 5;

function RankingHeader({ range, subject }) {
  const { t } = useTranslation('analysis');
  const action = { label: t(`seeAll.${subject}`), onPress: () => openRanking(range, subject) };
  return <SectionHeader title={t(`subjects.${subject}`)} action={action} />;
}

function TopEntries({ range, subject, entries }) {
  const EntryRow = RANKING_ROWS[subject];
  if (entries.length === 0) return null;
  return (
    <>
      <RankingHeader range={range} subject={subject} />
      <ListGroup>
        {entries.slice(0, TOP_ENTRY_COUNT).map((entry, index) => (
          <EntryRow key={entry.key} range={range} entry={entry} index={index} />
        ))}
      </ListGroup>
    </>
  );
}

function Breakdowns({ range, analysis }) {
  const { t } = useTranslation('analysis');
  if (analysis.summary.count === 0) {
    return (
      <EmptyState illustration={{ icon: 'calendar' }} title={t('emptyRange.title')} message={t('emptyRange.message')} />
    );
  }
  return (
    <>
      <RankingHeader range={range} subject="categories" />
      <CategoryCard range={range} categories={analysis.categories} invoiceCount={analysis.summary.count} />
      <WeekdayCard range={range} weekdays={analysis.weekdays} />
      <TopEntries range={range} subject="stores" entries={analysis.stores} />
      <TopEntries range={range} subject="items" entries={analysis.items} />
    </>
  );
}

function RangeAnalysis() {
  const range = useRangeParam();
  const { analysis, status, retry } = useAnalysis(range);
  // The stored summaries give the total at once, so the card stays in place while another range loads.
  const summary = summarizeMonths(listRangeMonths(range), useMonthSummaries());

  return (
    <>
      <Card style={styles.totalCard}>
        <RangePicker range={range} onChange={(nextRange) => router.setParams({ range: nextRange })} />
        <SpendingTotal summary={summary} badge={<ChangeBadge range={range} total={summary.total} />} />
        <MonthChart range={range} />
      </Card>
      {status === 'loading' && <Skeleton cardHeight={200} />}
      {status === 'error' && <ErrorState onRetry={retry} />}
      {status === 'ready' && <Breakdowns range={range} analysis={analysis} />}
    </>
  );
}

export function AnalysisScreen() {
  const { t } = useTranslation('analysis');
  const dispatch = useDispatch();
  const hasInvoices = Object.keys(useMonthSummaries()).length > 0;
  const mapButton = (
    <IconButton icon="map-outline" label={t('footprint:title')} onPress={() => router.navigate('/footprint')} />
  );

  return (
    <AnalysisGate>
      <Screen title={t('title')} actions={mapButton} onRefresh={() => dispatch(syncNow())}>
        <DataBanners />
        {hasInvoices ? (
          <RangeAnalysis />
        ) : (
          <NoInvoicesState subject="chart" title={t('empty.title')} message={t('empty.message')} />
        )}
      </Screen>
    </AnalysisGate>
  );
}

const styles = StyleSheet.create({
  totalCard: { gap: SPACING.xs, paddingTop: 14, paddingBottom: SPACING.lg },
});
