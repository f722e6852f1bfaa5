import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Top-level directories that each production directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['screens'],
  screens: ['components', 'hooks', 'contexts', 'store', 'services', 'domain', 'constants', 'locales', 'assets'],
  components: ['hooks', 'contexts', 'store', 'services', 'domain', 'constants', 'locales', 'assets'],
  hooks: ['contexts', 'store', 'services', 'domain', 'constants', 'locales'],
  contexts: ['store', 'domain', 'constants', 'locales'],
  store: ['services', 'domain'],
  services: ['widgets', 'domain', 'constants', 'locales', 'assets'],
  widgets: ['domain', 'constants'],
  locales: ['domain'],
  constants: [],
  server: ['domain'],
  domain: [],
};
const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'assets', 'dev', '__tests__', 'e2e', 'bench', 'scripts'];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: directory,
  from: ALL_DIRECTORIES.filter((other) => other !== directory && !allowedDirectories.includes(other)),
}));

export default defineConfig([
  globalIgnores(['android/', 'ios/', '**/dist/', '**/.expo/', 'test-results/', '**/*.generated.js']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'always'],
      'no-nested-ternary': 'error',
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'A double tap would stack the screen twice: use router.navigate.',
        },
      ],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // These rules cannot follow package `exports` maps; the bundler and Node report unresolved packages.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: ['index.js', 'AppRoot.js'], from: 'dev' }] },
      ],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['{server,dev,bench,e2e,scripts,plugins,targets,__tests__}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'domain/ has no clock: take the time as a parameter.' },
      ],
    },
  },
]);
