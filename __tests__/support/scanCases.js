import { readFileSync } from 'node:fs';

export function readScanCases(fileName) {
  return JSON.parse(readFileSync(new URL(`../fixtures/${fileName}`, import.meta.url), 'utf8'));
}
