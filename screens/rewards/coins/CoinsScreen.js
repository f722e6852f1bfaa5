import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { QueryContent } from '../../../components/QueryContent.js';
import { Row } from '../../../components/Row.js';
import { Screen } from '../../../components/Screen.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { Text } from '../../../components/Text.js';
import { VirtualListGroup } from '../../../components/VirtualListGroup.js';
import { SPACING } from '../../../constants/layout.js';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator.js';
import { getLedger } from '../../../store/rewards/api.js';
import { selectUser } from '../../../store/session/slice.js';
import { RewardsGate } from '../RewardsGate.js';
import { useRewardsRefresh } from '../useRewardsRefresh.js';
import { CoinAmount } from './CoinAmount.js';
import { LedgerRow } from './LedgerRow.js';

const LINKS = [
  { labelKey: 'coins.earn', route: '/tasks' },
  { labelKey: 'shop:title', route: '/shop' },
];

function BalanceCard() {
  const { t } = useTranslation('rewards');
  const { coins } = useSelector(selectUser);
  return (
    <Card tone="gold">
      <View>
        <Text variant="section" color="goldText">
          {t('coins.balance')}
        </Text>
        <CoinAmount amount={coins} variant="display" />
      </View>
      <Row gap={SPACING.sm}>
        {LINKS.map(({ labelKey, route }) => (
          <Button
            key={route}
            variant="card"
            isCompact
            label={t(labelKey)}
            onPress={() => router.navigate(route)}
            style={styles.button}
          />
        ))}
      </Row>
    </Card>
  );
}

function Ledger() {
  const { t } = useTranslation('rewards');
  const translateError = useErrorTranslator();
  const query = getLedger.useInfiniteQuery();
  const refresh = useRewardsRefresh();
  const entries = query.data?.pages.flatMap((page) => page.entries) ?? [];

  const emptyContent = (
    <QueryContent query={query}>
      {() => <EmptyState title={t('coins.emptyTitle')} message={t('coins.emptyMessage')} />}
    </QueryContent>
  );
  const retryAction = { label: t('common:retry'), onPress: query.hasNextPage ? query.fetchNextPage : refresh };
  const errorBanner = query.isError && entries.length > 0 && (
    <Banner tone="orange" message={translateError(query.error.code)} action={retryAction} />
  );

  return (
    <VirtualListGroup
      data={entries}
      keyExtractor={({ id }) => String(id)}
      renderRow={(entry) => <LedgerRow entry={entry} />}
      header={
        <>
          <BalanceCard />
          <SectionHeader title={t('coins.history')} />
        </>
      }
      ListEmptyComponent={emptyContent}
      ListFooterComponent={errorBanner || null}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onRefresh={refresh}
    />
  );
}

export function CoinsScreen() {
  const { t } = useTranslation('rewards');
  return (
    <RewardsGate title={t('coins.title')}>
      <Screen title={t('coins.title')} isScrollable={false}>
        <Ledger />
      </Screen>
    </RewardsGate>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
