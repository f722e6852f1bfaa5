import { parseConfig } from '../../server/config.js';

const DATABASE_URL = 'postgres://127.0.0.1/piaoji';

test('treats an empty variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
});

test('removes the trailing slash of a base URL', () => {
  expect(parseConfig({ DATABASE_URL, PLATFORM_API_URL: 'http://127.0.0.1/' }).platformApiUrl).toBe('http://127.0.0.1');
});

test.each([
  ['DATABASE_URL', { DATABASE_URL: '' }],
  ['PORT', { PORT: 'http' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
  ['ENCRYPTION_KEY', { ENCRYPTION_KEY: 'c2hvcnQ=' }],
  ['ENCRYPTION_KEY', { PLATFORM_APP_ID: 'id', PLATFORM_API_KEY: 'key' }],
  ['PLATFORM_API_URL', { PLATFORM_API_URL: 'http://platform.example' }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://127.0.0.1' }],
  ['BILL_GATEWAY_KEY', { BILL_GATEWAY_URL: 'http://127.0.0.1' }],
])('names %s when given %j', (name, environment) => {
  expect(() => parseConfig({ DATABASE_URL, ...environment })).toThrow(`at ${name}`);
});
