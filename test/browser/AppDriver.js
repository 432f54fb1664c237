import { i18n } from '../../src/i18n/i18n';
import { DEMO_URL, DEV_URL } from './serverUrls';

const DEFAULT_NOW = '2027-01-08T12:00+01:00';

/** Drives the browser preview by role and label. `t` translates into the page's language. */
export class AppDriver {
  constructor(page, { language, babyName }) {
    this.page = page;
    this.language = language;
    this.babyName = babyName;
    this.t = i18n.getFixedT(language);
  }

  async openUrl(url, now) {
    await this.page.clock.setSystemTime(now);
    await this.page.goto(url);
    await this.page.getByRole('heading').first().waitFor({ timeout: 120_000 });
  }

  /** Opens `npm run dev`, which starts without data. */
  async openEmpty({ now = DEFAULT_NOW } = {}) {
    await this.openUrl(DEV_URL, now);
  }

  /** Opens `npm run demo`. The other options are those of dev/demo/seedDemoFamily.js. */
  async openDemo({ now = DEFAULT_NOW, babyOverrides, ...options } = {}) {
    await this.page.addInitScript((demoOptions) => Object.assign(globalThis, { demoOptions }), {
      ...options,
      babyOverrides: { name: this.babyName, ...babyOverrides },
    });
    await this.openUrl(DEMO_URL, now);
  }

  /** Presses the first control whose label contains `name`, or equals it if `exact` is set. */
  async pressControl(role, name, { exact = false } = {}) {
    await this.page.getByRole(role, { name, exact }).first().click();
  }

  async pressButton(name, options) {
    await this.pressControl('button', name, options);
  }

  async waitForButton(name) {
    await this.page.getByRole('button', { name }).waitFor();
  }

  async pressTab(name) {
    await this.pressControl('tab', name, { exact: true });
  }

  async typeText(label, text) {
    await this.page.getByRole('textbox', { name: label }).fill(text);
  }

  /** `value` is YYYY-MM-DD for a date field and HH:mm for a time field. */
  async pickValue(label, value) {
    await this.pressButton(`${label}:`);
    await this.page.getByTestId('date-time-picker').fill(value);
    await this.pressButton(this.t('common.done'));
  }

  async openChildSwitcher() {
    await this.pressButton(this.t('child.switch', { name: '' }));
  }

  async switchChild(name) {
    await this.openChildSwitcher();
    await this.pressControl('radio', name);
  }
}
