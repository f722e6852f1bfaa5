import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Starts a TCP proxy on 127.0.0.1 for the server of `databaseUrl`, through which a test imitates a restart. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database, ssl } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true };
  const sockets = new Set();
  let isAvailable = true;

  const proxy = net.createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) return socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, net.connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(`postgres://127.0.0.1:${proxy.address().port}/${database}`);
  // A certificate names the real host, not the proxy.
  proxyUrl.search = new URLSearchParams({ user, password: password ?? '', sslmode: ssl ? 'no-verify' : 'disable' });

  /** Resets every open connection, and each new one until `endOutage`. */
  function beginOutage() {
    isAvailable = false;
    for (const socket of sockets) socket.resetAndDestroy();
  }

  return {
    databaseUrl: proxyUrl.href,
    beginOutage,
    endOutage() {
      isAvailable = true;
    },
    async stop() {
      beginOutage();
      await once(proxy.close(), 'close');
    },
  };
}
