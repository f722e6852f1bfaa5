import { startTestServer } from '../support/testServer.js';

let server;
let logText = '';
beforeAll(async () => {
  server = await startTestServer({
    environment: { LOG_LEVEL: 'trace' },
    logStream: { write: (line) => (logText += line) },
  });
});
afterAll(() => server.stop());

function findLoggedValues(values) {
  return values.filter((value) => logText.includes(value));
}

test('a request is logged by its route, without its query or token', async () => {
  const member = await server.registerMember();

  await member.get('/me?number=AB12345678');

  expect(findLoggedValues(['"route":"/me"', 'AB12345678', member.token])).toEqual(['"route":"/me"']);
});

test('accepted and refused credentials are not logged', async () => {
  const credentials = { email: 'private@example.com', password: 'private password', displayName: '會員' };

  const { body } = await server.post('/auth/register', credentials);
  await server.post('/auth/register', credentials);

  expect(findLoggedValues([credentials.email, credentials.password, body.token])).toEqual([]);
});

test.each([
  ['a constraint violation', '23502', 'insert into invoices (note) values ($1)'],
  ['a value of the wrong type', '22P02', 'select $1::integer'],
])('%s is logged by its SQLSTATE, without the value', async (_name, sqlState, statement) => {
  await server.db.query(statement, ['private note']).catch((err) => server.app.log.error({ err }, 'query failed'));

  expect(findLoggedValues([`"code":"${sqlState}"`, 'private note'])).toEqual([`"code":"${sqlState}"`]);
});

test("an error's extra properties and the input quoted by its cause are not logged", () => {
  const cause = new SyntaxError('Unexpected token in "private response"');
  const err = Object.assign(new Error('platform failed', { cause }), { body: 'private request' });

  server.app.log.error({ err }, 'job failed');

  expect(findLoggedValues(['platform failed', 'private response', 'private request'])).toEqual(['platform failed']);
});
