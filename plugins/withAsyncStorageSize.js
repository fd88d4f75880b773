const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's default of 6 MB is full at about 700 patients. This is a limit, not an allocation. */
const DATABASE_SIZE_MB = 512;

module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
};
