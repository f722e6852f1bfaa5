// Writes docs/openapi.json from the route schemas. Usage: node scripts/generateOpenApi.js
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { createTemporaryDatabase } from '../dev/backend/databases.js';
import { buildServer } from '../server/buildServer.js';
import { parseConfig } from '../server/config.js';
import { migrateDatabase } from '../server/core/migrateDatabase.js';

const OUTPUT_PATH = fileURLToPath(new URL('../docs/openapi.json', import.meta.url));

// The server needs a database to become ready. No job worker starts, so it calls no outside service.
const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const app = await buildServer({ config: parseConfig({ DATABASE_URL: databaseUrl }), mailer: null });
try {
  await migrateDatabase(databaseUrl);
  await app.ready();
  const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(app.swagger()), formatOptions));
} finally {
  await app.close();
  await dropDatabase();
}
