import { fireEvent, screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../../../test/builders/buildChild';
import { renderLogApp } from '../../../test/drivers/logDriver';
import {
  advanceTime,
  pickDate,
  pickTime,
  pressButton,
  pressRadio,
  typeText,
} from '../../../test/userActions';

const FAMILY = [buildChild(), buildSibling()];
const NAP = { start: '2027-01-08T13:00', end: '2027-01-08T14:00' };
const RUNNING_SLEEP = { start: '2027-01-08T17:30' };
const OVERLAP_WARNING = /^This overlaps another sleep \(13:00 – 14:00\)/;

async function openForm(buttonName, options) {
  const app = await renderLogApp({ segment: 'Sleep', now: '2027-01-08T18:00', ...options });
  await pressButton(buttonName);
  return app;
}

async function pickTimes(startTime, endTime) {
  await pickTime('Fell asleep, time', startTime);
  await pickTime('Woke up, time', endTime);
}

async function chooseChild(name) {
  await pressButton(/^Child:/);
  await pressRadio(name);
}

describe('a new sleep', () => {
  it('takes last night from its two clock times', async () => {
    const { listSleeps } = await openForm('Add a sleep');

    await pickTimes('19:40', '06:10');
    await pressButton('Save sleep');

    expect(screen.getByText('Sleep saved for Nora')).toBeOnTheScreen();
    expect(await listSleeps()).toMatchObject([
      { start: '2027-01-07T19:40', end: '2027-01-08T06:10', note: null },
    ]);
  });

  it('ends on the morning after a picked start date', async () => {
    const { listSleeps } = await openForm('Add a sleep');

    await pickDate('Fell asleep, date', '2026-11-30');
    await pickTimes('19:40', '06:10');
    await pressButton('Save sleep');

    expect(await listSleeps()).toMatchObject([
      { start: '2026-11-30T19:40', end: '2026-12-01T06:10' },
    ]);
  });

  it('returns to today when a shortcut corrects an end that meant yesterday', async () => {
    const { listSleeps } = await openForm('Add a sleep');
    await pickTimes('16:00', '19:45');

    await pressButton('15 min ago');
    await pressButton('Save sleep');

    expect(await listSleeps()).toMatchObject([
      { start: '2027-01-08T16:00', end: '2027-01-08T17:45' },
    ]);
  });

  it('can start a timer in the past', async () => {
    const { listSleeps } = await openForm('Add a sleep');

    await pressRadio('Still asleep');
    await pressButton('15 min ago');
    await pressButton('Save sleep');

    expect(await listSleeps()).toMatchObject([{ start: '2027-01-08T17:45', end: null }]);
  });

  it('clears the error at the end when the start is corrected', async () => {
    await openForm('Add a sleep');
    await pickTimes('10:00', '09:00');
    await pressButton('Save sleep');

    await pickTime('Fell asleep, time', '08:00');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is written once on three fast taps', async () => {
    const { listSleeps } = await openForm('Add a sleep');

    await pressButton('Save sleep', { tapCount: 3 });

    expect(await listSleeps()).toHaveLength(1);
  });

  it('reports a failed write', async () => {
    const { failDatabaseWrites } = await openForm('Add a sleep');
    failDatabaseWrites();

    await pressButton('Save sleep');

    expect(screen.getByRole('alert')).toHaveTextContent(/^This could not be saved/);
  });

  it('keeps its input for a retry after a failed write', async () => {
    const { failDatabaseWrites, listSleeps } = await openForm('Add a sleep');
    await typeText('Note (optional)', 'In the pram');
    const restoreWrites = failDatabaseWrites();
    await pressButton('Save sleep');
    restoreWrites();

    await pressButton('Save sleep');

    expect(await listSleeps()).toMatchObject([{ note: 'In the pram' }]);
  });

  it('asks before discarding a changed time', async () => {
    await openForm('Add a sleep');
    await pickTime('Fell asleep, time', '16:00');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

describe('the overlap warning', () => {
  it('names the other sleep', async () => {
    await openForm('Add a sleep', { sleeps: [NAP] });

    await pickTimes('13:30', '14:45');

    expect(screen.getByText(OVERLAP_WARNING)).toBeOnTheScreen();
  });

  it('allows saving, and the shared time counts once', async () => {
    await openForm('Add a sleep', { sleeps: [NAP] });
    await pickTimes('13:30', '14:45');

    await pressButton('Save sleep');

    expect(screen.getByLabelText('Today: 1 h 45 min')).toBeOnTheScreen();
  });

  it('is absent for the sleep of a sibling', async () => {
    await openForm('Add a sleep', { children: FAMILY, sleeps: [{ ...NAP, childId: 'emil' }] });

    await pickTimes('13:30', '14:45');

    expect(screen.queryByText(OVERLAP_WARNING)).toBeNull();
  });

  it('does not appear for a new row while its form closes', async () => {
    await openForm('Add a sleep');
    await pickTimes('13:00', '14:00');

    fireEvent.press(screen.getByRole('button', { name: 'Save sleep' }));
    await advanceTime(50);

    expect(screen.queryByText(OVERLAP_WARNING, { includeHiddenElements: true })).toBeNull();
  });

  it('is absent for the row itself', async () => {
    await openForm(/^13:00 – 14:00/, { sleeps: [NAP] });

    expect(screen.queryByText(OVERLAP_WARNING)).toBeNull();
  });
});

describe('a stored sleep', () => {
  it('keeps its 30 minutes in the repeated hour when only the note changes', async () => {
    await openForm('02:40 – 02:10, 30 min', {
      children: [buildChild({ birthDate: '2026-10-01' })],
      sleeps: [{ start: '2026-10-25T00:40Z', end: '2026-10-25T01:10Z' }],
    });

    await typeText('Note (optional)', 'Restless');
    await pressButton('Save sleep');

    expect(screen.getByText('30 min · Restless')).toBeOnTheScreen();
  });

  it('stays in the repeated hour when its end moves by five minutes', async () => {
    await openForm('02:40 – 02:10, 30 min', {
      children: [buildChild({ birthDate: '2026-10-01' })],
      sleeps: [{ start: '2026-10-25T00:40Z', end: '2026-10-25T01:10Z' }],
    });

    await pickTime('Woke up, time', '02:15');
    await pressButton('Save sleep');

    expect(screen.getByRole('button', { name: '02:40 – 02:15, 35 min' })).toBeOnTheScreen();
  });

  it.each([
    ['a forgotten nap timer', ['07T13:00', '08T07:00'], ['07T12:50', '07T14:30']],
    ['the wrong half of the day', ['07T06:00', '07T07:00'], ['07T18:00', '07T19:00']],
    ['a night timer stopped at noon', ['07T19:00', '08T12:00'], ['07T19:15', '08T06:00']],
    ['a night timer started late', ['08T03:00', '08T07:00'], ['07T20:00', '08T06:30']],
    ['a timer started in the morning', ['07T07:00', '07T07:20'], ['06T18:45', '07T07:20']],
    ['a morning nap logged as evening', ['06T20:00', '06T21:00'], ['06T07:30', '06T08:30']],
    ['a nap just before midnight', ['07T00:10', '07T00:40'], ['06T23:10', '06T23:40']],
    ['a sleep of 17 hours', ['06T16:00', '07T09:00'], ['06T16:05', '07T08:55']],
  ])('takes the dates for %s from two clock times', async (title, storedTimes, expectedTimes) => {
    const toInterval = ([start, end]) => ({ start: `2027-01-${start}`, end: `2027-01-${end}` });
    const { listSleeps } = await openForm(/^\d\d:\d\d – /, { sleeps: [toInterval(storedTimes)] });

    await pickTimes(...expectedTimes.map((dayAndTime) => dayAndTime.slice(3)));
    await pressButton('Save sleep');

    expect(await listSleeps()).toMatchObject([toInterval(expectedTimes)]);
  });

  it('refuses a start that would turn a night into 23 hours', async () => {
    const sleeps = [{ start: '2027-01-06T19:00', end: '2027-01-07T06:00' }];
    await openForm(/^19:00 – 06:00/, { sleeps });

    await pickTime('Fell asleep, time', '07:00');
    await pressButton('Save sleep');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Choose a wake-up time after/);
  });

  it('opens with the saved values after an edit', async () => {
    await openForm(/^13:00 – 14:00/, { sleeps: [NAP] });
    await typeText('Note (optional)', 'Restless');
    await pressButton('Save sleep');

    await pressButton(/^Options for/);
    await pressButton('Edit');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Restless');
  });

  it('can move to a sibling', async () => {
    const { listSleeps } = await openForm(/^13:00 – 14:00/, { children: FAMILY, sleeps: [NAP] });

    await chooseChild('Emil');
    await pressButton('Save sleep');

    expect(screen.getByText('Sleep saved for Emil')).toBeOnTheScreen();
    expect(await listSleeps()).toMatchObject([{ ...NAP, childId: 'emil' }]);
  });
});

describe('a running sleep', () => {
  it('keeps running when its start is corrected to before midnight', async () => {
    const { listSleeps } = await openForm(/^Change the start time/, {
      now: '2027-01-08T00:20',
      sleeps: [{ start: '2027-01-08T00:05' }],
    });

    await pickTime('Fell asleep, time', '23:50');
    await pressButton('Save sleep');

    expect(await listSleeps()).toMatchObject([{ start: '2027-01-07T23:50', end: null }]);
  });

  it('can be ended in the past', async () => {
    const { listSleeps } = await openForm(/^Change the start time/, { sleeps: [RUNNING_SLEEP] });

    await pressRadio('Awake again');
    await pressButton('15 min ago');
    await pressButton('Save sleep');

    expect(await listSleeps()).toMatchObject([{ end: '2027-01-08T17:45' }]);
  });

  it('cannot move to a sibling whose timer runs', async () => {
    await openForm(/^Change the start time/, {
      children: FAMILY,
      sleeps: [RUNNING_SLEEP, { ...RUNNING_SLEEP, childId: 'emil' }],
    });

    await chooseChild('Emil');
    await pressButton('Save sleep');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Emil already has a timer running/);
  });
});
