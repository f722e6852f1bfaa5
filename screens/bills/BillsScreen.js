import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListGroupItem } from '../../components/ListGroup.js';
import { PullToRefresh } from '../../components/PullToRefresh.js';
import { QueryContent } from '../../components/QueryContent.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { useGetPaymentsInfiniteQuery } from '../../store/bills/api.js';
import { AvailabilityBanner } from './AvailabilityBanner.js';
import { BillsGate } from './BillsGate.js';
import { BillTypeGrid } from './BillTypeGrid.js';
import { PaymentRow } from './PaymentRow.js';
import { usePendingRefetch } from './usePendingRefetch.js';

function BillsHeader() {
  const { t } = useTranslation('bills');
  return (
    <View style={styles.header}>
      <AvailabilityBanner />
      <BillTypeGrid />
      <SectionHeader title={t('history.title')} />
    </View>
  );
}

function BillsOverview() {
  const { t } = useTranslation('bills');
  const query = useGetPaymentsInfiniteQuery();
  const payments = query.data?.pages.flatMap((page) => page.payments) ?? [];
  usePendingRefetch(query, payments);
  const retry = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());

  return (
    <Screen title={t('title')} isScrollable={false}>
      <FlashList
        data={payments}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === payments.length - 1}>
            <PaymentRow payment={item} />
          </ListGroupItem>
        )}
        ListHeaderComponent={BillsHeader}
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => (
              <EmptyState
                illustration={{ icon: 'wallet' }}
                title={t('history.empty')}
                message={t('history.emptyHint')}
              />
            )}
          </QueryContent>
        }
        ListFooterComponent={
          query.isError &&
          payments.length > 0 && (
            <Banner tone="orange" message={t('history.stale')} action={{ label: t('common:retry'), onPress: retry }} />
          )
        }
        ListFooterComponentStyle={styles.footer}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

export function BillsScreen() {
  return (
    <BillsGate>
      <BillsOverview />
    </BillsGate>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
