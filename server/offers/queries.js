const PURCHASE_WINDOW_DAYS = 90;

/**
 * Returns the unexpired offers in whose category the member has a recent invoice, most frequent category first, and
 * those that they have used. The newest such invoice is the trigger. `code` and `url` are null until an offer is used.
 */
export async function listMemberOffers(client, userId) {
  const { rows } = await client.query(
    `with latest as (
       select distinct on (category) category, id, store_name, date, count(*) over (partition by category) as invoice_count
       from get_member_invoices($1)
       where is_valid and issue_date >= get_taipei_date(now()) - $2::integer
       order by category, issue_date desc, id
     )
     select offers.id, title, description, merchant_name, merchant_category, expires_at,
       latest.id as triggered_by_invoice_id, latest.store_name as trigger_store_name, latest.date as trigger_date,
       offer_uses.created_at as used_at,
       case when offer_uses.created_at is not null then code end as code,
       case when offer_uses.created_at is not null then url end as url
     from offers
     left join latest on latest.category = merchant_category
     left join offer_uses on offer_uses.offer_id = offers.id and offer_uses.user_id = $1
     where is_listed and expires_at >= now() and (latest.id is not null or offer_uses.created_at is not null)
     order by latest.invoice_count desc nulls last, sort_order`,
    [userId, PURCHASE_WINDOW_DAYS],
  );
  return rows;
}
