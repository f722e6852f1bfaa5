// Exports the production bundle of each phone, checks what it holds, and runs it on stubbed native modules.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import appConfig from '../app.config.js';
import { checkBehaviour } from './bundle/checkBehaviour.js';
import { runBundle } from './bundle/runBundle.js';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_MB = 8;
const APP_SOURCE_PATTERN = /^\/(?!node_modules\/).*\.js$/;
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|server|__tests__)\//,
  /\/node_modules\/(@bwip-js|react-native-web|zxing-wasm)\//,
  /\/react-native-paper\/(src|lib\/module)\/index\./,
  /\/@expo\/vector-icons\/.*\/(?!Ionicons)\w+\.ttf$/,
  /\/moment\/locale\/(?!zh-tw)/,
];
const LAZY_SOURCE_PATTERN = /\/(chardet|iconv-lite|papaparse|write-excel-file)\/|barcodeEncoders|mapShapes/;

function readOutput(filePath) {
  return readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8');
}

async function checkBundle(platform) {
  const bundlePath = JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
  const code = readOutput(bundlePath);
  const { sources } = JSON.parse(readOutput(`${bundlePath}.map`));

  const sizeMb = Buffer.byteLength(code) / 1e6;
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
  assert.ok(sizeMb <= MAX_BUNDLE_MB, `${platform} bundle has ${sizeMb} MB, limit is ${MAX_BUNDLE_MB}`);
  assert.deepEqual(forbiddenSources, [], `${platform} bundle holds forbidden modules: ${forbiddenSources.join(', ')}`);

  const { startupSources, requireSource } = runBundle({ code, sources, appConfig });
  const eagerSources = startupSources.filter((source) => LAZY_SOURCE_PATTERN.test(source));
  assert.ok(
    startupSources.includes('/services/createDeviceServices.js'),
    `${platform} entry lacks the device services`,
  );
  assert.deepEqual(
    eagerSources,
    [],
    `${platform} entry evaluates modules that must be lazy: ${eagerSources.join(', ')}`,
  );

  // With inline requires, a module that throws would otherwise do so only when its screen opens.
  sources.filter((source) => APP_SOURCE_PATTERN.test(source)).forEach(requireSource);
  await checkBehaviour(requireSource);

  console.log(
    `${platform}: ${sizeMb.toFixed(1)} MB, ${sources.length} modules, ${startupSources.length} run by the entry`,
  );
}

const exportOptions = [...PLATFORMS.map((platform) => `--platform=${platform}`), '--source-maps', '--no-bytecode'];
execFileSync('npx', ['expo', 'export', ...exportOptions, `--output-dir=${OUTPUT_DIRECTORY}`], { stdio: 'inherit' });
for (const platform of PLATFORMS) await checkBundle(platform);
