import { expect, test } from '../browser/fixtures';

test('the timeline of a sibling opens at the top', async ({ app, page }) => {
  await app.openDemo({ hasRecords: false });
  await page
    .getByRole('button', { name: /In \d+ days/ })
    .last()
    .scrollIntoViewIfNeeded();

  await app.switchChild('Emil');

  await expect(page.getByText('Emil is')).toBeInViewport();
});
