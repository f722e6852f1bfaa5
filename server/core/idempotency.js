import { z } from 'zod';
import { ApiError } from './errors.js';
import { hashText } from './hashText.js';

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': z.string('IDEMPOTENCY_KEY_REQUIRED').min(1).max(200),
});

/**
 * Runs `callback(client)` in a transaction, at most once per member and Idempotency-Key, and returns its JSON result.
 * A replay returns the stored result. If the callback throws, nothing is stored and the key can be used again.
 * The route must declare `headers: idempotencyHeadersSchema`.
 */
export function runIdempotentTransaction(request, callback) {
  const primaryKey = [request.userId, request.headers['idempotency-key']];
  const requestHash = hashText(JSON.stringify([request.method, request.url, request.body]));

  return request.server.db.runTransaction(async (client) => {
    // This insert blocks until a concurrent transaction with the same key ends.
    const { rowCount } = await client.query(
      'insert into idempotency_keys (user_id, key, request_hash) values ($1, $2, $3) on conflict do nothing',
      [...primaryKey, requestHash],
    );
    if (rowCount === 0) return readStoredResponse(client, primaryKey, requestHash);

    const response = await callback(client);
    await client.query('update idempotency_keys set response = $3 where user_id = $1 and key = $2', [
      ...primaryKey,
      JSON.stringify(response),
    ]);
    return response;
  });
}

async function readStoredResponse(client, primaryKey, requestHash) {
  const stored = await client.queryRow(
    'select request_hash, response from idempotency_keys where user_id = $1 and key = $2',
    primaryKey,
  );
  if (!stored.requestHash.equals(requestHash)) {
    throw new ApiError(422, 'IDEMPOTENCY_KEY_REUSED', 'Idempotency-Key was already used for a different request');
  }
  return stored.response;
}
