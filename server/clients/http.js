// Every request to an outside service goes through this module, which limits its duration and its response's size.

const DEFAULT_TIMEOUT_MS = 30_000;
const DEFAULT_MAX_BYTE_COUNT = 8 * 1024 * 1024;

/** The limits of a file that is streamed instead of being held in memory. */
export const DOWNLOAD_LIMITS = { timeoutMs: 30 * 60_000, maxByteCount: 1024 * 1024 * 1024 };

function createSizeLimiter(maxByteCount) {
  let byteCount = 0;
  return new TransformStream({
    transform(chunk, controller) {
      byteCount += chunk.byteLength;
      if (byteCount > maxByteCount) throw new Error(`response body exceeds ${maxByteCount} bytes`);
      controller.enqueue(chunk);
    },
  });
}

/** As `fetch`, but the request or its body fails after `timeoutMs`, and the body after `maxByteCount` bytes. */
export async function fetchWithLimits(url, options = {}) {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, maxByteCount = DEFAULT_MAX_BYTE_COUNT, ...requestOptions } = options;
  const signal = AbortSignal.timeout(timeoutMs);
  const { body, status } = await fetch(url, { ...requestOptions, signal });
  // The pipe has the signal too, because fetch stops listening to it once its Request is garbage collected.
  return new Response(body?.pipeThrough(createSizeLimiter(maxByteCount), { signal }), { status });
}

/** As `fetchWithLimits`, but throws, with `error.status`, unless the status is 2xx. */
export async function fetchSuccessfulResponse(url, options = {}) {
  const response = await fetchWithLimits(url, options);
  if (response.ok) return response;
  await response.body?.cancel();
  const { status } = response;
  throw Object.assign(new Error(`${options.method ?? 'GET'} ${url} returned HTTP ${status}`), { status });
}

export async function fetchText(url) {
  const response = await fetchSuccessfulResponse(url);
  return response.text();
}
