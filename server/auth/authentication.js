import { ApiError } from '../core/errors.js';
import { resumeSession } from './sessions.js';

export function getBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
}

async function authenticateRequest(request) {
  const token = getBearerToken(request);
  request.userId = token && (await resumeSession(request.server.db, token));
  if (!request.userId) throw new ApiError(401, 'UNAUTHORIZED', 'bearer token is missing, expired or revoked');
}

/** Makes each route registered afterwards require a token and set `request.userId`, unless it has `config.isPublic`. */
export function registerAuthentication(app) {
  app.decorateRequest('userId', null);
  app.addHook('onRoute', (route) => {
    if (route.config?.isPublic) return;
    route.onRequest = [authenticateRequest, route.onRequest ?? []].flat();
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
}
