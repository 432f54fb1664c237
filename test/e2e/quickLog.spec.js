import { expect, test } from '../browser/fixtures';

test('a running sleep timer survives a reload', async ({ app, page }) => {
  await app.openDemo({ hasRecords: false, now: '2027-01-08T12:05+01:00' });
  await app.pressButton('Start sleep timer');
  await page.getByRole('button', { name: 'Undo' }).waitFor();

  await app.openDemo({ now: '2027-01-08T13:47+01:00' });

  await expect(page.getByRole('button', { name: 'Stop sleep timer' })).toContainText(/1:4\d:\d\d/);
});

test('two taps log a bottle with the last amount', async ({ app, page }) => {
  await app.openDemo();

  await app.pressButton('Log a feed');
  await app.pressButton('Bottle, 90 ml');

  await expect(page.getByText('Bottle saved for Nora · 90 ml')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Log a feed' })).toContainText('bottle');
});
