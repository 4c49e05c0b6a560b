const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOUR_NAME = 'colorAccent';

function assignColour(config, value) {
  config.modResults = Colors.assignColorValue(config.modResults, { name: COLOUR_NAME, value });
  return config;
}

function assignThemeItem(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOUR_NAME,
    value: `@color/${COLOUR_NAME}`,
  });
  return config;
}

/** Replaces the default teal of Android's date picker, time picker and text selection. */
module.exports = function withAccentColour(expoConfig, { light, dark }) {
  expoConfig = withAndroidColors(expoConfig, (config) => assignColour(config, light));
  expoConfig = withAndroidColorsNight(expoConfig, (config) => assignColour(config, dark));
  return withAndroidStyles(expoConfig, assignThemeItem);
};
