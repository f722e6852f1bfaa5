import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { addDays, getTaipeiDate } from '../../domain/dates.js';

export const DELIVERY = {
  recipientName: '示範會員',
  phone: '0912345678',
  postalCode: '106',
  address: '臺北市大安區示範路 1 號',
};

export function getDateDaysAgo(dayCount) {
  return addDays(getTaipeiDate(Date.now()), -dayCount);
}

export function getTimeHoursAgo(hourCount) {
  return new Date(Date.now() - hourCount * 60 * 60 * 1000).toISOString();
}

/** Returns `count` drafts of invoices that were scanned today. Their numbers start with `prefix`. */
export function buildScannedInvoices(count, { prefix = 'AB', ...fields } = {}) {
  return range(count).map((index) => ({
    number: `${prefix}${String(index).padStart(8, '0')}`,
    source: 'qr',
    date: getDateDaysAgo(0),
    amount: 100,
    ...fields,
  }));
}

/** Registers a member on a `startTestServer` server, with `coins`, `invoices` and shortcuts for the rewards routes. */
export async function registerRewardsMember(server, { coins, invoices } = {}) {
  const member = await server.registerMember();
  if (coins) await member.post('/dev/coins', { amount: coins });
  if (invoices) await member.post('/sync', { invoices });

  function postOnce(path, body = {}, idempotencyKey = randomUUID()) {
    return member.post(path, body, { headers: { 'idempotency-key': idempotencyKey } });
  }

  async function readBody(path) {
    return (await member.get(path)).body;
  }

  return {
    ...member,
    postOnce,
    readBody,
    buyItem: (itemId, idempotencyKey) => postOnce('/shop/buy', { itemId }, idempotencyKey),
    claimTask: (taskId) => postOnce(`/tasks/${taskId}/claim`),
    readBalance: async () => (await readBody('/me')).coins,
    findTask: async (taskId) => (await readBody('/tasks')).tasks.find(({ id }) => id === taskId),
    findItem: async (itemId) => (await readBody('/shop')).items.find(({ id }) => id === itemId),
  };
}

/** Returns a function that posts as the member of `session` to a `startServerProcess` server. */
export function createPoster(server, { token }) {
  return (path, body = {}) =>
    server.sendRequest('POST', path, { body, token, headers: { 'idempotency-key': randomUUID() } });
}
