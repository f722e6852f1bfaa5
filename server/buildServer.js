import { readdir } from 'node:fs/promises';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { registerAuthentication } from './auth/authentication.js';
import { getCapabilities } from './config.js';
import { createDatabase } from './core/database.js';
import { handleError, handleNotFound } from './core/errors.js';
import { createJobQueue } from './core/jobQueue.js';
import { logSerializers } from './core/logSerializers.js';
import { registerOpenApi } from './core/openApi.js';
import { registerRateLimits } from './core/rateLimits.js';
import { registerPlugins } from './core/registerPlugins.js';

const FEATURE_PLUGIN_PATTERN = /^(routes|jobs)\.js$/;
const REQUEST_TIMEOUT_MS = 60_000;
const STARTUP_TIMEOUT_MS = 60_000;

async function registerFeatures(app) {
  for (const entry of await readdir(new URL('.', import.meta.url), { withFileTypes: true })) {
    if (!entry.isDirectory()) continue;
    await registerPlugins(app, new URL(`${entry.name}/`, import.meta.url), FEATURE_PLUGIN_PATTERN);
  }
}

/**
 * Builds the API from every `server/FEATURE/routes.js` and `server/FEATURE/jobs.js`. It first connects to the database,
 * which must be migrated, when it becomes ready. The caller listens and starts the job workers.
 *
 * @param {object} options
 * @param {object} options.config The result of `parseConfig`.
 * @param {{ sendMail: Function } | null} options.mailer A nodemailer transport, or null without SMTP_URL.
 * @param {{ write: Function }} [options.logStream] Standard output by default.
 */
export async function buildServer({ config, mailer, logStream }) {
  const app = Fastify({
    logger: { level: config.logLevel, serializers: logSerializers, stream: logStream },
    trustProxy: config.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    pluginTimeout: STARTUP_TIMEOUT_MS,
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);

  const db = createDatabase({ databaseUrl: config.databaseUrl, log: app.log });
  const jobs = createJobQueue({ db, log: app.log });
  app.decorate('config', config);
  app.decorate('capabilities', getCapabilities(config));
  app.decorate('mailer', mailer);
  app.decorate('db', db);
  app.decorate('jobs', jobs);
  app.addHook('onReady', jobs.createQueues);
  app.addHook('onClose', async () => {
    await jobs.stopWorkers();
    await db.pool.end();
  });

  // Authentication is first because rate limits are counted per member.
  registerAuthentication(app);
  await registerRateLimits(app);
  await registerOpenApi(app);
  await registerFeatures(app);
  return app;
}
