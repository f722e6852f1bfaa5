import cors from '@fastify/cors';
import { buildServer } from '../../server/buildServer.js';
import { parseConfig } from '../../server/config.js';
import { migrateDatabase } from '../../server/core/migrateDatabase.js';
import { registerPlugins } from '../../server/core/registerPlugins.js';
import { getPlatformEnvironment, startFakePlatform } from '../platform/startFakePlatform.js';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const DEV_ENVIRONMENT = {
  LOG_LEVEL: 'warn',
  RATE_LIMIT_ALLOW_LIST: '127.0.0.1',
  ENCRYPTION_KEY: Buffer.alloc(32, 'dev').toString('base64'),
  // Turns the passwordReset capability on. The fake mailer opens no connection.
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'no-reply@piaoji.example',
};

/**
 * Migrates the database and builds the real server with the fake platform (`app.platform`) and the /dev routes.
 * `environment` holds DATABASE_URL and overrides other variables; an empty string unsets one.
 */
export async function buildDevServer({ environment, mailer, logStream }) {
  await migrateDatabase(environment.DATABASE_URL);
  const platform = await startFakePlatform();
  // The platform must not keep the process alive when the server fails to start.
  platform.server.unref();
  const config = parseConfig({ ...DEV_ENVIRONMENT, ...getPlatformEnvironment(platform), ...environment });

  const app = await buildServer({ config, mailer, logStream });
  app.decorate('platform', platform);
  app.addHook('onClose', () => platform.close());
  app.register(cors, { origin: PREVIEW_ORIGIN_PATTERN, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  await registerPlugins(app, new URL('../routes/', import.meta.url));
  await app.ready();
  return app;
}
