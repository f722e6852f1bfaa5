import { hashText } from './hashText.js';

/** Serializes a public response once, for any number of `sendCacheableJson` calls. */
export function serializeJson(value) {
  const body = JSON.stringify(value);
  return { body, etag: `"${hashText(body).toString('base64url')}"` };
}

/** Sends the result of `serializeJson`, or 304 when the client already has it. */
export function sendCacheableJson(reply, { body, etag }, maxAgeSeconds) {
  reply.header('cache-control', `public, max-age=${maxAgeSeconds}`).header('etag', etag);
  if (reply.request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  return reply.type('application/json; charset=utf-8').send(body);
}
