import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { SPACING } from '../../../constants/layout.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { OPEN_ORDER_STATUSES } from '../../../domain/rewards/orders.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { getOrders } from '../../../store/rewards/api.js';
import { CopyButton } from '../CopyButton.js';
import { RewardsPage } from '../RewardsPage.js';
import { ItemArtwork } from '../shop/ItemArtwork.js';
import { useLocalizer } from '../useLocalizer.js';
import { OrderStatusBadge } from './OrderStatusBadge.js';

function DeliveryAddress({ delivery: { recipientName, phone, postalCode, address } }) {
  const { colors } = useTheme();
  return (
    <Row accessible style={[styles.address, { borderColor: colors.border }]}>
      <Icon name="location-outline" color="secondary" />
      <View style={styles.labels}>
        <Text variant="section">{`${recipientName} · ${phone}`}</Text>
        <Text variant="footnote" color="secondary">{`${postalCode} ${address}`}</Text>
      </View>
    </Row>
  );
}

function OrderCard({ order: { id, name, artwork, priceCoins, status, delivery, trackingNumber, createdAt } }) {
  const { t } = useTranslation('shop');
  const { formatTimestampDate } = useFormatters();
  const localize = useLocalizer();
  return (
    <Card>
      <Row>
        <ItemArtwork artwork={artwork} size={60} />
        <View style={styles.labels}>
          <OrderStatusBadge status={status} />
          <Text variant="title">{localize(name)}</Text>
          <Text variant="caption" color="secondary">
            {t('orders.reference', { id, date: formatTimestampDate(createdAt) })}
          </Text>
        </View>
      </Row>
      <Text variant="footnote">{t(`orders.messages.${status}`, { trackingNumber, coins: priceCoins })}</Text>
      {delivery && <DeliveryAddress delivery={delivery} />}
      {trackingNumber && <CopyButton isCompact label={t('orders.copyTracking')} text={trackingNumber} />}
      {OPEN_ORDER_STATUSES.includes(status) && (
        <Button
          isCompact
          variant={delivery ? 'secondary' : 'primary'}
          label={t(delivery ? 'orders.changeDelivery' : 'orders.addDelivery')}
          onPress={() => router.navigate(`/orders/${id}/delivery`)}
        />
      )}
    </Card>
  );
}

export function OrdersScreen() {
  const { t } = useTranslation('shop');
  return (
    <RewardsPage title={t('orders.title')} endpoint={getOrders}>
      {({ orders }) =>
        orders.length > 0 ? (
          orders.map((order) => <OrderCard key={order.id} order={order} />)
        ) : (
          <EmptyState
            illustration={{ subject: 'gift' }}
            title={t('orders.emptyTitle')}
            message={t('orders.emptyMessage')}
            action={{ label: t('orders.openShop'), onPress: () => router.dismissTo('/shop') }}
          />
        )
      }
    </RewardsPage>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, alignItems: 'flex-start', gap: 2 },
  address: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
