import { getTaipeiDate } from '../../domain/dates.js';

const SELECT_DRAWS = `
  select id, draw_date, special, grand, first, extra_sixth,
    array(select unnest(numbers) from extra_draws where period_id = draws.id order by month_key) as app_extra,
    claim_start, claim_end
  from draws`;

/** Returns every stored draw, newest first. */
export async function listDraws(client) {
  const { rows } = await client.query(`${SELECT_DRAWS} order by id desc`);
  return rows;
}

/** Returns the draws whose claim window has not ended, newest first. */
export async function listUnexpiredDraws(client) {
  const today = getTaipeiDate(Date.now());
  const { rows } = await client.query(`${SELECT_DRAWS} where claim_end >= $1 order by id desc`, [today]);
  return rows;
}

export function findDraw(client, periodId) {
  return client.queryRow(`${SELECT_DRAWS} where id = $1`, [periodId]);
}

/** Returns whether the draw was new or different. */
export async function upsertDraw(client, { id, drawDate, special, grand, first, extraSixth, claimStart, claimEnd }) {
  const { rowCount } = await client.query(
    `insert into draws (id, draw_date, special, grand, first, extra_sixth, claim_start, claim_end)
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     on conflict (id) do update
       set (special, grand, first, extra_sixth, claim_start, claim_end) = ($3, $4, $5, $6, $7, $8)
       where draws is distinct from excluded`,
    [id, drawDate, special, grand, first, extraSixth, claimStart, claimEnd],
  );
  return rowCount > 0;
}
