import { fireEvent, screen } from '@testing-library/react-native';

import { renderLogApp } from '../../../test/drivers/logDriver';
import { advanceTime, pressButton } from '../../../test/userActions';

const FOOD_TILE = /^Log a feed/;
const STOP_BUTTON = /^Stop feed timer/;
const BOTTLE = { start: '2027-01-08T09:00', amountMl: 120 };
const LEFT_FEED = { kind: 'breast_l', start: '2027-01-08T11:25', durationMin: 10 };
const RUNNING_FEED = { kind: 'breast_l', start: '2027-01-08T11:46', isRunning: true };

describe('bottle', () => {
  it('is logged with the last amount in two taps', async () => {
    const { listFeeds } = await renderLogApp({ feeds: [BOTTLE] });

    await pressButton(FOOD_TILE);
    await pressButton('Bottle, 120 ml');

    expect(screen.getByText('Bottle saved for Nora · 120 ml')).toBeOnTheScreen();
    expect(await listFeeds()).toMatchObject([BOTTLE, { start: '2027-01-08T12:00', amountMl: 120 }]);
  });

  it('asks for the amount the first time, without a keyboard', async () => {
    const { listFeeds } = await renderLogApp();
    await pressButton(FOOD_TILE);

    await pressButton('Bottle, Set amount');
    await pressButton('90 ml');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([{ kind: 'bottle', amountMl: 90 }]);
  });

  it('is logged without an amount if earlier bottles have none', async () => {
    const { listFeeds } = await renderLogApp({ feeds: [{ ...BOTTLE, amountMl: null }] });

    await pressButton(FOOD_TILE);
    await pressButton('Bottle, Now');

    expect(await listFeeds()).toMatchObject([{ amountMl: null }, { amountMl: null }]);
  });

  it('is logged once on three fast taps', async () => {
    const { listFeeds } = await renderLogApp({ feeds: [BOTTLE] });
    await pressButton(FOOD_TILE);

    await pressButton('Bottle, 120 ml', { tapCount: 3 });

    expect(await listFeeds()).toHaveLength(2);
  });

  it('takes the second tap of a double tap, which would otherwise land on Undo', async () => {
    const { listFeeds } = await renderLogApp({ feeds: [BOTTLE] });
    await pressButton(FOOD_TILE);

    fireEvent.press(screen.getByRole('button', { name: 'Bottle, 120 ml' }));
    await advanceTime(200);
    await pressButton('Bottle, 120 ml');

    expect(await listFeeds()).toHaveLength(2);
  });

  it('is removed by Undo', async () => {
    const { listFeeds } = await renderLogApp({ feeds: [BOTTLE] });
    await pressButton(FOOD_TILE);
    await pressButton('Bottle, 120 ml');

    await pressButton('Undo');

    expect(await listFeeds()).toMatchObject([BOTTLE]);
  });

  it('reports a failed write', async () => {
    const { failDatabaseWrites } = await renderLogApp({ feeds: [BOTTLE] });
    await pressButton(FOOD_TILE);
    failDatabaseWrites();

    await pressButton('Bottle, 120 ml');

    expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
  });
});

describe('breast timer', () => {
  it('starts on the suggested other side in two taps', async () => {
    const { listFeeds } = await renderLogApp({ feeds: [LEFT_FEED] });

    await pressButton(FOOD_TILE);
    await pressButton('Right, Suggested');

    expect(await listFeeds()).toMatchObject([LEFT_FEED, { kind: 'breast_r', isRunning: 1 }]);
  });

  it('stops in one tap', async () => {
    const { listFeeds } = await renderLogApp({ feeds: [RUNNING_FEED] });

    await pressButton(STOP_BUTTON);

    expect(screen.getByText('Nora fed for 14 min')).toBeOnTheScreen();
    expect(await listFeeds()).toMatchObject([{ durationMin: 14, isRunning: 0 }]);
  });

  it('does not open the sheet on a double tap on Stop', async () => {
    await renderLogApp({ feeds: [RUNNING_FEED] });

    await pressButton(STOP_BUTTON);
    await pressButton(FOOD_TILE);

    expect(screen.queryByText('Feed for Nora')).toBeNull();
  });

  it('resumes on Undo after Stop', async () => {
    const { listFeeds } = await renderLogApp({ feeds: [RUNNING_FEED] });
    await pressButton(STOP_BUTTON);

    await pressButton('Undo');

    expect(await listFeeds()).toMatchObject([{ durationMin: null, isRunning: 1 }]);
  });

  it('saves one feed on both sides after a switch', async () => {
    const { listFeeds } = await renderLogApp({ feeds: [RUNNING_FEED] });

    await pressButton('Switch side');
    await advanceTime(60_000);
    await pressButton(STOP_BUTTON);

    expect(await listFeeds()).toMatchObject([{ kind: 'breast_both', durationMin: 15 }]);
  });

  it('returns to one side on Undo after a switch', async () => {
    const { listFeeds } = await renderLogApp({ feeds: [RUNNING_FEED] });
    await pressButton('Switch side');

    await pressButton('Undo');

    expect(await listFeeds()).toMatchObject([{ kind: 'breast_l', isRunning: 1 }]);
  });

  it('is still running after the app was killed', async () => {
    const { restartApp } = await renderLogApp();
    await pressButton(FOOD_TILE);
    await pressButton('Left, Start timer');

    await restartApp('2027-01-08T12:10:01');

    expect(screen.getByText('0:10:00')).toBeOnTheScreen();
  });
});

describe('a breast timer forgotten for 5 hours', () => {
  const feeds = [{ ...RUNNING_FEED, start: '2027-01-08T07:00' }];

  it('opens the form on Stop, to correct the duration', async () => {
    const { listFeeds } = await renderLogApp({ feeds });
    await pressButton(STOP_BUTTON);

    await pressButton('20 min');
    await pressButton('Save feed');

    expect(await listFeeds()).toMatchObject([
      { start: '2027-01-08T07:00', durationMin: 20, isRunning: 0 },
    ]);
  });

  it('is kept if the form is closed', async () => {
    const { listFeeds } = await renderLogApp({ feeds });
    await pressButton(STOP_BUTTON);

    await pressButton('Back');

    expect(await listFeeds()).toMatchObject([{ isRunning: 1 }]);
  });
});

it.each([
  ['2027-01-08T11:25', 'Just now · left'],
  ['2027-01-08T12:00', '35 min ago · left'],
  ['2027-01-09T11:25', 'Tap to log'],
])('at %s, the status reads "%s"', async (now, expected) => {
  await renderLogApp({ now, feeds: [LEFT_FEED] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens the form from More', async () => {
  await renderLogApp();
  await pressButton(FOOD_TILE);

  await pressButton('More');

  expect(screen.getByRole('button', { name: 'Save feed' })).toBeOnTheScreen();
});
