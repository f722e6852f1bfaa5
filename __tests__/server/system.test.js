import { startTestServer } from '../support/testServer.js';

describe('with every outside service configured', () => {
  let server;
  beforeAll(async () => (server = await startTestServer()));
  afterAll(() => server.stop());

  test('GET /health answers without a token', async () => {
    expect(await server.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  test('GET /capabilities reports each capability as on', async () => {
    expect((await server.get('/capabilities')).body).toEqual({ carrier: true, billPay: true, passwordReset: true });
  });
});

describe('with no credentials for outside services', () => {
  let server;
  const environment = {
    PLATFORM_APP_ID: '',
    PLATFORM_API_KEY: '',
    ENCRYPTION_KEY: '',
    BILL_GATEWAY_URL: '',
    BILL_GATEWAY_KEY: '',
    SMTP_URL: '',
  };
  beforeAll(async () => (server = await startTestServer({ environment })));
  afterAll(() => server.stop());

  test('GET /capabilities reports each capability as off', async () => {
    expect((await server.get('/capabilities')).body).toEqual({ carrier: false, billPay: false, passwordReset: false });
  });
});
