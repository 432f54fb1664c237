import { test } from '../browser/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openDemo({ hasRecords: false });
  await app.pressTab(app.t('tabs.settings'));
});

test('settings', async ({ app, captureScreen }) => {
  await app.pressControl('switch', app.t('reminders.visitType'));
  await captureScreen('settings', { isFullHeight: true });
  await app.pressButton(app.t('settings.language'));
  await captureScreen('settings-language');
});

test('about', async ({ app, captureScreen }) => {
  await app.pressButton(app.t('about.title'));
  await captureScreen('about');
  await captureScreen('about-full', { isFullHeight: true });
});

test('edit and delete a child', async ({ app, captureScreen }) => {
  await app.pressButton(`${app.babyName}, `);
  await captureScreen('child-edit');
  await app.pressButton(app.t('deletion.deleteChild', { name: app.babyName }));
  await app.pressButton(app.t('deletion.deleteChildConfirm'));
  await captureScreen('child-delete');
});

test('delete all data', async ({ app, page, captureScreen }) => {
  await app.pressButton(app.t('deletion.deleteAll'));
  await captureScreen('delete-all');
  await app.pressButton(app.t('deletion.deleteAllConfirm'));
  await page.getByText(app.t('firstRun.title')).waitFor();
  await captureScreen('delete-all-done');
});
