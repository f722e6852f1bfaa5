// Screen tests load this file through Babel as CommonJS, with React Native's globals: no import.meta and no fetch.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

const ENTRY_PATH = '__tests__/support/serverProcessEntry.js';

/**
 * Starts the dev server as a child process, on a temporary database and a free port, with its start-up jobs done.
 * Later jobs run only on `runJobs`. `environment` overrides the server's variables, PORT too; '' unsets one.
 */
export async function startServerProcess({ environment = {} } = {}) {
  const child = fork(ENTRY_PATH, [JSON.stringify(environment)], { execArgv: [] });
  const { url } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`server process exited with code ${exitCode}`)));
  });

  /** Resolves to the JSON body of the response, and rejects when its status is 400 or above. */
  async function sendRequest(method, path, { body, token, headers } = {}) {
    const request = http.request(`${url}${path}`, { method, headers, agent: false });
    if (token) request.setHeader('authorization', `Bearer ${token}`);
    if (body) request.setHeader('content-type', 'application/json');
    request.end(body && JSON.stringify(body));
    const [response] = await once(request, 'response');
    const responseText = await text(response);
    if (response.statusCode >= 400) throw new Error(`${method} ${path}: ${response.statusCode} ${responseText}`);
    return responseText ? JSON.parse(responseText) : null;
  }

  return {
    url,
    sendRequest,
    /** Returns `{ token, user }` of a new member with no data, whose password is DEMO_PASSWORD. */
    registerMember: (profile) => sendRequest('POST', '/dev/members', { body: profile }),
    /** Returns `{ token, user }` of a new member with the demo data. */
    createDemoMember: () => sendRequest('POST', '/dev/demo-member', { body: { isFresh: true } }),
    runJobs: (options) => sendRequest('POST', '/dev/run-jobs', { body: options }),
    runJob: (name, data) => sendRequest('POST', '/dev/run-jobs', { body: { name, data } }),
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
