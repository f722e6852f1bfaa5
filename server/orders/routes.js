import { z } from 'zod';
import { localizedTextSchema } from '../../domain/rewards/catalog.js';
import { deliverySchema, OPEN_ORDER_STATUSES, ORDER_STATUSES } from '../../domain/rewards/orders.js';
import { ApiError } from '../core/errors.js';
import { queryOrders } from './queries.js';

const orderSchema = z.object({
  id: z.int(),
  name: localizedTextSchema,
  artwork: z.string().nullable(),
  priceCoins: z.int(),
  status: z.enum(ORDER_STATUSES),
  delivery: z.record(deliverySchema.keyof(), z.string()).nullable(),
  trackingNumber: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export default async function registerOrderRoutes(app) {
  app.get(
    '/orders',
    {
      schema: {
        summary: "List the member's orders of goods, newest first",
        response: { 200: z.object({ orders: z.array(orderSchema) }) },
      },
    },
    async ({ userId }) => ({ orders: await queryOrders(app.db, 'user_id = $1', [userId]) }),
  );

  app.put(
    '/orders/:orderId/delivery',
    {
      schema: {
        summary: 'Set the delivery details of an order that has not shipped',
        params: z.object({ orderId: z.coerce.number().int() }),
        body: deliverySchema,
        response: { 200: orderSchema },
      },
    },
    async ({ userId, params: { orderId }, body }) => {
      const { rowCount } = await app.db.query(
        `update purchases set delivery = $3, order_status = 'processing'
         where user_id = $1 and id = $2 and order_status = any($4)`,
        [userId, orderId, body, OPEN_ORDER_STATUSES],
      );
      const [order] = await queryOrders(app.db, 'user_id = $1 and purchases.id = $2', [userId, orderId]);
      if (!order) throw new ApiError(404, 'NOT_FOUND', `the member has no order with id ${orderId}`);
      if (rowCount === 0) throw new ApiError(409, 'ORDER_CLOSED', `order ${orderId} is ${order.status}`);
      return order;
    },
  );
}
