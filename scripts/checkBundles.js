// Exports the production bundle of each phone, prints its size, and fails if it holds a module that must not ship.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|server|__tests__)\/|\/node_modules\/(react-native-web|zxing-wasm)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

const exportOptions = ['--platform=ios', '--platform=android', '--source-maps', '--no-bytecode'];
execFileSync('npx', ['expo', 'export', ...exportOptions, `--output-dir=${OUTPUT_DIRECTORY}`], { stdio: 'inherit' });

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.ok(sources.includes('/services/createDeviceServices.js'), `${platform} bundle lacks the device services`);
  assert.deepEqual(forbiddenSources, [], `${platform} bundle holds forbidden modules: ${forbiddenSources.join(', ')}`);

  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${sizeMb.toFixed(1)} MB of JavaScript, no dev/ module`);
}
