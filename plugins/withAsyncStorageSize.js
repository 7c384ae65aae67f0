const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// A limit, not an allocation. The default of 6 MB holds about 7,000 entries.
const DATABASE_SIZE_MB = 512;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
