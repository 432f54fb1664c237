const { defineConfig } = require('@playwright/test');

const { OFFLINE_ENVIRONMENT } = require('./scripts/expoCli');
const { findChromium } = require('./scripts/findChromium');
const { DEMO_URL, DEV_URL } = require('./test/browser/serverUrls');

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const LONGEST_NAME = 'Ingeborg Marie Alexandra Østensjø-Bråten';

function defineServer(scriptName, url) {
  return {
    command: `npm run ${scriptName} -- --localhost --port ${new URL(url).port}`,
    url: `${url}/status`,
    // CI turns off the file watcher, whose refresh indicator would show in screenshots.
    env: { ...OFFLINE_ENVIRONMENT, CI: '1' },
    stderr: 'ignore',
    timeout: 240_000,
  };
}

function defineScreenshotProject(name, options) {
  return {
    name: `screenshots-${name}`,
    testDir: 'test/screenshots',
    use: { deviceScaleFactor: 2, ...options },
  };
}

module.exports = defineConfig({
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  webServer: [defineServer('dev', DEV_URL), defineServer('demo', DEMO_URL)],
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 60_000,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'accessibility', testDir: 'test/screenshots' },
    defineScreenshotProject('light', {}),
    defineScreenshotProject('dark', { colorScheme: 'dark' }),
    defineScreenshotProject('small', {
      viewport: SMALL_VIEWPORT,
      safeAreaInsets: { top: 20 },
      locale: 'nb-NO',
      babyName: LONGEST_NAME,
    }),
    defineScreenshotProject('large-text', { textScale: 2 }),
  ],
});
