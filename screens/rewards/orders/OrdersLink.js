import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup.js';
import { ListRow } from '../../../components/ListRow.js';
import { useCachedQuery } from '../../../hooks/useCachedQuery.js';
import { getOrders } from '../../../store/rewards/api.js';
import { OrderStatusBadge } from './OrderStatusBadge.js';

/** Shows the status of an order that needs an address, or else of the newest one. Renders nothing without orders. */
export function OrdersLink() {
  const { t } = useTranslation('shop');
  const { orders = [] } = useCachedQuery(getOrders).data ?? {};
  const order = orders.find(({ status }) => status === 'awaitingAddress') ?? orders[0];
  if (!order) return null;

  return (
    <ListGroup>
      <ListRow
        icon="cube-outline"
        tone="teal"
        title={t('orders.title')}
        trailing={<OrderStatusBadge status={order.status} />}
        onPress={() => router.navigate('/orders')}
      />
    </ListGroup>
  );
}
