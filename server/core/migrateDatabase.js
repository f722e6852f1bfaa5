import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';

/** Applies the pending migrations and returns their names. Instances that start together wait on an advisory lock. */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: noop,
  });
  return migrations.map(({ name }) => name);
}
