import { ELIGIBILITY_LIMITS } from '../../domain/rewards/eligibility.js';

const { maxAgeDays, maxPerIssueDate, maxPerSavedDate } = ELIGIBILITY_LIMITS;

/**
 * Returns a subquery of the invoices that count for tasks and extra draws. `userIdSql` is a placeholder or a column.
 * Deleted invoices keep their rank, so deleting one makes no room under a daily limit.
 */
export function buildEligibleInvoicesSql(userIdSql) {
  return `(
    select * from (
      select *, row_number() over (partition by saved_date order by first_seen_at, issue_date desc, id) as saved_rank
      from (
        select *, row_number() over (partition by issue_date order by first_seen_at, id) as issue_rank
        from get_member_invoices(${userIdSql})
        where source <> 'manual' and issue_date between saved_date - ${maxAgeDays} and saved_date
      ) as recent
      where issue_rank <= ${maxPerIssueDate}
    ) as ranked
    where saved_rank <= ${maxPerSavedDate} and is_valid
  )`;
}
