import { buildFeedLog } from '../../test/builders/buildFeedLog';
import { sumFeedsByDay } from './feedTotals';

it('totals bottles by local day across the end of DST', () => {
  const feedLogs = [
    buildFeedLog({ start: '2026-10-24T23:30', amountMl: 90 }),
    buildFeedLog({ start: '2026-10-25T00:30', amountMl: 100 }),
    buildFeedLog({ start: '2026-10-25T23:30', amountMl: 110 }),
    buildFeedLog({ start: '2026-10-26T00:30', amountMl: 120 }),
  ];

  expect(sumFeedsByDay(feedLogs)).toEqual({
    '2026-10-24': { feedCount: 1, durationMin: 0, amountMl: 90 },
    '2026-10-25': { feedCount: 2, durationMin: 0, amountMl: 210 },
    '2026-10-26': { feedCount: 1, durationMin: 0, amountMl: 120 },
  });
});

it('counts a feed that crosses midnight wholly on its start day', () => {
  const feedLog = buildFeedLog({ kind: 'breast_l', start: '2027-01-07T23:50', durationMin: 25 });

  expect(sumFeedsByDay([feedLog])).toEqual({
    '2027-01-07': { feedCount: 1, durationMin: 25, amountMl: 0 },
  });
});
