import { isPetItem } from '../../domain/rewards/shop.js';

/** Two listings of one theme, or of the export service, sell the same thing. */
function getProductKey({ id, kind, themeId }) {
  return `${kind}/${kind === 'goods' ? id : themeId}`;
}

/** Returns the listed items, and the unlisted themes and services that the member has bought. */
export async function listShopItems(client, userId) {
  const { rows } = await client.query(
    `select *, not is_listed or coalesce(ends_at < now(), false) as has_ended,
       exists (
         select from purchases
         where user_id = $1 and item_id = shop_items.id and order_status is distinct from 'cancelled'
       ) as is_purchased
     from shop_items order by sort_order, id`,
    [userId],
  );
  const ownedItems = rows.filter((item) => item.isPurchased && !isPetItem(item));
  const ownedKeys = new Set(ownedItems.map(getProductKey));
  const listedKeys = new Set(rows.filter(({ isListed }) => isListed).map(getProductKey));
  const retainedItems = ownedItems.filter((item) => item.kind !== 'goods' && !listedKeys.has(getProductKey(item)));

  return rows
    .filter((item) => item.isListed || retainedItems.includes(item))
    .map((item) => ({
      ...item,
      stock: item.totalSupply === null ? null : Math.max(item.totalSupply - item.soldCount, 0),
      isOwned: ownedKeys.has(getProductKey(item)),
    }));
}
