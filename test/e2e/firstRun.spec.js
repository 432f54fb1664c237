import { expect, test } from '../browser/fixtures';

test('a child added in the dev entry is still there after a reload', async ({ app, page }) => {
  await app.openEmpty();
  await app.typeText('Name', 'Åse');
  await app.pickValue('Date of birth', '2026-10-30');
  await app.pressButton('See the timeline');
  await page.getByText('Åse is').waitFor();

  await page.reload();

  await expect(page.getByText('10 weeks, 0 days')).toBeVisible();
});
