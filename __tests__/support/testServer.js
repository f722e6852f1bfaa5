import { buildDevServer } from '../../dev/backend/buildDevServer.js';
import { createCaller } from '../../dev/backend/createCaller.js';
import { createTemporaryDatabase } from '../../dev/backend/databases.js';
import { createFakeMailer } from '../../dev/backend/fakeMailer.js';
import { createMember } from '../../dev/backend/members.js';
import { runQueuedJobs } from '../../dev/backend/runQueuedJobs.js';

/**
 * Starts the server in this process, on a free port, with its own temporary database and fake platform.
 * No job runs until `runJobs` or `runJob` is called. Requests resolve to `{ status, headers, body }`.
 *
 * @param {object} [options]
 * @param {object} [options.environment] Variables to override; '' unsets one. With the DATABASE_URL of another test
 *   server, this one is a second instance on that database.
 * @param {{ write: Function }} [options.logStream]
 */
export async function startTestServer({ environment = {}, logStream } = {}) {
  const database = environment.DATABASE_URL ? null : await createTemporaryDatabase();
  const app = await buildDevServer({
    environment: { DATABASE_URL: database?.databaseUrl, PORT: '0', LOG_LEVEL: 'error', ...environment },
    mailer: createFakeMailer(),
    logStream,
  });

  return {
    ...createCaller(app, null),
    app,
    db: app.db,
    platform: app.platform,
    url: await app.listen({ host: '127.0.0.1', port: app.config.port }),
    createCaller: (token) => createCaller(app, token),
    /** Returns `{ token, user }` and the request methods for a new member, whose password is DEMO_PASSWORD. */
    async registerMember(profile) {
      const session = await createMember(app, profile);
      return { ...session, ...createCaller(app, session.token) };
    },
    runJobs: (options) => runQueuedJobs(app, options),
    async runJob(name, data) {
      await app.jobs.send(name, data);
      await runQueuedJobs(app);
    },
    async stop() {
      await app.close();
      await database?.dropDatabase();
    },
  };
}
