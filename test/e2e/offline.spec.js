import { expect, test } from '../browser/fixtures';
import { DEMO_URL } from '../browser/serverUrls';

const TAB_NAMES = ['Log', 'Food', 'Growth', 'Diary', 'Health', 'Settings', 'Timeline'];

async function visitEveryTab(app) {
  for (const tabName of TAB_NAMES) {
    await app.pressTab(tabName);
  }
}

test('no tab requests anything but the files of the preview', async ({ app, context }) => {
  const requests = new Set();
  context.on('request', (request) =>
    requests.add(`${request.method()} ${new URL(request.url()).origin}`),
  );

  await app.openDemo();
  await visitEveryTab(app);

  expect([...requests]).toEqual([`GET ${DEMO_URL}`]);
});

test('every tab opens with the network off', async ({ app, context, page }) => {
  await app.openDemo();

  await context.setOffline(true);
  await visitEveryTab(app);

  await expect(page.getByText('10 weeks, 0 days')).toBeVisible();
});
