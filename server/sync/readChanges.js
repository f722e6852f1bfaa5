import { RECORD_KINDS } from '../../domain/sync/records.js';
import { queryInvoices } from '../invoices/queries.js';

const PAGE_SIZE = 500;
// One invoice can have over 1 MB of items, and the app must receive a page within its timeout.
const PAGE_ITEMS_BYTE_COUNT = 1024 * 1024;
const LATER_CHANGES = `(
  select user_id, change_sequence, items_byte_count from invoices
  union all select user_id, change_sequence, 0 from synced_records
) as changes where user_id = $1 and change_sequence > $2`;
const PAGE_CONDITION = 'user_id = $1 and change_sequence > $2 and change_sequence <= $3 order by change_sequence';

/**
 * Returns one page of a member's changes after the sequence value `since`. The statements need no common snapshot:
 * every change up to the page's end is committed, and a row that changes meanwhile moves to a later page.
 */
export async function readChanges(db, userId, since) {
  const { cursor } = await db.queryRow(
    `select coalesce(max(change_sequence), $2) as cursor from (
       select change_sequence, sum(items_byte_count) over (order by change_sequence) - items_byte_count as byte_offset
       from (select * from ${LATER_CHANGES} order by change_sequence limit $3) as candidates
     ) as page where byte_offset < $4`,
    [userId, since, PAGE_SIZE, PAGE_ITEMS_BYTE_COUNT],
  );
  const pageValues = [userId, since, cursor];
  const invoices = await queryInvoices(db, PAGE_CONDITION, pageValues);
  const { rows } = await db.query(`select kind, record from synced_records where ${PAGE_CONDITION}`, pageValues);
  const { count } = await db.queryRow(`select count(*) from ${LATER_CHANGES}`, [userId, cursor]);

  const page = { invoices, cursor: String(cursor), hasMore: count > 0, remainingCount: count };
  for (const kind of RECORD_KINDS) page[kind] = rows.filter((row) => row.kind === kind).map(({ record }) => record);
  return page;
}
