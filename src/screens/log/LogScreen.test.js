import { fireEvent, screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../../../test/builders/buildChild';
import { renderLogApp } from '../../../test/drivers/logDriver';
import {
  advanceTime,
  pressButton,
  pressTab,
  switchChild,
  waitForIdle,
} from '../../../test/userActions';
import * as appTextModule from '../../components/AppText';

const NIGHT = { start: '2027-01-06T19:40', end: '2027-01-07T06:10' };
const NAP = { start: '2027-01-08T09:00', end: '2027-01-08T10:24' };
const BOTTLE = { start: '2027-01-08T09:00', amountMl: 120 };

/** Two 10-minute rows in each of 20 hours: 10 more rows than a page holds. */
const FORTY_INTERVALS = Array.from({ length: 20 }, (_, hour) => {
  const prefix = `2027-01-07T${String(hour).padStart(2, '0')}`;
  return [
    { start: `${prefix}:00`, end: `${prefix}:10` },
    { start: `${prefix}:30`, end: `${prefix}:40` },
  ];
}).flat();

describe('sleep', () => {
  it('lists a night once, with a total for each of its days', async () => {
    await renderLogApp({ segment: 'Sleep', sleeps: [NIGHT] });

    expect(screen.getByRole('button', { name: '19:40 – 06:10, 10 h 30 min' })).toBeOnTheScreen();
    expect(screen.getByText('4 h 20 min')).toBeOnTheScreen();
    expect(screen.getByText('6 h 10 min')).toBeOnTheScreen();
  });

  it('summarizes today and the last seven days', async () => {
    const secondNight = { start: '2027-01-07T20:00', end: '2027-01-08T06:00' };
    await renderLogApp({ segment: 'Sleep', sleeps: [NIGHT, secondNight, NAP] });

    expect(screen.getByLabelText('Today: 7 h 24 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Daily average: 10 h 10 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest: 10 h 30 min')).toBeOnTheScreen();
  });

  it('shows no average without a sleep in the last seven days', async () => {
    const sleeps = [{ start: '2026-12-20T13:00', end: '2026-12-20T15:00' }];
    await renderLogApp({ segment: 'Sleep', sleeps });

    expect(screen.getByLabelText('Daily average: –')).toBeOnTheScreen();
  });

  it('gives each day of the chart a text equivalent', async () => {
    await renderLogApp({ segment: 'Sleep', sleeps: [NIGHT] });

    expect(screen.getByLabelText('7 January: 6 h 10 min, 00:00 – 06:10')).toBeOnTheScreen();
    expect(screen.getByLabelText('8 January: No sleep logged')).toBeOnTheScreen();
  });

  it('steps the chart back by a week', async () => {
    const sleeps = [{ start: '2027-01-01T13:00', end: '2027-01-01T15:00' }];
    await renderLogApp({ segment: 'Sleep', sleeps });

    await pressButton('Previous week');

    expect(screen.getByLabelText('1 January: 2 h, 13:00 – 15:00')).toBeOnTheScreen();
  });

  it('does not step back past the week of birth', async () => {
    const children = [buildChild({ birthDate: '2027-01-02' })];
    await renderLogApp({ segment: 'Sleep', children, sleeps: [NAP] });

    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  it('splits a running sleep at midnight while the screen is open', async () => {
    const sleeps = [{ start: '2027-01-07T22:00' }];
    await renderLogApp({ segment: 'Sleep', now: '2027-01-07T23:59:50', sleeps });

    await advanceTime(75_000);
    await waitForIdle();

    expect(screen.getByLabelText('Today: 1 min')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('renders only the stopwatch texts of the tile and the card on a tick', async () => {
    const renderSpy = jest.spyOn(appTextModule, 'AppText');
    await renderLogApp({ segment: 'Sleep', sleeps: [NIGHT, { start: '2027-01-08T11:18' }] });
    await advanceTime(2000);
    renderSpy.mockClear();

    await advanceTime(1000);

    expect(renderSpy.mock.calls.map(([props]) => props.children)).toEqual(['0:42:03', '0:42:03']);
  });
});

describe('food', () => {
  const feeds = [
    BOTTLE,
    { kind: 'breast_both', start: '2027-01-08T06:00', durationMin: 22 },
    { kind: 'solids', start: '2027-01-08T11:00' },
  ];

  it('heads a day with its count, minutes and millilitres', async () => {
    await renderLogApp({ segment: 'Food', feeds });

    expect(screen.getByText('3 feeds · 22 min · 120 ml')).toBeOnTheScreen();
  });

  it('summarizes today', async () => {
    await renderLogApp({ segment: 'Food', feeds });

    expect(screen.getByLabelText('Feeds today: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Breast: 22 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bottle: 120 ml')).toBeOnTheScreen();
  });

  it('resets the overview at midnight while the screen is open', async () => {
    await renderLogApp({ segment: 'Food', now: '2027-01-08T23:59:50', feeds });

    await advanceTime(10_000);
    await waitForIdle();

    expect(screen.getByLabelText('Feeds today: 0')).toBeOnTheScreen();
  });
});

describe.each([
  {
    segment: 'Sleep',
    logs: { sleeps: [NAP] },
    rowTitle: '09:00 – 10:24',
    emptyTitle: 'No sleep logged yet',
    longDayLogs: { sleeps: FORTY_INTERVALS },
    longDayTotal: '6 h 40 min',
  },
  {
    segment: 'Food',
    logs: { feeds: [BOTTLE] },
    rowTitle: '09:00 · Bottle',
    emptyTitle: 'No feeds logged yet',
    longDayLogs: { feeds: FORTY_INTERVALS.map(({ start }) => ({ start, amountMl: 10 })) },
    longDayTotal: '40 feeds · 400 ml',
  },
])('the $segment list', ({ segment, logs, rowTitle, emptyTitle, longDayLogs, longDayTotal }) => {
  async function openDeleteDialog() {
    await pressButton(`Options for ${rowTitle} (8 Jan)`);
    await pressButton('Delete');
  }

  it('totals a whole day before its second page has loaded', async () => {
    await renderLogApp({ segment, ...longDayLogs });

    expect(screen.getAllByLabelText(/^Options for/)).toHaveLength(30);
    expect(screen.getByText(longDayTotal)).toBeOnTheScreen();
  });

  it('adds the second page to the same day', async () => {
    await renderLogApp({ segment, ...longDayLogs });

    fireEvent(screen.getByText('Yesterday'), 'endReached');
    await waitForIdle();

    expect(screen.getAllByLabelText(/^Options for/)).toHaveLength(40);
    expect(screen.getByText(longDayTotal)).toBeOnTheScreen();
  });

  it('deletes a row after confirmation', async () => {
    await renderLogApp({ segment, ...logs });
    await openDeleteDialog();

    await pressButton('Delete');

    expect(screen.getByText(emptyTitle)).toBeOnTheScreen();
  });

  it('keeps a row if the deletion is cancelled', async () => {
    await renderLogApp({ segment, ...logs });
    await openDeleteDialog();

    await pressButton('Cancel');

    expect(screen.getByText(rowTitle)).toBeOnTheScreen();
  });

  it('reports a failed deletion in the dialog', async () => {
    const { failDatabaseWrites } = await renderLogApp({ segment, ...logs });
    await openDeleteDialog();
    failDatabaseWrites();

    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent('That did not work. Please try again.');
  });

  it('loads on retry after a failed read', async () => {
    const { failDatabaseReads } = await renderLogApp(logs);
    const restoreReads = failDatabaseReads();
    await pressTab('Log');
    await pressTab(segment);
    restoreReads();

    await pressButton('Try again');

    expect(screen.getByText(rowTitle)).toBeOnTheScreen();
  });

  it('shows none of the rows after a switch to a sibling', async () => {
    await renderLogApp({ segment, children: [buildChild(), buildSibling()], ...logs });

    await switchChild('Emil');

    expect(screen.getByText(emptyTitle)).toBeOnTheScreen();
  });
});

it('a double tap on Stop does not open the bottle form', async () => {
  const feeds = [{ kind: 'breast_l', start: '2027-01-08T11:46', isRunning: true }];
  await renderLogApp({ segment: 'Food', feeds });

  await pressButton('Stop');
  await pressButton(/^Bottle, /);

  expect(screen.queryByRole('button', { name: 'Save feed' })).toBeNull();
});
