// Runs a test server with its start-up jobs done, until the parent process disconnects or a signal arrives.
import { once } from 'es-toolkit';
import { runStartupJobs } from '../../dev/backend/runQueuedJobs.js';
import { startTestServer } from './testServer.js';

const server = await startTestServer({ environment: JSON.parse(process.argv[2]) });

const stopProcess = once(async () => {
  server.app.server.closeAllConnections();
  await server.stop();
  process.exit();
});
for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(event, stopProcess);

await runStartupJobs(server.app);
if (process.connected) process.send({ url: server.url });
else await stopProcess();
