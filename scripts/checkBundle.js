// Exports the release bundles to a temporary directory and checks which modules they contain.

const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');

const { PROJECT_DIRECTORY, createTemporaryDirectory, runExpo } = require('./expoCli');

const PLATFORMS = ['ios', 'android'];

/** Source map paths start with a slash and are relative to the project directory. */
const FORBIDDEN_SOURCE_PATTERNS = {
  'dev/': /^\/dev\//,
  'test/': /^\/test\//,
  'react-native-web': /\/node_modules\/react-native-web\//,
  'sql.js': /\/node_modules\/sql\.js\//,
};

function exportBundles() {
  const directory = createTemporaryDirectory();
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(
    ['export', ...platformArguments, '--source-maps', '--output-dir', directory],
    PROJECT_DIRECTORY,
  );
  return directory;
}

const outputDirectory = exportBundles();

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

for (const platform of PLATFORMS) {
  describe(`${platform} bundle`, () => {
    const bundlePath = readJson('metadata.json').fileMetadata[platform].bundle;
    const { sources } = readJson(`${bundlePath}.map`);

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
