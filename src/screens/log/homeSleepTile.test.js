import { screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../../../test/builders/buildChild';
import { renderLogApp } from '../../../test/drivers/logDriver';
import { advanceTime, pickTime, pressButton, switchChild } from '../../../test/userActions';

const START_BUTTON = /^Start sleep timer/;
const STOP_BUTTON = /^Stop sleep timer/;
const RUNNING_SLEEP = { start: '2027-01-08T11:18' };
const FAILURE_MESSAGE = 'That did not work. Please try again.';

describe('timer', () => {
  it('starts in one tap', async () => {
    const { listSleeps } = await renderLogApp();

    await pressButton(START_BUTTON);

    expect(screen.getByText('Nora fell asleep at 12:00')).toBeOnTheScreen();
    expect(await listSleeps()).toMatchObject([{ start: '2027-01-08T12:00', end: null }]);
  });

  it('stops in one tap', async () => {
    const { listSleeps } = await renderLogApp({ sleeps: [RUNNING_SLEEP] });

    await pressButton(STOP_BUTTON);

    expect(screen.getByText('Nora slept for 42 min')).toBeOnTheScreen();
    expect(await listSleeps()).toMatchObject([{ end: '2027-01-08T12:00' }]);
  });

  it('is still running after the app was killed', async () => {
    const { restartApp } = await renderLogApp({ now: '2027-01-08T12:05' });
    await pressButton(START_BUTTON);

    await restartApp('2027-01-08T13:47:01');

    expect(screen.getByText('1:42:00')).toBeOnTheScreen();
  });

  it('catches up when the app returns to the foreground', async () => {
    const { resumeApp } = await renderLogApp({ sleeps: [RUNNING_SLEEP] });

    await resumeApp('2027-01-08T14:18');

    expect(screen.getByText('3:00:00')).toBeOnTheScreen();
  });

  it('shows zero after the clock was set back', async () => {
    const { resumeApp } = await renderLogApp({ sleeps: [RUNNING_SLEEP] });

    await resumeApp('2027-01-08T10:00');

    expect(screen.getByText('0:00:00')).toBeOnTheScreen();
  });

  it('can be stopped after the clock was set back', async () => {
    const { listSleeps, resumeApp } = await renderLogApp();
    await pressButton(START_BUTTON);
    await resumeApp('2027-01-08T10:00');

    await pressButton(STOP_BUTTON);

    expect(await listSleeps()).toMatchObject([{ end: '2027-01-08T12:01' }]);
  });
});

describe('repeated taps', () => {
  it('start one timer if three arrive at once', async () => {
    const { listSleeps } = await renderLogApp();

    await pressButton(START_BUTTON, { tapCount: 3 });

    expect(await listSleeps()).toMatchObject([{ end: null }]);
  });

  it('do not stop the timer that the first tap started', async () => {
    const { listSleeps } = await renderLogApp();

    await pressButton(START_BUTTON);
    await pressButton(STOP_BUTTON);

    expect(await listSleeps()).toMatchObject([{ end: null }]);
  });

  it('do not start a timer after the first tap stopped one', async () => {
    const { listSleeps } = await renderLogApp({ sleeps: [RUNNING_SLEEP] });

    await pressButton(STOP_BUTTON);
    await pressButton(START_BUTTON);

    expect(await listSleeps()).toHaveLength(1);
  });

  it('count again after one second', async () => {
    const { listSleeps } = await renderLogApp();
    await pressButton(START_BUTTON);
    await advanceTime(1000);

    await pressButton(STOP_BUTTON);

    expect(await listSleeps()).toMatchObject([{ end: '2027-01-08T12:01' }]);
  });
});

describe('Undo', () => {
  it('removes a timer that was just started', async () => {
    const { listSleeps } = await renderLogApp();
    await pressButton(START_BUTTON);

    await pressButton('Undo');

    expect(await listSleeps()).toEqual([]);
  });

  it('resumes a timer that was just stopped', async () => {
    const { listSleeps } = await renderLogApp({ sleeps: [RUNNING_SLEEP] });
    await pressButton(STOP_BUTTON);

    await pressButton('Undo');

    expect(await listSleeps()).toMatchObject([{ start: '2027-01-08T11:18', end: null }]);
  });

  it('leaves a row that has changed since', async () => {
    const { database, listSleeps } = await renderLogApp();
    await pressButton(START_BUTTON);
    await database.run("UPDATE sleepLogs SET note = 'In the pram'");

    await pressButton('Undo');

    expect(screen.getByText(/^The log has changed in the meantime/)).toBeOnTheScreen();
    expect(await listSleeps()).toMatchObject([{ note: 'In the pram' }]);
  });

  it('applies to the original child after a switch', async () => {
    const { listSleeps } = await renderLogApp({
      children: [buildChild(), buildSibling()],
      sleeps: [{ ...RUNNING_SLEEP, childId: 'emil' }],
    });
    await pressButton(START_BUTTON);
    await switchChild('Emil');

    await pressButton('Undo');

    expect(await listSleeps()).toMatchObject([{ childId: 'emil' }]);
  });
});

describe('a timer forgotten for 26 hours', () => {
  const sleeps = [{ start: '2027-01-07T10:00' }];

  it('opens the form on Stop, where the end takes the date of the start', async () => {
    const { listSleeps } = await renderLogApp({ sleeps });
    await pressButton(STOP_BUTTON);

    await pickTime('Woke up, time', '11:30');
    await pressButton('Save sleep');

    expect(await listSleeps()).toMatchObject([{ end: '2027-01-07T11:30' }]);
  });

  it('is kept if the form is closed', async () => {
    const { listSleeps } = await renderLogApp({ sleeps });
    await pressButton(STOP_BUTTON);

    await pressButton('Back');

    expect(await listSleeps()).toMatchObject([{ start: '2027-01-07T10:00', end: null }]);
  });
});

describe('status', () => {
  it.each([
    ['2027-01-07T11:12', 'Just woke up'],
    ['2027-01-07T12:00', 'Awake 48 min'],
    ['2027-01-08T11:11', 'Awake 23 h 59 min'],
    ['2027-01-08T11:12', 'Tap to start'],
  ])('at %s reads "%s"', async (now, expected) => {
    await renderLogApp({ now, sleeps: [{ start: '2027-01-07T10:00', end: '2027-01-07T11:12' }] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('follows the clock', async () => {
    await renderLogApp({ sleeps: [{ start: '2027-01-08T10:00', end: '2027-01-08T11:12' }] });

    await advanceTime(60_000);

    expect(screen.getByText('Awake 49 min')).toBeOnTheScreen();
  });
});

describe('storage failures', () => {
  it('reports a failed stop and keeps the timer running', async () => {
    const { failDatabaseWrites } = await renderLogApp({ sleeps: [RUNNING_SLEEP] });
    failDatabaseWrites();

    await pressButton(STOP_BUTTON);

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: STOP_BUTTON })).toBeOnTheScreen();
  });

  it('accepts a retry right after a failed start', async () => {
    const { failDatabaseWrites, listSleeps } = await renderLogApp();
    const restoreWrites = failDatabaseWrites();
    await pressButton(START_BUTTON);
    restoreWrites();

    await pressButton(START_BUTTON);

    expect(await listSleeps()).toHaveLength(1);
  });

  it('reports a failed Undo', async () => {
    const { failDatabaseWrites } = await renderLogApp();
    await pressButton(START_BUTTON);
    failDatabaseWrites();

    await pressButton('Undo');

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it('repeats a failed read when the tile is pressed', async () => {
    const { failDatabaseReads } = await renderLogApp({ children: [buildChild(), buildSibling()] });
    const restoreReads = failDatabaseReads();
    await switchChild('Emil');
    restoreReads();

    await pressButton('Sleep: Try again, Could not load');

    expect(screen.getByRole('button', { name: START_BUTTON })).toBeOnTheScreen();
  });
});
