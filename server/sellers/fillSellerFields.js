import { chunk } from 'es-toolkit';
import { lockMembers } from '../users/lockMembers.js';

const MEMBER_BATCH_SIZE = 200;

// The condition of a partial index.
const HAS_MISSING_FIELD = `invoices.seller_id is not null
  and (store_name is null or invoices.category is null or invoices.district_code is null)`;

// A field that the member has edited stays as it is, even when the edit cleared it.
const FILLED_FIELDS = `(
  case when edit_times ? 'storeName' then store_name else coalesce(store_name, concat_ws(' ', brand, branch_name)) end,
  case when edit_times ? 'category' then invoices.category else coalesce(invoices.category, sellers.category) end,
  coalesce(invoices.district_code, sellers.district_code)
)`;

/**
 * Fills the missing store names, categories and districts of the members' invoices from the seller directory.
 *
 * @param client A client in a transaction.
 */
export async function fillSellerFields(client, userIds) {
  await lockMembers(client, userIds);
  await client.query(
    `update invoices set (store_name, category, district_code) = ${FILLED_FIELDS} from sellers
     where user_id = any($1) and ${HAS_MISSING_FIELD} and deleted_at is null and sellers.seller_id = invoices.seller_id
       and (store_name, invoices.category, invoices.district_code) is distinct from ${FILLED_FIELDS}`,
    [userIds],
  );
}

export async function fillSellerFieldsOfAllMembers(db) {
  const { rows } = await db.query(`select distinct user_id from invoices where ${HAS_MISSING_FIELD}`);
  const allUserIds = rows.map(({ userId }) => userId);
  for (const userIds of chunk(allUserIds, MEMBER_BATCH_SIZE)) {
    await db.runTransaction((client) => fillSellerFields(client, userIds));
  }
}
