import { expect, test } from '../browser/fixtures';
import { DEMO_URL } from '../browser/serverUrls';

/** For each tab, a button that shows only when its records have loaded. */
const BUTTON_NAMES_BY_TAB = {
  Log: 'Previous week',
  Food: 'Add a feed',
  Growth: 'See growth chart',
  Diary: 'A real smile',
  Health: 'Visit summary',
  Settings: 'Delete all data',
  Timeline: 'Log a feed',
};

async function visitEveryTab(app) {
  for (const [tabName, buttonName] of Object.entries(BUTTON_NAMES_BY_TAB)) {
    await app.pressTab(tabName);
    await app.waitForButton(buttonName);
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
