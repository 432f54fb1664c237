// Generates the native projects in a temporary directory and checks their configuration.
// Gradle's manifest merger does not run here, so docs/release.md covers the final permission list.

const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');
const { AndroidConfig, XML } = require('expo/config-plugins');

const { PROJECT_DIRECTORY, createTemporaryDirectory, runExpo } = require('./expoCli');

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins', 'src/constants'];
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const INFO_PLIST = 'ios/Varde/Info.plist';

function generateNativeProjects() {
  const directory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], directory);
  return directory;
}

const outputDirectory = generateNativeProjects();

function readText(filePath) {
  return fs.readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

function readXml(filePath) {
  return XML.parseXMLAsync(readText(filePath));
}

async function readRemovedPermissions(manifestPath) {
  const { manifest } = await readXml(manifestPath);
  return manifest['uses-permission']
    .filter((element) => element.$['tools:node'] === 'remove')
    .map((element) => element.$['android:name']);
}

async function readExtractionDomains(sectionName, ruleName) {
  const rules = await readXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);
  const [section] = rules['data-extraction-rules'][sectionName];
  return section[ruleName].map((element) => element.$.domain);
}

function readPromptKeys(filePath) {
  return readText(filePath).match(/NS\w+UsageDescription/g);
}

describe('Android', () => {
  it('removes network access from release builds', async () => {
    assert.deepEqual(await readRemovedPermissions(RELEASE_MANIFEST), [
      'android.permission.INTERNET',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  it('removes the microphone permission from every build', async () => {
    assert.deepEqual(await readRemovedPermissions(MAIN_MANIFEST), [
      'android.permission.RECORD_AUDIO',
    ]);
  });

  for (const [name, expected] of [
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ]) {
    it(`sets ${name} to ${expected}`, async () => {
      assert.equal(getMainApplicationOrThrow(await readXml(MAIN_MANIFEST)).$[name], expected);
    });
  }

  for (const [name, expected] of [
    ['android.webkit.WebView.MetricsOptOut', 'true'],
    ['android.webkit.WebView.EnableSafeBrowsing', 'false'],
    ['expo.modules.updates.ENABLED', 'false'],
  ]) {
    it(`sets ${name} to ${expected}`, async () => {
      assert.equal(getMainApplicationMetaDataValue(await readXml(MAIN_MANIFEST), name), expected);
    });
  }

  it('excludes all app data from cloud backup', async () => {
    const domains = await readExtractionDomains('cloud-backup', 'exclude');

    assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
  });

  it('includes records, photos and settings in a transfer to a new phone', async () => {
    const domains = await readExtractionDomains('device-transfer', 'include');

    assert.deepEqual(domains, ['file', 'database']);
  });

  it('does not configure Firebase', () => {
    assert.doesNotMatch(readText('android/app/build.gradle'), /google-services/);
  });

  it('uses the primary colour of each theme as the accent colour', () => {
    assert.match(readText(`${RESOURCE_DIRECTORY}/values/styles.xml`), /@color\/colorAccent/);
    assert.match(readText(`${RESOURCE_DIRECTORY}/values/colors.xml`), /"colorAccent">#2A67B3/);
    assert.match(
      readText(`${RESOURCE_DIRECTORY}/values-night/colors.xml`),
      /"colorAccent">#8FBDF5/,
    );
  });
});

describe('iOS', () => {
  it('has no entitlements', () => {
    assert.doesNotMatch(readText('ios/Varde/Varde.entitlements'), /<key>/);
  });

  it('has no background modes', () => {
    assert.doesNotMatch(readText(INFO_PLIST), /UIBackgroundModes/);
  });

  it('hides the document directory from the Files app', () => {
    assert.doesNotMatch(readText(INFO_PLIST), /UIFileSharingEnabled/);
  });

  it('disables over-the-air updates', () => {
    assert.match(readText('ios/Varde/Supporting/Expo.plist'), /EXUpdatesEnabled<\/key>\s*<false/);
  });

  it('follows the system theme', () => {
    assert.match(readText(INFO_PLIST), /UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  });

  it('adopts the scene lifecycle that the iOS 27 SDK requires', () => {
    assert.match(readText(INFO_PLIST), /UIApplicationSceneManifest/);
  });

  it('has permission prompts for the camera and the photo library only', () => {
    assert.deepEqual(readPromptKeys(INFO_PLIST), [
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  for (const [language, expectedPattern] of [
    ['en', /child’s diary/],
    ['nb', /barnets dagbok/],
  ]) {
    it(`has each permission prompt in language ${language}`, () => {
      const stringsPath = `ios/Varde/Supporting/${language}.lproj/InfoPlist.strings`;

      assert.deepEqual(readPromptKeys(stringsPath), readPromptKeys(INFO_PLIST));
      for (const line of readText(stringsPath).split('\n')) {
        assert.match(line, expectedPattern);
      }
    });
  }
});
