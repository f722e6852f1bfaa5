/**
 * Creates an HTTP client for the listening `app`: `get` and `delete` take `(path, { headers })`, and `post`, `put` and
 * `patch` take `(path, body, { headers })`. A body is sent as JSON unless it is a string, bytes or FormData.
 * Each resolves to `{ status, headers, body }`, where `body` is parsed JSON or a Buffer.
 */
export function createCaller(app, token) {
  async function sendRequest(method, path, body, { headers } = {}) {
    const isJsonBody = typeof body === 'object' && !ArrayBuffer.isView(body) && !(body instanceof FormData);
    const response = await fetch(`${app.listeningOrigin}${path}`, {
      method,
      body: isJsonBody ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJsonBody && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonResponse = bytes.length > 0 && response.headers.get('content-type')?.includes('application/json');
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: isJsonResponse ? JSON.parse(bytes) : bytes,
    };
  }

  return {
    get: (path, options) => sendRequest('GET', path, undefined, options),
    delete: (path, options) => sendRequest('DELETE', path, undefined, options),
    post: (path, body, options) => sendRequest('POST', path, body, options),
    put: (path, body, options) => sendRequest('PUT', path, body, options),
    patch: (path, body, options) => sendRequest('PATCH', path, body, options),
  };
}
