import { z } from 'zod';
import { OPEN_ORDER_STATUSES, ORDER_STATUSES } from '../../domain/rewards/orders.js';
import { cancelOrder, queryOrders, shipOrder } from '../orders/queries.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage:
  npm run orders -- list [${ORDER_STATUSES.join(' | ')}]
  npm run orders -- ship ORDER_ID TRACKING_NUMBER
  npm run orders -- cancel ORDER_ID`;

const orderIdSchema = z.coerce.number().int().positive();
const argumentsSchema = z.union([
  z.tuple([z.literal('list'), z.enum(ORDER_STATUSES).optional()]),
  z.tuple([z.literal('ship'), orderIdSchema, z.string().trim().min(1).max(100)]),
  z.tuple([z.literal('cancel'), orderIdSchema]),
]);

/** Prints a table whose index is the order ID. */
async function printOrders(db, statusFilter) {
  const orders = await queryOrders(db, 'order_status = any($1)', [statusFilter ? [statusFilter] : OPEN_ORDER_STATUSES]);
  const rows = orders.map(({ id, status, itemId, createdAt, delivery, trackingNumber }) => [
    id,
    { status, itemId, createdAt, ...delivery, ...(trackingNumber && { trackingNumber }) },
  ]);
  if (rows.length === 0) console.log('No orders.');
  else console.table(Object.fromEntries(rows));
}

await runCommand(async (db, commandArguments) => {
  const { data, error } = argumentsSchema.safeParse(commandArguments);
  if (error) throw new Error(USAGE);
  const [subcommand, ...values] = data;
  if (subcommand === 'list') {
    await printOrders(db, ...values);
  } else if (subcommand === 'ship') {
    await shipOrder(db, ...values);
    console.log(`Order ${values[0]} is shipped.`);
  } else {
    await cancelOrder(db, ...values);
    console.log(`Order ${values[0]} is cancelled and refunded.`);
  }
});
