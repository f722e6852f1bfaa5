import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve('app');
const ROUTE_KEYS = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.js'))
  .map((fileName) => `./${fileName.replaceAll(path.sep, '/')}`);

/** The equivalent of Metro's `require.context('./app')`. */
export const routeContext = Object.assign((key) => require(path.join(APP_DIRECTORY, key)), { keys: () => ROUTE_KEYS });
