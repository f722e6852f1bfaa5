import { startTestServer } from '../support/testServer.js';

/** Every other route must refuse a request without a valid token. */
const PUBLIC_ROUTES = [
  'GET /capabilities',
  'GET /chain-stores',
  'GET /extra-draws',
  'GET /health',
  'GET /love-codes',
  'GET /periods',
  'GET /periods/latest',
  'POST /auth/login',
  'POST /auth/register',
  'POST /auth/reset-code',
  'POST /auth/reset-password',
];
const JSON_HEADERS = { 'content-type': 'application/json' };

let server;
let routes;
beforeAll(async () => {
  server = await startTestServer();
  routes = Object.entries(server.app.swagger().paths)
    .filter(([path]) => !path.startsWith('/dev/'))
    .flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => ({
        name: `${method.toUpperCase()} ${path}`,
        method,
        path,
        operation,
      })),
    );
});
afterAll(() => server.stop());

test.each([
  ['no token', null],
  ['an unknown token', 'unknown-token'],
])('only the public routes accept a request with %s', async (_name, token) => {
  const acceptingRoutes = [];

  for (const { name, method, path } of routes) {
    const { body } = await server.createCaller(token)[method](path.replace(/\{\w+\}/g, '1'));
    if (body.code !== 'UNAUTHORIZED') acceptingRoutes.push(name);
  }

  expect(acceptingRoutes.sort()).toEqual(PUBLIC_ROUTES);
});

test('every route has a summary', () => {
  expect(routes.filter(({ operation }) => !operation.summary).map(({ name }) => name)).toEqual([]);
});

test('every route has a response schema', () => {
  // @fastify/swagger describes a route without one as a 200 response with no content.
  const undeclaredRoutes = routes.filter(({ operation: { responses } }) => responses[200] && !responses[200].content);

  expect(undeclaredRoutes.map(({ name }) => name)).toEqual([]);
});

test.each([
  [404, 'NOT_FOUND', '/unknown', '{}', JSON_HEADERS],
  [400, 'INVALID_REQUEST', '/auth/%E0%A4%A', '{}', JSON_HEADERS],
  [400, 'INVALID_REQUEST', '/auth/login', '{"email":', JSON_HEADERS],
  [400, 'INVALID_REQUEST', '/auth/login', '[]', JSON_HEADERS],
  [415, 'UNSUPPORTED_MEDIA_TYPE', '/auth/login', '<email/>', { 'content-type': 'application/xml' }],
])('answers %i %s to POST %s with %s', async (status, code, path, body, headers) => {
  const response = await server.post(path, body, { headers });

  expect([response.status, response.body]).toEqual([status, { code, message: expect.any(String) }]);
});
