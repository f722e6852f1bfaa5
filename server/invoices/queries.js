import { snakeCase } from 'es-toolkit';
import { createInvoice } from '../../domain/invoices/invoice.js';

const TYPES_BY_FIELD = {
  id: 'text',
  number: 'text',
  periodId: 'text',
  date: 'date',
  amount: 'numeric',
  currency: 'text',
  sellerId: 'text',
  buyerId: 'text',
  randomCode: 'text',
  storeName: 'text',
  category: 'text',
  districtCode: 'text',
  source: 'text',
  carrierId: 'text',
  carrierName: 'text',
  items: 'jsonb',
  note: 'text',
  claimedAt: 'timestamptz',
  isVoid: 'boolean',
  isDonated: 'boolean',
  isCloudChecked: 'boolean',
  cloudPrizeTier: 'text',
  prizeStatus: 'text',
  prizeTier: 'text',
  prizeAmount: 'integer',
  createdAt: 'timestamptz',
  updatedAt: 'timestamptz',
  deletedAt: 'timestamptz',
  editTimes: 'jsonb',
};

function listFields(formatField) {
  return Object.keys(TYPES_BY_FIELD).map(formatField).join(', ');
}

const COLUMNS = listFields(snakeCase);
const UPSERT_STATEMENT = `
  insert into invoices (user_id, ${COLUMNS})
  select $1, * from jsonb_to_recordset($2) as invoice (${listFields((field) => `"${field}" ${TYPES_BY_FIELD[field]}`)})
  on conflict (user_id, id) do update set (${COLUMNS}) = (${listFields((field) => `excluded.${snakeCase(field)}`)})`;

/**
 * Returns complete invoices, tombstones included.
 *
 * @param condition The constant SQL after `where`, with `$n` placeholders for `values`.
 */
export async function queryInvoices(client, condition, values) {
  const { rows } = await client.query(`select ${COLUMNS} from invoices where ${condition}`, values);
  return rows.map((row) => createInvoice(row));
}

/** Inserts or replaces complete `invoices` in one statement, without merging. The caller has locked the member. */
export async function upsertInvoices(client, userId, invoices) {
  await client.query(UPSERT_STATEMENT, [userId, JSON.stringify(invoices)]);
}
