const DEFAULT_TIMEOUT_MS = 30_000;

/** Sends a GET request and throws, with `error.status`, unless it succeeds. The timeout also covers the body. */
export async function fetchPublicData(url, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (response.ok) return response;
  await response.body?.cancel();
  throw Object.assign(new Error(`GET ${url} returned HTTP ${response.status}`), { status: response.status });
}

export async function fetchPublicText(url) {
  const response = await fetchPublicData(url);
  return response.text();
}
