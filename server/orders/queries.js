import { OPEN_ORDER_STATUSES } from '../../domain/rewards/orders.js';
import { addLedgerEntry } from '../coins/ledger.js';

/** Returns the orders that match the SQL `condition` on purchases, newest first. */
export async function queryOrders(client, condition, values) {
  const { rows } = await client.query(
    `select purchases.id, user_id, item_id, name, artwork, purchases.price_coins, order_status as status, delivery,
       tracking_number, created_at
     from purchases join shop_items on shop_items.id = item_id
     where order_status is not null and ${condition} order by purchases.id desc`,
    values,
  );
  return rows;
}

async function changeStatus(client, orderId, allowedStatuses, status) {
  const { rowCount } = await client.query(
    'update purchases set order_status = $3 where id = $1 and order_status = any($2)',
    [orderId, allowedStatuses, status],
  );
  const [order] = await queryOrders(client, 'purchases.id = $1', [orderId]);
  if (!order) throw new Error(`no order has id ${orderId}`);
  if (rowCount === 0) throw new Error(`order ${orderId} is ${order.status}, expected ${allowedStatuses.join(' or ')}`);
  return order;
}

/** Marks an order as shipped, or corrects the tracking number of one that is. */
export function shipOrder(db, orderId, trackingNumber) {
  return db.runTransaction(async (client) => {
    await changeStatus(client, orderId, ['processing', 'shipped'], 'shipped');
    await client.query('update purchases set tracking_number = $2 where id = $1', [orderId, trackingNumber]);
  });
}

/** Cancels an unshipped order, refunds its coins and returns its item to stock. */
export function cancelOrder(db, orderId) {
  return db.runTransaction(async (client) => {
    const { userId, itemId, priceCoins, name } = await changeStatus(client, orderId, OPEN_ORDER_STATUSES, 'cancelled');
    const refund = { userId, amount: priceCoins, reason: 'refund', reference: String(orderId), label: name };
    await addLedgerEntry(client, refund);
    await client.query('update shop_items set sold_count = sold_count - 1 where id = $1', [itemId]);
  });
}
