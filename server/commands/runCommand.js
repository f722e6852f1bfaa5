import { parseConfig } from '../config.js';
import { createDatabase } from '../core/database.js';

/** Runs `command(db, commandArguments)` on DATABASE_URL. A failure prints its message and sets the exit code to 1. */
export async function runCommand(command) {
  let db;
  try {
    db = createDatabase({ databaseUrl: parseConfig(process.env).databaseUrl, log: console });
    await command(db, process.argv.slice(2));
  } catch (error) {
    console.error(error.message || error.code);
    process.exitCode = 1;
  } finally {
    await db?.pool.end();
  }
}
