const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android gives AsyncStorage 6 MB unless told otherwise; a large account needs far more.
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return gradle;
  });
