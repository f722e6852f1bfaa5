import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { ApiError } from './errors.js';
import { hashText } from './hashText.js';

const DEFAULT_RATE_LIMIT = { max: 1_200, timeWindow: '1 minute' };

/** Counts one request in the fixed window of `key`. Keys are hashed because they hold IP and e-mail addresses. */
function incrementCounter(db, key, windowMs) {
  return db.queryRow(
    `insert into rate_limits as counter (key_hash, request_count, expires_at)
     values ($1, 1, now() + $2 * interval '1 millisecond')
     on conflict (key_hash) do update set
       request_count = case when counter.expires_at > now() then counter.request_count + 1 else 1 end,
       expires_at = case when counter.expires_at > now() then counter.expires_at else excluded.expires_at end
     returning request_count as current, extract(epoch from expires_at - now()) * 1000 as ttl`,
    [hashText(key), windowMs],
  );
}

function createRateLimitError(ttlMs) {
  return new ApiError(429, 'RATE_LIMITED', `rate limit exceeded, retry in ${Math.ceil(ttlMs / 1000)} s`);
}

/** Counts one attempt for `key` and throws RATE_LIMITED after `max` attempts within `windowMs`. */
export async function enforceRateLimit(db, { key, max, windowMs }) {
  const { current, ttl } = await incrementCounter(db, key, windowMs);
  if (current > max) throw createRateLimitError(ttl);
}

export async function resetRateLimit(db, { key }) {
  await db.query('delete from rate_limits where key_hash = $1', [hashText(key)]);
}

/**
 * Limits requests per member, or per IP address on a public route. A route with `config.rateLimit` has its own
 * counter, or none when that is false. All other routes share the default limit.
 */
export async function registerRateLimits(app) {
  class PostgresStore {
    constructor({ routeInfo }) {
      this.routeKey = routeInfo ? `${routeInfo.method} ${routeInfo.url}` : 'default';
    }

    incr(key, callback, windowMs) {
      incrementCounter(app.db, `${this.routeKey} ${key}`, windowMs).then(
        (counter) => callback(null, counter),
        callback,
      );
    }

    child(routeOptions) {
      return new PostgresStore(routeOptions);
    }
  }

  await app.register(rateLimit, {
    ...DEFAULT_RATE_LIMIT,
    store: PostgresStore,
    allowList: app.config.rateLimitAllowList,
    keyGenerator: (request) => request.userId ?? normalizeIP(request.ip),
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
  });
}
