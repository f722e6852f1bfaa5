module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports from Paper's index to its modules, so that a release holds only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
