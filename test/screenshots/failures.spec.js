import { test } from '../browser/fixtures';

/** Runs in the page, where expo-sqlite sends every statement to a worker. */
function simulateDatabaseFailure() {
  Worker.prototype.postMessage = () => {
    throw new Error('Simulated failure');
  };
}

test('startup failure', async ({ app, page, captureScreen }) => {
  await page.addInitScript(simulateDatabaseFailure);
  await app.openEmpty();
  await captureScreen('failure-startup');
});

test('failed save and failed read', async ({ app, page, captureScreen }) => {
  await app.openDemo({ hasRecords: false });
  await app.pressTab(app.t('tabs.log'));
  await app.pressButton(app.t('sleep.add'));
  await app.waitForButton(app.t('sleep.save'));
  await page.evaluate(simulateDatabaseFailure);

  await app.pressButton(app.t('sleep.save'));
  await captureScreen('failure-save');
  await app.pressButton(app.t('common.back'));
  await app.pressTab(app.t('tabs.diary'));
  await captureScreen('failure-read');
  await app.pressTab(app.t('tabs.timeline'));
  await app.switchChild('Emil');
  await captureScreen('failure-read-tiles');
});

test('crash', async ({ app, page, captureScreen }) => {
  await app.openDemo();
  await page.evaluate(() => {
    // React logs the error that the boundary catches, which would fail the test.
    console.error = () => {};
    globalThis.demoServices.photoStorage.getUri = () => {
      throw new Error('Simulated failure');
    };
  });
  await app.pressTab(app.t('tabs.diary'));
  await page.getByText(app.t('errors.crashTitle')).waitFor();
  await captureScreen('failure-crash');
});

test('denied permissions', async ({ app, page, captureScreen }) => {
  await app.openDemo({ hasRecords: false });
  await page.evaluate(() => {
    globalThis.demoServices.reminderScheduler.setPermission('denied');
    globalThis.demoServices.photoPicker.requestCameraPermission = async () => false;
  });

  await app.pressTab(app.t('tabs.settings'));
  await app.pressControl('switch', app.t('reminders.milestoneType'));
  await captureScreen('denied-notifications');
  await app.pressTab(app.t('tabs.diary'));
  await app.pressButton(app.t('diary.emptyAction'));
  await app.pressButton(app.t('diary.takePhoto'));
  await captureScreen('denied-camera', { isFullHeight: true });
});
