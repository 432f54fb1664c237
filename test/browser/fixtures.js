import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { captureScreenshot } from './captureScreenshot';
import { listAccessibilityFindings } from './listAccessibilityFindings';

export { expect };

const RENDER_DELAY_MS = 600;

const EXPECTED_ERROR_PATTERNS = [
  // Failures that the app handles go through logError.
  /^[\w ]+ failed /,
  // Playwright injects its clock into every frame, and the PDF frames allow no scripts.
  /^Blocked script execution in .* frame is sandboxed/,
];

export const test = baseTest.extend({
  babyName: ['Nora', { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 26 }, { option: true }],
  textScale: [1, { option: true }],

  /** An AppDriver. The test fails if the page throws or logs an error. */
  async app({ page, locale, babyName, safeAreaInsets }, provideFixture) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      const isExpected = EXPECTED_ERROR_PATTERNS.some((pattern) => pattern.test(message.text()));
      if (message.type() === 'error' && !isExpected) {
        errorMessages.push(message.text());
      }
    });
    await provideFixture(new AppDriver(page, { language: locale.slice(0, 2), babyName }));
    expect(errorMessages).toEqual([]);
  },

  /**
   * `captureScreen(name, { isFullHeight })` writes screenshots/<variant>/<name>.png. In the
   * accessibility project, it checks the screen instead.
   */
  async captureScreen({ page, textScale }, provideFixture, { project }) {
    async function checkAccessibility(name) {
      expect.soft(await listAccessibilityFindings(page), name).toEqual([]);
    }

    async function saveScreenshot(name, options) {
      const path = `screenshots/${project.name.replace('screenshots-', '')}/${name}.png`;
      await captureScreenshot(page, { path, textScale, ...options });
    }

    const handleScreen = project.name === 'accessibility' ? checkAccessibility : saveScreenshot;
    await provideFixture(async (name, options) => {
      await page.waitForTimeout(RENDER_DELAY_MS);
      await handleScreen(name, options);
    });
  },
});
