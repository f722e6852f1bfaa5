import concurrently from 'concurrently';
import { getPreviewCommand } from './previewServer.js';

const apiUrl = `http://127.0.0.1:${process.env.PORT ?? 3000}`;
const appPort = process.env.APP_PORT ?? 8081;
const preview = getPreviewCommand(appPort);

console.log(`\nOpen Piaoji at http://localhost:${appPort}\n`);

// The preview keeps running when the server exits, so that a guest can use the app without PostgreSQL.
const { result } = concurrently([
  { name: 'server', command: 'node dev/server.js' },
  { name: 'app', command: preview.command, env: { ...preview.env, EXPO_PUBLIC_DEV_API_URL: apiUrl } },
]);
result.catch(() => {
  process.exitCode = 1;
});
