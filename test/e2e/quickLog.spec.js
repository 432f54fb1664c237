import { expect, test } from '../browser/fixtures';

test('a running sleep timer survives a reload', async ({ app, page }) => {
  const startTime = '2027-01-08T12:05+01:00';
  const reloadTime = '2027-01-08T13:47+01:00';
  await app.openDemo({ hasRecords: false, now: startTime });
  // The clock runs during each page load, so it is set again afterwards.
  await page.clock.setFixedTime(startTime);
  await app.pressButton('Start sleep timer');
  await app.waitForButton('Stop sleep timer');

  await app.openDemo({ now: reloadTime });
  await page.clock.setFixedTime(reloadTime);

  await expect(page.getByRole('button', { name: 'Stop sleep timer' })).toContainText('1:42:00');
});

test('two taps log a bottle with the last amount', async ({ app, page }) => {
  await app.openDemo();

  await app.pressButton('Log a feed');
  await app.pressButton('Bottle, 90 ml');

  await expect(page.getByText('Bottle saved for Nora · 90 ml')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Log a feed' })).toContainText('bottle');
});
