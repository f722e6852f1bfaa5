/** Closes `app` gracefully on SIGINT and SIGTERM: requests and jobs in progress finish first. */
export function registerProcessHandlers(app) {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      app.log.info({ signal }, 'server stopping');
      // `close` waits for connections, and one whose request ends later would stay open for over a minute.
      app.server.keepAliveTimeout = 1;
      await app.close();
      process.exit();
    });
  }
  // pg-boss does not await the query that records a job's result, so a database restart can reject it unhandled.
  // The job then expires and is retried.
  process.on('unhandledRejection', (err) => app.log.error({ err }, 'unhandled rejection'));
}
