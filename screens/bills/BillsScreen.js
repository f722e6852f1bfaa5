import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryContent } from '../../components/QueryContent.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { VirtualListGroup } from '../../components/VirtualListGroup.js';
import { useGetPaymentsInfiniteQuery } from '../../store/bills/api.js';
import { AvailabilityBanner } from './AvailabilityBanner.js';
import { BillsGate } from './BillsGate.js';
import { BillTypeGrid } from './BillTypeGrid.js';
import { PaymentRow } from './PaymentRow.js';
import { usePendingRefetch } from './usePendingRefetch.js';

function BillsOverview() {
  const { t } = useTranslation('bills');
  const query = useGetPaymentsInfiniteQuery();
  const payments = query.data?.pages.flatMap((page) => page.payments) ?? [];
  usePendingRefetch(query, payments);
  const retry = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());

  return (
    <Screen title={t('title')} isScrollable={false}>
      <VirtualListGroup
        data={payments}
        keyExtractor={({ id }) => id}
        renderRow={(payment) => <PaymentRow payment={payment} />}
        header={
          <>
            <AvailabilityBanner />
            <BillTypeGrid />
            <SectionHeader title={t('history.title')} />
          </>
        }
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
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        onRefresh={query.refetch}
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
