import { buildServer } from './buildServer.js';
import { createMailer } from './clients/mailer.js';
import { parseConfig } from './config.js';
import { migrateDatabase } from './core/migrateDatabase.js';
import { registerProcessHandlers } from './core/processHandlers.js';

const config = parseConfig(process.env);
const migrations = await migrateDatabase(config.databaseUrl);
const app = await buildServer({ config, mailer: createMailer(config) });

await app.ready();
await app.jobs.sendStartupJobs();
await app.jobs.startWorkers();
registerProcessHandlers(app);
await app.listen({ host: config.host, port: config.port });
app.log.info({ migrations, capabilities: app.capabilities }, 'server started');
