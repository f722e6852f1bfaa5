/** Keeps the app's requests for a path that matches `pathPattern` pending, until `failRequests` rejects them. */
export function holdRequests(api, pathPattern) {
  const rejectCallbacks = [];
  const interceptorId = api.interceptors.request.use((config) =>
    pathPattern.test(config.url) ? new Promise((_resolve, reject) => rejectCallbacks.push(reject)) : config,
  );

  return {
    getRequestCount: () => rejectCallbacks.length,
    /** Later requests reach the server. */
    failRequests() {
      api.interceptors.request.eject(interceptorId);
      rejectCallbacks.forEach((reject) => reject(new Error('Network Error')));
    },
  };
}
