import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { ListGroupItem } from '../../../components/ListGroup.js';
import { PullToRefresh } from '../../../components/PullToRefresh.js';
import { QueryContent } from '../../../components/QueryContent.js';
import { Row } from '../../../components/Row.js';
import { Screen } from '../../../components/Screen.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { Text } from '../../../components/Text.js';
import { GUTTER, SPACING } from '../../../constants/layout.js';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator.js';
import { getLedger } from '../../../store/rewards/api.js';
import { selectUser } from '../../../store/session/slice.js';
import { RewardsGate } from '../RewardsGate.js';
import { useRewardsRefresh } from '../useRewardsRefresh.js';
import { CoinAmount } from './CoinAmount.js';
import { LedgerRow } from './LedgerRow.js';

function BalanceHeader() {
  const { t } = useTranslation('rewards');
  const { coins } = useSelector(selectUser);
  return (
    <View style={styles.header}>
      <Card tone="gold">
        <View>
          <Text variant="section" color="goldText">
            {t('coins.balance')}
          </Text>
          <CoinAmount amount={coins} variant="display" />
        </View>
        <Row gap={SPACING.sm}>
          <Button
            variant="card"
            isCompact
            label={t('coins.earn')}
            onPress={() => router.push('/tasks')}
            style={styles.button}
          />
          <Button
            variant="card"
            isCompact
            label={t('shop:title')}
            onPress={() => router.push('/shop')}
            style={styles.button}
          />
        </Row>
      </Card>
      <SectionHeader title={t('coins.history')} />
    </View>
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
  const errorFooter = query.isError && entries.length > 0 && (
    <View style={styles.footer}>
      <Banner tone="orange" message={translateError(query.error.code)} action={retryAction} />
    </View>
  );

  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
          <LedgerRow entry={item} />
        </ListGroupItem>
      )}
      ListHeaderComponent={BalanceHeader}
      ListEmptyComponent={emptyContent}
      ListFooterComponent={errorFooter || null}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      contentContainerStyle={styles.list}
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
  list: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  button: { flex: 1 },
  footer: { paddingTop: SPACING.md },
});
