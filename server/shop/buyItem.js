import { getUnavailableCode, isPetItem } from '../../domain/rewards/shop.js';
import { addLedgerEntry, readBalance } from '../coins/ledger.js';
import { ApiError } from '../core/errors.js';
import { givePetItem, readPet } from '../pet/queries.js';
import { lockMembers } from '../users/lockMembers.js';
import { listShopItems } from './queries.js';

function checkPurchase(item, balance, expectedPriceCoins = item.priceCoins) {
  const { id, priceCoins } = item;
  const unavailableCode = getUnavailableCode(item);
  if (unavailableCode) throw new ApiError(409, unavailableCode, `item "${id}" cannot be bought: ${unavailableCode}`);
  if (expectedPriceCoins !== priceCoins) {
    throw new ApiError(409, 'PRICE_CHANGED', `priceCoins is ${priceCoins}, expected ${expectedPriceCoins}`);
  }
  if (balance < priceCoins) {
    throw new ApiError(409, 'INSUFFICIENT_COINS', `balance ${balance} is below priceCoins ${priceCoins}`);
  }
}

/** The condition is evaluated again under the row's lock, so concurrent buyers cannot oversell. */
async function reserveStock(client, itemId) {
  const { rowCount } = await client.query(
    `update shop_items set sold_count = sold_count + 1
     where id = $1 and (total_supply is null or sold_count < total_supply)`,
    [itemId],
  );
  if (rowCount === 0) throw new ApiError(409, 'OUT_OF_STOCK', `item "${itemId}" has no stock`);
}

/** Charges the member for an item and delivers it. `client` is in a transaction, which a refusal rolls back. */
export async function buyItem(client, userId, { itemId, expectedPriceCoins }) {
  await lockMembers(client, [userId]);
  const item = (await listShopItems(client, userId)).find(({ id }) => id === itemId);
  if (!item) throw new ApiError(404, 'ITEM_NOT_FOUND', `no listed item has id "${itemId}"`);
  checkPurchase(item, await readBalance(client, userId), expectedPriceCoins);

  const isGoods = item.kind === 'goods';
  const purchase = await client.queryRow(
    'insert into purchases (user_id, item_id, price_coins, order_status) values ($1, $2, $3, $4) returning id',
    [userId, itemId, item.priceCoins, isGoods ? 'awaitingAddress' : null],
  );
  const coins = await addLedgerEntry(client, {
    userId,
    amount: -item.priceCoins,
    reason: 'purchase',
    reference: String(purchase.id),
    label: item.name,
  });
  if (isPetItem(item)) await givePetItem(client, userId, item);
  const pet = isPetItem(item) ? await readPet(client, userId) : null;
  // Last, because every buyer of the item waits for this row's lock.
  await reserveStock(client, itemId);
  return { coins, pet, orderId: isGoods ? purchase.id : null };
}
