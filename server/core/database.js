import { camelCase } from 'es-toolkit';
import pg from 'pg';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const TRANSACTION_IDLE_TIMEOUT_MS = 60_000;

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

/** Wraps a pg pool or connection. Column names become camelCase; keys inside JSON values are left unchanged. */
function createClient(queryable) {
  /** Runs one statement and returns `{ rows, rowCount }`. */
  async function query(text, values) {
    const { fields, rows, rowCount } = await queryable.query({ text, values, rowMode: 'array' });
    const keys = fields.map((field) => camelCase(field.name));
    return { rows: rows.map((row) => Object.fromEntries(keys.map((key, index) => [key, row[index]]))), rowCount };
  }

  /** Runs one statement and returns its first row, or null. */
  async function queryRow(text, values) {
    const { rows } = await query(text, values);
    return rows[0] ?? null;
  }

  return { query, queryRow };
}

/** Creates the connection pool. Dates and timestamps are read as ISO strings, bigints and numerics as numbers. */
export function createDatabase({ databaseUrl, log }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without probes, a query to a host that has lost power waits forever and keeps its connection.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types,
  });
  // A lost connection emits "error", on the pool too if it was idle. Without listeners that would end the process.
  pool.on('connect', (connection) => connection.on('error', (err) => log.warn({ err }, 'database connection lost')));
  pool.on('error', () => {});

  /**
   * Runs `callback(client)` in a transaction and returns its result. The callback must query through `client` only:
   * waiting for a second connection can exhaust the pool. `client.connection` is the pg client, for COPY streams.
   * PostgreSQL rolls back after `idleTimeoutMs` without a statement, which releases the locks of a frozen instance.
   */
  async function runTransaction(callback, { idleTimeoutMs = TRANSACTION_IDLE_TIMEOUT_MS } = {}) {
    const connection = await pool.connect();
    let rollbackError;
    try {
      await connection.query(`begin; set local idle_in_transaction_session_timeout = ${idleTimeoutMs}`);
      const result = await callback({ ...createClient(connection), connection });
      await connection.query('commit');
      return result;
    } catch (error) {
      await connection.query('rollback').catch((cause) => (rollbackError = cause));
      throw error;
    } finally {
      // Releasing with an error destroys the connection.
      connection.release(rollbackError);
    }
  }

  return { ...createClient(pool), runTransaction, pool };
}
