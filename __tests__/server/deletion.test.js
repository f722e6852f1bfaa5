import { createSeededMember } from '../../dev/backend/members.js';
import { DEMO_PASSWORD } from '../../dev/demo/credentials.js';
import { registerBillPayer } from '../support/billPayer.js';
import { startTestServer } from '../support/testServer.js';

/** Tables that hold no member's data. Every other table must cascade from `users`. */
const SHARED_TABLES = [
  'cloud_prize_lists',
  'cloud_prize_numbers',
  'community_totals',
  'draws',
  'extra_draws',
  'gateway_revocations',
  'love_codes',
  'migrations',
  'offers',
  'rate_limits',
  'seller_directory',
  'sellers',
  'shop_items',
  'tasks',
  'titles',
];

let server;
beforeAll(async () => {
  server = await startTestServer();
  await server.app.jobs.sendStartupJobs();
  await server.runJobs();
});
afterAll(() => server.stop());

/** Returns the number of rows that contain `text` in any column, by table, pg-boss's tables included. */
async function countRowsContaining(text) {
  const { rows: tables } = await server.db.query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')",
  );
  const rowCounts = {};
  for (const { name } of tables) {
    const { rowCount } = await server.db.query(`select from ${name} as entry where strpos((entry.*)::text, $1) > 0`, [
      text,
    ]);
    if (rowCount > 0) rowCounts[name] = rowCount;
  }
  return rowCounts;
}

test('every table is shared or cascades from users', async () => {
  const { rows } = await server.db.query(
    `with recursive cascading (table_id) as (
       select 'users'::regclass::oid
       union
       select conrelid from pg_constraint join cascading on confrelid = table_id where confdeltype = 'c'
     )
     select relname from pg_class
     where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and not relispartition
       and oid not in (select table_id from cascading) and relname <> all ($1)`,
    [SHARED_TABLES],
  );

  expect(rows).toEqual([]);
});

test('no foreign key can block the deletion of a user', async () => {
  const { rows } = await server.db.query(
    "select conname from pg_constraint where confrelid = 'users'::regclass and confdeltype not in ('c', 'n')",
  );

  expect(rows).toEqual([]);
});

test('the jobs leave no row with the ID or address of a member who has used every feature', async () => {
  const { token, user } = await createSeededMember(server.app);

  await server.createCaller(token).post('/deletion-requests');
  await server.runJobs();
  await server.runJob('revoke-gateway-tokens');

  expect([await countRowsContaining(user.id), await countRowsContaining(user.email)]).toEqual([{}, {}]);
});

test("the job keeps another member's rows", async () => {
  const { user: otherUser } = await createSeededMember(server.app);
  const expectedRowCounts = await countRowsContaining(otherUser.id);
  const member = await server.registerMember();

  await member.post('/deletion-requests');
  await server.runJobs();

  expect(await countRowsContaining(otherUser.id)).toEqual({ ...expectedRowCounts, 'public.users': 1 });
});

describe('with a payment that has not reached the gateway', () => {
  let payer;
  beforeEach(async () => {
    payer = await registerBillPayer(server);
    payer.gateway.scenario = 'unavailable';
    await payer.payBill();
    await payer.post('/deletion-requests');
    await server.runJobs();
    payer.gateway.scenario = 'paid';
  });

  test('the bill is still paid', async () => {
    await server.runJob('sweep-pending-bill-payments');

    expect(payer.gateway.charges).toHaveLength(1);
  });

  test('the member is deleted once the payment is settled', async () => {
    await server.runJob('sweep-pending-bill-payments');

    await server.runJob('delete-requested-users');

    expect(await countRowsContaining(payer.user.id)).toEqual({});
  });

  test('the member is deleted after 7 days without a settlement', async () => {
    await server.db.query("update users set deletion_requested_at = now() - interval '7 days' where id = $1", [
      payer.user.id,
    ]);

    await server.runJob('delete-requested-users');

    expect(await countRowsContaining(payer.user.id)).toEqual({});
  });
});

describe('before the job runs', () => {
  let member;
  let credentials;
  beforeEach(async () => {
    member = await server.registerMember();
    credentials = { email: member.user.email, password: DEMO_PASSWORD };
    await member.post('/deletion-requests');
  });

  test('the token is revoked', async () => {
    expect((await member.get('/me')).status).toBe(401);
  });

  test('the member cannot sign in', async () => {
    expect((await server.post('/auth/login', credentials)).body.code).toBe('CREDENTIALS_INVALID');
  });

  test('the address can register a new account', async () => {
    const { body } = await server.post('/auth/register', { ...credentials, displayName: '會員' });

    expect(body.user.id).not.toBe(member.user.id);
  });
});
