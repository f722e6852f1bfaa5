import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 50_000;

/** Polls `readValue` until its result is truthy, and returns that result. */
export async function waitUntil(readValue) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!signal.aborted) {
    const value = await readValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`condition not met within ${TIMEOUT_MS} ms: ${readValue}`);
}

/** Resolves to the `{ pid }` of a PostgreSQL backend on `db`'s database that is waiting for a lock. */
export function waitForBlockedQuery(db) {
  return waitUntil(() =>
    db.queryRow("select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"),
  );
}
