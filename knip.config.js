export default {
  // babel-jest is a dependency of Jest.
  ignoreUnresolved: ['babel-jest'],
  workspaces: {
    '.': {
      entry: [
        '*.config.{js,cjs}',
        'app/**/*.js',
        'domain/index.js',
        'dev/{index,app.config,metro.config}.js',
        'dev/{routes,platform/routes,demo/member}/*.js',
        'bench/**/*.bench.js',
        'bench/support/writeCloudPrizePdf.js',
        'scripts/*.js',
        'plugins/*.cjs',
        '__tests__/**/*.test.js',
        '__tests__/support/{setupApp,serverProcessEntry}.js',
        '{e2e,bench}/**/*.spec.js',
      ],
      // iconv-lite needs the first two on a phone. knip assumes that every Expo app uses expo-updates.
      ignoreDependencies: ['buffer', 'string_decoder', 'expo-updates'],
    },
    server: {
      entry: ['*/{routes,jobs}.js', 'commands/*.js'],
      // The language data is resolved by name at run time, and domain/ imports moment.
      ignoreDependencies: [/^@tesseract\.js-data\//, 'moment'],
    },
  },
};
