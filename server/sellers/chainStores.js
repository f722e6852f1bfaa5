import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

// About 1 MB of JSON. A device stores the file under one key, which holds 2 MB on Android.
const MAX_BRANCH_COUNT = 30_000;

const CHAINS_QUERY = `
  with chains as (
    select headquarters_id, sum(count(*)) over (order by count(*) desc, headquarters_id) as running_branch_count
    from sellers where headquarters_id is not null and category <> 'other' group by headquarters_id
  )
  select brand, category,
    string_agg(concat(seller_id, E'\\t', district_code, E'\\t', branch_name), E'\\n' order by district_code, seller_id)
      as branches
  from sellers join chains using (headquarters_id)
  where running_branch_count <= $1 and category <> 'other'
  group by brand, category order by brand, category`;

/** Builds the compressed chain store file (see `chainStoresSchema`) from the consumer chains with the most branches. */
export async function buildChainStoresGzip(client) {
  const { rows: chains } = await client.query(CHAINS_QUERY, [MAX_BRANCH_COUNT]);
  return promisify(gzip)(JSON.stringify({ chains }));
}
