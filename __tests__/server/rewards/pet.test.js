import { range } from 'es-toolkit';
import { getTimeHoursAgo, registerRewardsMember } from '../../support/rewards.js';
import { startTestServer } from '../../support/testServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function registerOwner(pet) {
  const member = await registerRewardsMember(server, { coins: 100 });
  await member.post('/dev/pet', pet);
  return member;
}

test('caps growth at 100 and hatches the egg', async () => {
  const member = await registerOwner({ growth: 95 });

  await member.buyItem('food-bubble-tea');

  expect(await member.readBody('/pet')).toMatchObject({ stage: 'hatched', growth: 100, friendship: 15, mood: 'happy' });
});

test('loses no growth under parallel purchases', async () => {
  const member = await registerRewardsMember(server, { coins: 100 });

  await Promise.all(range(8).map(() => member.buyItem('food-millet')));

  expect(await member.readBody('/pet')).toMatchObject({ growth: 40 });
});

test('does not count a toy as a meal', async () => {
  const member = await registerOwner({});

  const { body } = await member.buyItem('toy-ball');

  expect(body.pet).toMatchObject({ growth: 8, toy: 'ball', lastFedAt: null });
});

test('pays the daily gift once', async () => {
  const member = await registerOwner({ growth: 100, friendship: 60, lastFedAt: getTimeHoursAgo(1) });

  await Promise.all(range(3).map(() => member.postOnce('/pet/gift')));

  expect(await member.readBalance()).toBe(106);
});

test.each([
  ['an egg', { growth: 99, lastFedAt: getTimeHoursAgo(1) }],
  ['a hungry pet', { growth: 100, lastFedAt: getTimeHoursAgo(73) }],
])('pays no gift from %s', async (_description, pet) => {
  const member = await registerOwner(pet);

  expect((await member.postOnce('/pet/gift')).body.code).toBe('GIFT_UNAVAILABLE');
});
