import { readFile } from 'node:fs/promises';
import { mapKeys, mapValues, snakeCase } from 'es-toolkit';
import { z } from 'zod';
import { catalogSchema } from '../../domain/rewards/catalog.js';

const DEFAULT_CATALOG_URL = new URL('catalog.json', import.meta.url);
// In insertion order: tasks refer to titles.
const COLUMNS_BY_SECTION = {
  titles: 'name',
  tasks: 'kind, title, target, reward_coins, reward_title, recurrence, category, source, start_date, end_date',
  offers: 'title, description, merchant_name, merchant_category, expires_at, code, url',
  shopItems: 'kind, name, description, price_coins, total_supply, ends_at, theme_id, artwork, growth',
};

/** Reads a UTF-8 JSON file, with or without a byte order mark. */
export async function readCatalogFile(filePath = DEFAULT_CATALOG_URL) {
  return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)));
}

async function replaceSection(client, section, entries) {
  const table = snakeCase(section);
  const columns = `${COLUMNS_BY_SECTION[section]}, sort_order, is_listed`;
  const rows = entries.map((entry, sortOrder) =>
    mapKeys({ ...entry, sortOrder, isListed: true }, (_value, key) => snakeCase(key)),
  );
  await client.query(`update ${table} set is_listed = false where is_listed`);
  await client.query(
    `insert into ${table} (id, ${columns})
     select id, ${columns} from jsonb_populate_recordset(null::${table}, $1)
     on conflict (id) do update set (${columns}) = (${columns.replace(/\w+/g, 'excluded.$&')})`,
    [JSON.stringify(rows)],
  );
}

/** Validates `catalog` and replaces the listed entries with it in one transaction. Returns each section's length. */
export async function loadCatalog(db, catalog) {
  const { data, error } = catalogSchema.safeParse(catalog);
  if (error) throw new Error(`Invalid catalog:\n${z.prettifyError(error)}`);

  await db.runTransaction(async (client) => {
    await client.query("select pg_advisory_xact_lock(hashtext('catalog'))");
    for (const section of Object.keys(COLUMNS_BY_SECTION)) await replaceSection(client, section, data[section]);
  });
  return mapValues(data, (entries) => entries.length);
}
