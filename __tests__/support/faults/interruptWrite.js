import { waitUntil } from '../waitUntil.js';

/** A transaction whose client disappears rolls back when it is paused `before` its commit, and completes `during` it. */
export const COMMIT_STAGES = ['before', 'during'];

/** The triggers wait for a lock that is named after their stage and the row's member. A deferred one runs in COMMIT. */
async function createPauseTriggers(db, table) {
  const statement = "select from pg_trigger where tgrelid = $1::regclass and tgname = 'pause_before'";
  if (await db.queryRow(statement, [table])) return;
  await db.pool.query(`
    create or replace function pause_write() returns trigger language plpgsql as $$
    begin
      perform pg_advisory_xact_lock_shared(hashtext(tg_argv[0] || tg_table_name || new.user_id));
      return null;
    end $$;
    create constraint trigger pause_before after insert on ${table}
      for each row execute function pause_write('before');
    create constraint trigger pause_during after insert on ${table} initially deferred
      for each row execute function pause_write('during')`);
}

/**
 * Calls `startWrite`, pauses the transaction that inserts `userId`'s row into `table`, and calls `causeFault`.
 * Resolves, once that transaction has ended, to the result of `startWrite`, or to null if it rejected.
 */
export async function interruptWrite(db, { table, userId, stage, startWrite, causeFault }) {
  await createPauseTriggers(db, table);
  const { write, pid } = await db.runTransaction(async (client) => {
    await client.query('select pg_advisory_xact_lock(hashtext($1))', [`${stage}${table}${userId}`]);
    const pendingWrite = startWrite().catch(() => null);
    const backend = await waitUntil(() =>
      client.queryRow('select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))'),
    );
    await causeFault();
    return { write: pendingWrite, pid: backend.pid };
  });
  await waitUntil(async () => !(await db.queryRow('select from pg_stat_activity where pid = $1', [pid])));
  return write;
}
