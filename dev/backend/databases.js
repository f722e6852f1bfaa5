import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/piaoji_dev';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Runs `statement`, which may be a whole script, on a connection of its own. */
export async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(statement) {
  return runStatement(replaceDatabaseName(DEV_DATABASE_URL, 'postgres'), statement);
}

/** Creates the database of DEV_DATABASE_URL unless it exists. */
export async function ensureDevDatabase() {
  try {
    await runStatement(DEV_DATABASE_URL, 'select 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    await runMaintenanceStatement(`create database ${getQuotedDatabaseName(DEV_DATABASE_URL)}`);
  }
}

/** Creates an empty database on the PostgreSQL server of DEV_DATABASE_URL. */
export async function createTemporaryDatabase() {
  const name = `piaoji_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(`create database ${name}`);
  return {
    databaseUrl: replaceDatabaseName(DEV_DATABASE_URL, name),
    dropDatabase: () => runMaintenanceStatement(`drop database if exists ${name} with (force)`),
  };
}
