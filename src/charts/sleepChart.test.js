import { buildSleepLog } from '../../test/builders/buildSleepLog';
import { buildSleepChartRows } from './sleepChart';

const NOW = Date.parse('2027-01-08T12:00');

function buildRows(startDate, sleep) {
  return buildSleepChartRows([buildSleepLog(sleep)], { startDate, now: NOW });
}

it('draws a night at the end of one row and the start of the next', () => {
  const rows = buildRows('2027-01-02', { start: '2027-01-02T18:00', end: '2027-01-03T06:00' });

  expect(rows.slice(0, 3)).toMatchObject([
    { date: '2027-01-02', bars: [{ leftRatio: 0.75, widthRatio: 0.25 }] },
    { date: '2027-01-03', bars: [{ leftRatio: 0, widthRatio: 0.25 }] },
    { date: '2027-01-04', bars: [] },
  ]);
});

it.each(['2026-03-29', '2026-10-25'])('puts noon at the middle of the DST day %s', (date) => {
  const [row] = buildRows(date, { start: `${date}T12:00`, end: `${date}T18:00` });

  expect(row.bars).toMatchObject([{ leftRatio: 0.5, widthRatio: 0.25 }]);
});

it('gives a sleep inside the repeated hour no negative width', () => {
  const [row] = buildRows('2026-10-25', { start: '2026-10-25T00:40Z', end: '2026-10-25T01:10Z' });

  expect(row.bars).toMatchObject([{ widthRatio: 0 }]);
});

it('draws a running sleep up to now', () => {
  const [row] = buildRows('2027-01-08', { start: '2027-01-08T06:00' });

  expect(row.bars).toMatchObject([{ leftRatio: 0.25, widthRatio: 0.25 }]);
});
