const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Gives Android's pickers and text cursors the `primaryColor` of app.json. The default is teal. */
module.exports = function withAccentColor(appConfig) {
  return withAndroidStyles(appConfig, (config) => {
    config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return config;
  });
};
