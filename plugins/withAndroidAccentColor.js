const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { light, dark } = require('../src/constants/colors.json');

const { Colors, Styles } = AndroidConfig;

const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

function addColorToAppTheme(modConfig) {
  modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
}

/** Replaces AppCompat's teal in the date and time dialogs and text selection handles. */
module.exports = function withAndroidAccentColor(config) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light.primary)],
    [withAndroidColorsNight, createColorMod(dark.primary)],
    [withAndroidStyles, addColorToAppTheme],
  ]);
};
