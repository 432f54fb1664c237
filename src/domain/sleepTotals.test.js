import { buildSleepLog } from '../../test/builders/buildSleepLog';
import { groupSleepPagesByDay, summarizeSleep, sumSleepMinutesByDay } from './sleepTotals';

const NOW = Date.parse('2027-01-08T12:00');

function buildSleepLogs(...intervals) {
  return intervals.map(([start, end]) => buildSleepLog({ start, end }));
}

describe('sumSleepMinutesByDay', () => {
  it.each([
    ['2026-11-30T19:40', '2026-12-01T06:10', { '2026-11-30': 260, '2026-12-01': 370 }],
    ['2026-10-24T20:00', '2026-10-25T06:00', { '2026-10-24': 240, '2026-10-25': 420 }],
    ['2026-03-28T20:00', '2026-03-29T06:00', { '2026-03-28': 240, '2026-03-29': 300 }],
    ['2026-11-30T22:00', '2026-12-01T00:00', { '2026-11-30': 120 }],
  ])('splits %s to %s at local midnight', (start, end, expected) => {
    expect(sumSleepMinutesByDay(buildSleepLogs([start, end]), NOW)).toEqual(expected);
  });

  it('counts elapsed time in the repeated hour', () => {
    const sleepLogs = buildSleepLogs(['2026-10-25T00:40Z', '2026-10-25T01:10Z']);

    expect(sumSleepMinutesByDay(sleepLogs, NOW)).toEqual({ '2026-10-25': 30 });
  });

  it('counts overlapping time once', () => {
    const sleepLogs = buildSleepLogs(
      ['2027-01-07T13:30', '2027-01-07T14:45'],
      ['2027-01-07T13:00', '2027-01-07T14:00'],
    );

    expect(sumSleepMinutesByDay(sleepLogs, NOW)).toEqual({ '2027-01-07': 105 });
  });

  it.each([
    ['counts up to now', '2027-01-08T10:18', { '2027-01-08': 102 }],
    ['counts at exactly 24 hours', '2027-01-07T12:00', { '2027-01-07': 720, '2027-01-08': 720 }],
    ['does not count after 24 hours', '2027-01-07T11:59', {}],
    ['does not count if it starts after now', '2027-01-08T13:00', {}],
  ])('a running sleep %s', (title, start, expected) => {
    expect(sumSleepMinutesByDay([buildSleepLog({ start })], NOW)).toEqual(expected);
  });
});

describe('summarizeSleep', () => {
  const RANGE = { startDate: '2027-01-02', endDate: '2027-01-08', now: NOW };

  it('leaves days without logs out of the average', () => {
    const sleepLogs = buildSleepLogs(
      ['2027-01-03T10:00', '2027-01-03T12:00'],
      ['2027-01-06T10:00', '2027-01-06T14:00'],
    );

    expect(summarizeSleep(sleepLogs, RANGE).averageMinutes).toBe(180);
  });

  it('leaves the unfinished today out of the average', () => {
    const sleepLogs = buildSleepLogs(
      ['2027-01-07T08:00', '2027-01-07T18:00'],
      ['2027-01-08T10:00', '2027-01-08T11:00'],
    );

    expect(summarizeSleep(sleepLogs, RANGE).averageMinutes).toBe(600);
  });

  it('leaves the day on which logging began out of the average', () => {
    const sleepLogs = buildSleepLogs(
      ['2027-01-06T20:00', '2027-01-07T06:00'],
      ['2027-01-07T20:00', '2027-01-08T06:00'],
    );

    expect(summarizeSleep(sleepLogs, RANGE).averageMinutes).toBe(600);
  });

  it('leaves the day on which logging ended out of the average', () => {
    const sleepLogs = buildSleepLogs(
      ['2027-01-01T20:00', '2027-01-02T06:00'],
      ['2027-01-02T20:00', '2027-01-03T06:00'],
    );

    expect(summarizeSleep(sleepLogs, RANGE).averageMinutes).toBe(600);
  });

  it('treats a day as fully logged although the child was awake at both midnights', () => {
    const sleepLogs = buildSleepLogs(
      ['2027-01-05T22:00', '2027-01-05T23:00'],
      ['2027-01-06T00:30', '2027-01-06T05:30'],
      ['2027-01-06T20:30', '2027-01-06T23:30'],
    );

    expect(summarizeSleep(sleepLogs, RANGE).averageMinutes).toBe(480);
  });

  it('has no average after the first night', () => {
    const sleepLogs = buildSleepLogs(['2027-01-07T20:00', '2027-01-08T07:00']);

    expect(summarizeSleep(sleepLogs, RANGE).averageMinutes).toBeNull();
  });

  it('averages today alone if no other day has sleep', () => {
    const sleepLogs = buildSleepLogs(['2027-01-08T10:00', '2027-01-08T11:00']);

    expect(summarizeSleep(sleepLogs, RANGE).averageMinutes).toBe(60);
  });

  it('totals only the part of a sleep inside the range, but measures its whole length', () => {
    const sleepLogs = buildSleepLogs(['2027-01-01T19:40', '2027-01-02T06:10']);

    expect(summarizeSleep(sleepLogs, RANGE)).toEqual({
      minutesByDay: { '2027-01-02': 370 },
      averageMinutes: null,
      longestMinutes: 630,
    });
  });

  it('has no average or longest sleep without sleep in the range', () => {
    const sleepLogs = buildSleepLogs(['2027-01-01T10:00', '2027-01-01T12:00']);

    expect(summarizeSleep(sleepLogs, RANGE)).toEqual({
      minutesByDay: {},
      averageMinutes: null,
      longestMinutes: null,
    });
  });
});

describe('groupSleepPagesByDay', () => {
  it('lists a night under its start day, after an empty day for its end', () => {
    const rows = buildSleepLogs(['2026-11-30T19:40', '2026-12-01T06:10']);

    expect(groupSleepPagesByDay([{ rows }])).toEqual([
      { date: '2026-12-01', rows: [] },
      { date: '2026-11-30', rows },
    ]);
  });

  it('joins a day that spans two pages', () => {
    const [lateNap, earlyNap] = buildSleepLogs(
      ['2027-01-07T15:00', '2027-01-07T16:00'],
      ['2027-01-07T09:00', '2027-01-07T10:00'],
    );

    expect(groupSleepPagesByDay([{ rows: [lateNap] }, { rows: [earlyNap] }])).toEqual([
      { date: '2027-01-07', rows: [lateNap, earlyNap] },
    ]);
  });
});
