import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { DataBanners } from '../../components/DataBanners.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PullToRefresh } from '../../components/PullToRefresh.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { getDrawDate, getNextDrawPeriodId } from '../../domain/periods.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToday } from '../../hooks/useToday.js';
import { RejectedCodeNotice } from '../barcode/RejectedCodeNotice.js';
import { usePassbookRefresh } from './usePassbookRefresh.js';

export function EmptyPassbook() {
  const { t } = useTranslation('passbook');
  const { formatLongMonthDay } = useFormatters();
  const refreshPassbook = usePassbookRefresh();
  const nextDrawDate = getDrawDate(getNextDrawPeriodId(useToday()));

  return (
    <ScrollView contentContainerStyle={styles.content} refreshControl={<PullToRefresh onRefresh={refreshPassbook} />}>
      <DataBanners />
      <RejectedCodeNotice />
      <EmptyState
        title={t('empty.title')}
        message={t('empty.message', { date: formatLongMonthDay(nextDrawDate) })}
        action={{ label: t('empty.action'), icon: 'scan-outline', onPress: () => router.navigate('/scan') }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.xxl },
});
