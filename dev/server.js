import { pick } from 'es-toolkit';
import { registerProcessHandlers } from '../server/core/processHandlers.js';
import { buildDevServer } from './backend/buildDevServer.js';
import { DEV_DATABASE_URL, ensureDevDatabase } from './backend/databases.js';
import { createFakeMailer } from './backend/fakeMailer.js';
import { runStartupJobs } from './backend/runQueuedJobs.js';

try {
  await ensureDevDatabase();
} catch (error) {
  console.error(
    `The API server did not start: PostgreSQL is unavailable (${error.message || error.code}). Start PostgreSQL, ` +
      'or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/piaoji_dev to a role that may create databases.',
  );
  process.exit(1);
}

const app = await buildDevServer({
  environment: { ...pick(process.env, ['HOST', 'PORT', 'LOG_LEVEL']), DATABASE_URL: DEV_DATABASE_URL },
  mailer: createFakeMailer(({ to, subject, text }) => console.log(`Mail to ${to}: ${subject}\n${text}`)),
});
await runStartupJobs(app);
await app.jobs.startWorkers();
registerProcessHandlers(app);
console.log(`API server listening at ${await app.listen({ host: app.config.host, port: app.config.port })}`);
