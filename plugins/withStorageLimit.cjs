const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage's default of 6 MB on Android holds only about 10,000 invoices.
const STORAGE_LIMIT_MB = 200;

module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return modConfig;
  });
};
