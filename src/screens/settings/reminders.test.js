import { screen } from '@testing-library/react-native';

import { buildChild } from '../../../test/builders/buildChild';
import { renderApp } from '../../../test/renderApp';
import {
  pickDate,
  pressButton,
  pressRadio,
  pressSwitch,
  pressTab,
  typeText,
} from '../../../test/userActions';
import { logError } from '../../utils/logError';

const DENIED_NOTICE = 'Notifications are off in system settings';
const OFFER_TITLE = 'Would you like reminders?';

let app;
let scheduler;

beforeEach(async () => {
  app = await renderApp({ children: [buildChild()] });
  scheduler = app.services.reminderScheduler;
});

it('asks for no permission before a reminder type is turned on', async () => {
  await pressTab('Settings');

  expect(await scheduler.hasPermission()).toBe(false);
});

describe('the offer on the Health tab', () => {
  beforeEach(() => pressTab('Health'));

  it('turns on both reminder types', async () => {
    await pressButton('Turn on');

    expect(scheduler.listScheduled().slice(0, 2)).toMatchObject([
      { title: 'A new period for Nora' },
      { title: 'Health centre: Nora' },
    ]);
  });

  it('does not return after it was declined', async () => {
    await pressButton('No thanks');

    await app.restartApp();
    await pressTab('Health');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('does not return after reminders were turned on and off in Settings', async () => {
    await pressTab('Settings');
    await pressSwitch('Health-centre visit');
    await pressSwitch('Health-centre visit');

    await pressTab('Health');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('with milestone reminders on', () => {
  const getNextReminder = () => scheduler.listScheduled()[0];

  beforeEach(async () => {
    await pressTab('Settings');
    await pressSwitch('New milestone');
  });

  it('names the child and the milestone', () => {
    expect(scheduler.advanceClockTo(new Date('2027-01-26T09:00'))).toMatchObject([
      {
        title: 'A new period for Nora',
        body: '“Discovering hands” begins in 3 days. See what it may bring.',
      },
    ]);
  });

  it('keeps a due reminder that has not been delivered when the app opens', async () => {
    await app.resumeApp('2027-01-26T09:05');

    expect(scheduler.advanceClockTo(new Date('2027-01-26T10:00'))).toHaveLength(1);
  });

  it('keeps a due reminder that has not been delivered when a question is saved', async () => {
    await app.resumeApp('2027-01-26T09:05');
    await pressTab('Health');
    await pressButton(/^Your questions/);
    await typeText('What would you like to ask?', 'Sleep?');

    await pressButton('Save');

    expect(scheduler.advanceClockTo(new Date('2027-01-26T10:00'))).toHaveLength(1);
  });

  it('follows a change of language', async () => {
    await pressButton(/^Language/);
    await pressRadio('Norsk bokmål');

    expect(getNextReminder().title).toBe('En ny periode for Nora');
  });

  it.each([
    ['Increase: New milestone, days before', '2027-01-25T09:00'],
    ['Decrease: Time of day', '2027-01-26T08:00'],
  ])('reschedules after "%s"', async (buttonName, expectedTime) => {
    await pressButton(buttonName);

    expect(getNextReminder().fireDate).toEqual(new Date(expectedTime));
  });

  it('reschedules when the birth date changes', async () => {
    await pressButton(/^Nora, Born/);
    await pickDate('Date of birth', '2026-11-01');
    await pressButton('Save');

    expect(getNextReminder().fireDate).toEqual(new Date('2027-01-28T09:00'));
  });

  it('cancels them when turned off', async () => {
    await pressSwitch('New milestone');

    expect(scheduler.listScheduled()).toEqual([]);
  });

  it.each([
    ['start', () => app.restartApp()],
    ['a return to the foreground', () => app.resumeApp()],
  ])('restores lost reminders on %s', async (description, activateApp) => {
    await scheduler.cancelAll();

    await activateApp();

    expect(scheduler.listScheduled()).toHaveLength(12);
  });

  it('shows the notice when permission is withdrawn', async () => {
    scheduler.setPermission('denied');

    await app.resumeApp();

    expect(screen.getByText(DENIED_NOTICE)).toBeOnTheScreen();
  });

  it('schedules again when permission returns', async () => {
    scheduler.setPermission('denied');
    await app.resumeApp();
    scheduler.setPermission('granted');

    await app.resumeApp();

    expect(scheduler.listScheduled()).toHaveLength(12);
  });

  it('schedules the others when one reminder fails', async () => {
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Simulated failure'));

    await app.resumeApp();

    expect(scheduler.listScheduled()).toHaveLength(11);
  });

  it.each(['schedule', 'cancelAll'])(
    'only logs a failure of %s during a save',
    async (methodName) => {
      jest.spyOn(scheduler, methodName).mockRejectedValue(new Error('Simulated failure'));
      await pressButton(/^Nora, Born/);
      await typeText('Name', 'Åse');

      await pressButton('Save');

      expect(screen.getByText('Changes saved')).toBeOnTheScreen();
      expect(logError).toHaveBeenCalled();
    },
  );
});
