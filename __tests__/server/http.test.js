import { once } from 'node:events';
import http from 'node:http';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import v8 from 'node:v8';
import vm from 'node:vm';
import { fetchWithLimits } from '../../server/clients/http.js';

v8.setFlagsFromString('--expose-gc');
const collectGarbage = vm.runInNewContext('gc');

// It sends 4 bytes of each body and never ends it.
const stallingServer = http.createServer((_request, response) => response.write('body'));
let url;

beforeAll(async () => {
  await once(stallingServer.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${stallingServer.address().port}`;
});
afterAll(() => {
  stallingServer.close().closeAllConnections();
});

test('a body fails when it exceeds maxByteCount', async () => {
  const response = await fetchWithLimits(url, { maxByteCount: 3 });

  await expect(response.text()).rejects.toThrow('exceeds 3 bytes');
});

test('a stalled body fails after timeoutMs, also when its Request has been garbage collected', async () => {
  async function readBody() {
    const response = await fetchWithLimits(url, { timeoutMs: 1_000, redirect: 'error' });
    await yieldToEventLoop();
    collectGarbage();
    return response.text();
  }

  await expect(readBody()).rejects.toMatchObject({ name: 'TimeoutError' });
});
