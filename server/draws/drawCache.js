import { serializeJson } from '../core/cacheableJson.js';
import { listDraws } from './queries.js';

/** Applies to this cache and again to HTTP caches, so a response is at most twice this old. */
export const MAX_AGE_SECONDS = 5;

const LATEST_DRAW_COUNT = 2;

const entriesByDatabase = new WeakMap();

async function loadDraws(db) {
  try {
    const draws = await listDraws(db);
    return { draws, latestResponse: serializeJson({ periods: draws.slice(0, LATEST_DRAW_COUNT) }) };
  } catch (error) {
    clearDrawCache(db);
    throw error;
  }
}

/** Resolves to `{ draws, latestResponse }`. Concurrent callers share one query. */
export function readCachedDraws(db) {
  const nowMs = performance.now();
  const entry = entriesByDatabase.get(db);
  if (entry && nowMs < entry.expiresAtMs) return entry.result;
  const result = loadDraws(db);
  entriesByDatabase.set(db, { result, expiresAtMs: nowMs + MAX_AGE_SECONDS * 1000 });
  return result;
}

export function clearDrawCache(db) {
  entriesByDatabase.delete(db);
}
