jest.mock('node:os', () => ({
  networkInterfaces: () => ({
    lo: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }],
    en0: [
      { family: 'IPv6', internal: false, address: '2001:db8::7' },
      { family: 'IPv4', internal: false, address: '192.0.2.7' },
    ],
  }),
}));

afterEach(() => jest.restoreAllMocks());

function readApiUrl(command, environment) {
  jest.replaceProperty(process, 'argv', ['node', 'expo', command]);
  jest.replaceProperty(process, 'env', environment);
  jest.resetModules();
  return require('../../app.config.js').default.extra.apiUrl;
}

test("a debug build defaults to the dev server at this computer's LAN address", () => {
  expect(readApiUrl('run:android', { NODE_ENV: 'development' })).toBe('http://192.0.2.7:3000');
});

test.each(['development', 'production'])('a %s build uses API_URL', (mode) => {
  expect(readApiUrl('run:ios', { NODE_ENV: mode, API_URL: 'https://api.example' })).toBe('https://api.example');
});

test.each([undefined, '', 'http://localhost:3000'])('a release build fails when API_URL is %j', (apiUrl) => {
  expect(() => readApiUrl('export:embed', { NODE_ENV: 'production', API_URL: apiUrl })).toThrow(/^API_URL must be/);
});

test('exporting the JavaScript needs no API_URL', () => {
  expect(() => readApiUrl('export', { NODE_ENV: 'production' })).not.toThrow();
});
