import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { pickBy } from 'es-toolkit';
import { createCaller } from '../../../dev/backend/createCaller.js';
import { getPlatformEnvironment } from '../../../dev/platform/startFakePlatform.js';

/** Starts server/index.js with every outside URL on the fake `platform`, and resolves when it listens. */
export async function startProductionInstance({ platform, databaseUrl }) {
  const env = {
    // Variables such as PGPASSWORD can complete DATABASE_URL.
    ...pickBy({ ...process.env }, (_value, name) => /^(PG|USER$|HOME$)/.test(name)),
    ...getPlatformEnvironment(platform),
    DATABASE_URL: databaseUrl,
    ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
    PORT: '0',
  };
  const child = spawn(process.execPath, ['server/index.js'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exitEvent = once(child, 'exit');
  const logLines = [];
  const listeningOrigin = await new Promise((resolve, reject) => {
    exitEvent.then(([exitCode]) => reject(new Error(`server exited with code ${exitCode}`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      logLines.push(line);
      const match = /listening at (http:[^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
  });

  return {
    ...createCaller({ listeningOrigin }, null),
    createCaller: (token) => createCaller({ listeningOrigin }, token),
    logLines,
    /** Resolves to the exit code. */
    async stop(signal) {
      child.kill(signal);
      const [exitCode] = await exitEvent;
      return exitCode;
    },
  };
}
