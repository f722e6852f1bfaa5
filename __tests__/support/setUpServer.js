import { startServerProcess } from './serverProcess.js';

/** Runs a server for the tests of one file. Inside them, the result has the members of `startServerProcess`'s. */
export function setUpServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServerProcess(options));
  });
  afterAll(() => server.stop());
  return server;
}
