import { CLOUD_TIERS } from '../clients/cloudPrizeFiles.js';
import { lockMembers } from '../users/lockMembers.js';

/**
 * Compares the cloud invoices of `userIds` in one period with its lists, if they are loaded, on all 10 characters.
 *
 * @param client A client in a transaction.
 * @param isRecheck Includes the invoices that were compared before, because the lists may have been replaced.
 */
export async function matchCloudInvoices(client, { periodId, userIds, isRecheck }) {
  await lockMembers(client, userIds);
  // An invoice ID starts with its period, so `starts_with` is a range of the primary key.
  await client.query(
    `with results as materialized (
       select user_id, id, (
         select tier from cloud_prize_numbers
         where period_id = $1 and prefix = left(number, 5) and number = any(numbers)
         order by array_position($3::text[], tier) limit 1
       ) as tier
       from invoices
       where user_id = any($2) and starts_with(id, $1) and source = 'carrier' and number not like '%*'
         and deleted_at is null and ($4 or not is_cloud_checked)
         and exists (select from cloud_prize_lists where period_id = $1)
     )
     update invoices set is_cloud_checked = true, cloud_prize_tier = results.tier
     from results
     where (invoices.user_id, invoices.id) = (results.user_id, results.id)
       and (not is_cloud_checked or cloud_prize_tier is distinct from results.tier)`,
    [periodId, userIds, CLOUD_TIERS, isRecheck],
  );
}
