import { pipeline } from 'node:stream/promises';
import copyStreams from 'pg-copy-streams';
import { findDistrictCode } from '../../domain/districts/findDistrictCode.js';
import { findIndustryCategory } from '../../domain/sellers/industryCategory.js';
import { parseLegalName } from '../../domain/sellers/storeName.js';
import { openTaxRegistry } from '../clients/taxRegistry.js';
import { buildChainStoresGzip } from './chainStores.js';

const COPY_CHUNK_LENGTH = 32_768;

// The `except` leaves unchanged rows unwritten and unlocked.
const MERGE_STATEMENT = `
  insert into sellers
  select distinct on (seller_id) * from (table imported_sellers except table sellers) as changed order by seller_id
  on conflict (seller_id) do update set (headquarters_id, brand, branch_name, category, district_code) =
    (excluded.headquarters_id, excluded.brand, excluded.branch_name, excluded.category, excluded.district_code)`;

/** COPY reads an empty unquoted field as null, and refuses NUL. */
function formatCsvField(value) {
  return value ? `"${value.replaceAll('"', '""').replaceAll('\0', '')}"` : '';
}

function formatSellerRow({ sellerId, headquartersId, legalName, address, industryCodes }) {
  const { brand, branchName } = parseLegalName(legalName, headquartersId || sellerId);
  const category = industryCodes.map(findIndustryCategory).find(Boolean) ?? 'other';
  return `${[sellerId, headquartersId, brand, branchName, category, findDistrictCode(address)].map(formatCsvField)}\n`;
}

async function* formatCopyChunks(businesses) {
  let chunk = '';
  for await (const business of businesses) {
    chunk += formatSellerRow(business);
    if (chunk.length >= COPY_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Merges the tax registry at `url` into the seller directory in one transaction: a failed run changes nothing. */
export async function importSellers(db, url) {
  const businesses = await openTaxRegistry(url);
  await db.runTransaction(async (client) => {
    await client.query('create temporary table imported_sellers (like sellers) on commit drop');
    const copyStream = client.connection.query(copyStreams.from('copy imported_sellers from stdin (format csv)'));
    await pipeline(formatCopyChunks(businesses), copyStream);
    if (copyStream.rowCount === 0) throw new Error(`tax registry at ${url} lists no business`);

    await client.query(MERGE_STATEMENT);
    await client.query(
      `insert into seller_directory (chain_stores_gzip) values ($1)
       on conflict (is_singleton) do update set imported_at = now(), chain_stores_gzip = $1`,
      [await buildChainStoresGzip(client)],
    );
  });
}
