import Fastify from 'fastify';
import { registerPlugins } from '../../server/core/registerPlugins.js';
import { FAKE_API_KEY, FAKE_APP_ID, FAKE_BILL_GATEWAY_KEY } from './credentials.js';

/**
 * Starts one in-memory HTTP server that stands in for every outside service, on a free port.
 * Each plugin in routes/ fakes one service, and exposes its state and faults as `platform.controls.NAME`.
 * `controls.interceptRequest(reply)` sees every request first, and returns a truthy value when it has taken it over.
 */
export async function startFakePlatform() {
  const platform = Fastify({ forceCloseConnections: true, pluginTimeout: 0 });
  platform.decorate('controls', { interceptRequest: null });
  platform.addHook('onRequest', (_request, reply, done) => {
    if (!platform.controls.interceptRequest?.(reply)) done();
  });
  platform.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_request, body) =>
    Object.fromEntries(new URLSearchParams(body)),
  );
  await registerPlugins(platform, new URL('routes/', import.meta.url));
  await platform.listen({ host: '127.0.0.1', port: 0 });
  return platform;
}

/** Returns the environment variables that point each of the server's outside clients at `platform`. */
export function getPlatformEnvironment(platform) {
  const origin = platform.listeningOrigin;
  return {
    PLATFORM_APP_ID: FAKE_APP_ID,
    PLATFORM_API_KEY: FAKE_API_KEY,
    PLATFORM_API_URL: origin,
    INVOICE_FEED_URL: origin,
    DRAW_ARCHIVE_URL: `${origin}/etw-main`,
    LOVE_CODES_URL: `${origin}/ods/portal/api/v1/DonateCodeList`,
    TAX_REGISTRY_URL: `${origin}/data/BGMOPEN1.csv`,
    BILL_GATEWAY_URL: `${origin}/bill-gateway`,
    BILL_GATEWAY_KEY: FAKE_BILL_GATEWAY_KEY,
  };
}
