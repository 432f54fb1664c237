import { buildSleepLog } from '../../test/builders/buildSleepLog';
import { findOverlappingSleep, finishSleep } from './sleepLog';

const NOW = Date.parse('2027-01-08T18:00');

describe('finishSleep', () => {
  it.each([
    ['drops the seconds', '12:05:50', '13:47:10', '13:47'],
    ['lasts at least one minute', '12:05:10', '12:05:40', '12:06'],
    ['lasts one minute if the clock was set back', '12:05:00', '11:30:00', '12:06'],
  ])('%s', (title, startTime, endTime, expectedEndTime) => {
    const runningLog = buildSleepLog({ start: `2027-01-08T${startTime}` });

    expect(finishSleep(runningLog, Date.parse(`2027-01-08T${endTime}`))).toMatchObject({
      start: Date.parse('2027-01-08T12:05'),
      end: Date.parse(`2027-01-08T${expectedEndTime}`),
    });
  });

  it('keeps an end in the second pass of the repeated hour', () => {
    const runningLog = buildSleepLog({ start: '2026-10-25T00:40Z' });

    const { end } = finishSleep(runningLog, Date.parse('2026-10-25T01:10:30Z'));

    expect(end).toBe(Date.parse('2026-10-25T01:10Z'));
  });
});

describe('findOverlappingSleep', () => {
  const storedLog = buildSleepLog({ start: '2027-01-08T13:00', end: '2027-01-08T14:00' });

  it.each([
    ['13:30', '14:45', storedLog],
    ['13:15', '13:45', storedLog],
    ['12:00', '15:00', storedLog],
    ['14:00', '15:00', undefined],
    ['12:00', '13:00', undefined],
  ])('compares %s to %s with 13:00 to 14:00', (startTime, endTime, expected) => {
    const sleepLog = buildSleepLog({
      start: `2027-01-08T${startTime}`,
      end: `2027-01-08T${endTime}`,
    });

    expect(findOverlappingSleep(sleepLog, [storedLog], NOW)).toBe(expected);
  });

  it('ignores the row itself', () => {
    expect(findOverlappingSleep(storedLog, [storedLog], NOW)).toBeUndefined();
  });

  it('finds a running timer', () => {
    const runningLog = buildSleepLog({ start: '2027-01-08T13:50' });

    expect(findOverlappingSleep(storedLog, [runningLog], NOW)).toBe(runningLog);
  });
});
