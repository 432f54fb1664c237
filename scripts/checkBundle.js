// Exports the release bundles to a temporary directory and checks their modules and size.

const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');

const { PROJECT_DIRECTORY, createTemporaryDirectory, runExpo } = require('./expoCli');

const PLATFORMS = ['ios', 'android'];
const MAX_ANDROID_EXPORT_BYTES = 6_500_000;

/** Source map paths start with a slash and are relative to the project directory. */
const FORBIDDEN_SOURCE_PATTERNS = {
  'dev/': /^\/dev\//,
  'test/': /^\/test\//,
  'react-native-web': /\/node_modules\/react-native-web\//,
  'sql.js': /\/node_modules\/sql\.js\//,
  // Paper's Portal, and each Paper component that can show an icon, imports it.
  'the complete icon set': /\/MaterialCommunityIcons\./,
};

function exportBundles(platforms, cliArguments = []) {
  const directory = createTemporaryDirectory();
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  runExpo(
    ['export', ...platformArguments, ...cliArguments, '--output-dir', directory],
    PROJECT_DIRECTORY,
  );
  return directory;
}

function readJson(directory, filePath) {
  return JSON.parse(fs.readFileSync(path.join(directory, filePath), 'utf8'));
}

const outputDirectory = exportBundles(PLATFORMS, ['--source-maps']);

for (const platform of PLATFORMS) {
  describe(`${platform} bundle`, () => {
    const bundlePath = readJson(outputDirectory, 'metadata.json').fileMetadata[platform].bundle;
    const { sources } = readJson(outputDirectory, `${bundlePath}.map`);

    it('is Hermes bytecode', () => {
      assert.equal(path.extname(bundlePath), '.hbc');
    });

    it('contains the device services', () => {
      assert.ok(sources.includes('/src/services/createDeviceServices.js'));
    });

    for (const [name, pattern] of Object.entries(FORBIDDEN_SOURCE_PATTERNS)) {
      it(`contains nothing from ${name}`, () => {
        const forbiddenSources = sources.filter((source) => pattern.test(source));

        assert.deepEqual(forbiddenSources, []);
      });
    }
  });
}

it(`the Android export has at most ${MAX_ANDROID_EXPORT_BYTES} bytes of bytecode and assets`, (test) => {
  // A second export: source maps take the debug information out of the bytecode.
  const directory = exportBundles(['android']);
  const { bundle, assets } = readJson(directory, 'metadata.json').fileMetadata.android;
  const getFileSize = (filePath) => fs.statSync(path.join(directory, filePath)).size;
  const bytecodeBytes = getFileSize(bundle);
  const assetBytes = assets.reduce((total, asset) => total + getFileSize(asset.path), 0);

  test.diagnostic(`${bytecodeBytes} bytes of bytecode, ${assetBytes} bytes of assets`);
  assert.ok(bytecodeBytes + assetBytes <= MAX_ANDROID_EXPORT_BYTES);
});
