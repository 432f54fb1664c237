import { test } from '../browser/fixtures';

const LATER = '2027-01-08T12:42:08+01:00';
const NEXT_DAY = '2027-01-09T14:00+01:00';

async function openSegment(app, segment) {
  await app.pressTab(app.t('tabs.log'));
  await app.pressTab(app.t(`log.segments.${segment}`));
  await app.waitForButton(app.t(`${segment}.add`));
}

async function pickTime(app, labelKey, time) {
  await app.pickValue(app.t('common.timeOf', { label: app.t(labelKey) }), time);
}

test('sleep list and form', async ({ app, captureScreen }) => {
  await app.openDemo();
  await openSegment(app, 'sleep');
  await captureScreen('log-sleep');
  await app.pressButton(app.t('sleep.chart.previous'));
  await app.page.getByText(app.t('sleep.chart.average', { duration: 'min' })).waitFor();
  await captureScreen('log-sleep-previous-week');
  await app.pressButton(app.t('common.optionsFor', { label: '' }));
  await app.pressButton(app.t('common.delete'), { exact: true });
  await captureScreen('log-sleep-delete');
  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(app.t('sleep.add'));
  await app.waitForButton(app.t('sleep.save'));
  await captureScreen('sleep-form');
  await pickTime(app, 'sleep.fellAsleep', '10:45');
  await captureScreen('sleep-form-overlap', { isFullHeight: true });
  await pickTime(app, 'sleep.wokeUp', '10:00');
  await app.pressButton(app.t('sleep.save'));
  await captureScreen('sleep-form-invalid');
});

test('food list and form', async ({ app, captureScreen }) => {
  await app.openDemo();
  await openSegment(app, 'food');
  await captureScreen('log-food');
  await app.pressButton(app.t('food.add'));
  await app.waitForButton(app.t('food.save'));
  await captureScreen('feed-form-breast');
  await app.pressTab(app.t('food.types.solids'));
  await captureScreen('feed-form-solids');
  await app.pressTab(app.t('food.types.bottle'));
  await captureScreen('feed-form-bottle');
  await app.typeText(app.t('food.amount'), '1,000');
  await app.pressButton(app.t('food.save'));
  await captureScreen('feed-form-invalid');
});

test('running and stale timers', async ({ app, captureScreen }) => {
  await app.openDemo();
  await app.pressButton(app.t('food.openSheet'));
  await captureScreen('home-feed-sheet');
  await app.pressButton(`${app.t('food.shortKinds.breast_r')},`);
  await app.pressButton(app.t('sleep.startTimer'));
  await app.waitForButton(app.t('sleep.stopTimer'));
  await app.waitForButton(app.t('food.stopTimer'));
  await app.page.getByRole('button', { name: app.t('food.switchSide') }).scrollIntoViewIfNeeded();
  await captureScreen('home-timers');

  await app.openDemo({ now: LATER });
  await openSegment(app, 'sleep');
  await captureScreen('log-sleep-timer');
  await openSegment(app, 'food');
  await captureScreen('log-food-timer');
  await app.pressButton(app.t('log.editTimer'));
  await app.waitForButton(app.t('food.save'));
  await captureScreen('feed-form-timer');

  await app.openDemo({ now: NEXT_DAY });
  await app.waitForButton(app.t('food.stopTimer'));
  await captureScreen('home-timers-forgotten');
  await app.pressButton(app.t('sleep.stopTimer'));
  await app.waitForButton(app.t('sleep.save'));
  await captureScreen('sleep-form-forgotten');
});

test('empty logs', async ({ app, captureScreen }) => {
  await app.openDemo({ hasRecords: false });
  await app.waitForButton(app.t('food.openSheet'));
  await captureScreen('home-empty');
  await openSegment(app, 'sleep');
  await captureScreen('log-sleep-empty');
  await openSegment(app, 'food');
  await captureScreen('log-food-empty');
});

test('twins', async ({ app, captureScreen }) => {
  await app.openDemo({ hasTwin: true });
  await app.pressButton(app.t('log.twin.switchTo', { name: 'Iver' }));
  await app.pressButton(app.t('sleep.startTimer'));
  await app.pressButton(app.t('log.twin.switchTo', { name: app.babyName }));
  await app.waitForButton(app.t('log.twin.asleep'));
  await captureScreen('home-twins');
  await app.pressTab(app.t('tabs.diary'));
  await captureScreen('diary-twins');
  await app.pressTab(app.t('tabs.health'));
  await captureScreen('health-twins');
});

test('sleep overview after the first night', async ({ app, captureScreen }) => {
  await app.openDemo({ hasRecords: false });
  await openSegment(app, 'sleep');
  await app.pressButton(app.t('sleep.add'));
  await pickTime(app, 'sleep.fellAsleep', '20:00');
  await pickTime(app, 'sleep.wokeUp', '07:00');
  await app.pressButton(app.t('sleep.save'));
  await app.waitForButton(app.t('sleep.chart.previous'));
  await captureScreen('log-sleep-first-night');
});
