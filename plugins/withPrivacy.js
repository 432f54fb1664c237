const fs = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const WEB_VIEW_META_DATA = {
  'android.webkit.WebView.MetricsOptOut': 'true',
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

/** Copies the release manifest and the data extraction rules into android/app/src. */
function withAndroidSourceFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      await fs.cp(path.join(__dirname, 'android'), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

function withAndroidApplicationSettings(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    for (const [name, value] of Object.entries(WEB_VIEW_META_DATA)) {
      addMetaDataItemToMainApplication(application, name, value);
    }
    return modConfig;
  });
}

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/**
 * Applies the privacy settings that have no key in app.json. List it before expo-notifications:
 * mods run in reverse order, and that plugin adds the push entitlement.
 */
module.exports = function withPrivacy(config) {
  return withPlugins(config, [
    withAndroidSourceFiles,
    withAndroidApplicationSettings,
    withoutPushEntitlement,
  ]);
};
