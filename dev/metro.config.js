import path from 'node:path';
import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);
config.watchFolders = [path.dirname(import.meta.dirname)];
// The fake camera loads zxing's WebAssembly module from the bundle.
config.resolver.assetExts.push('wasm');

export default config;
