const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's 6 MB limit on Android, which a long ledger would exceed. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradleConfig;
  });
