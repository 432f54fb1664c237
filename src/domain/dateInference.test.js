import * as fc from 'fast-check';

import { MS_PER_HOUR, MS_PER_MINUTE } from '../constants/time';
import {
  inferCorrectedInstant,
  inferCorrectedSleepDates,
  inferRecentInstant,
  inferSleepDates,
} from './dateInference';

/** `dayAndTime` is "DD HH:mm" in January 2027. */
function parseInstant(dayAndTime) {
  return Date.parse(`2027-01-${dayAndTime.replace(' ', 'T')}`);
}

function parseInterval([start, end]) {
  return { start: parseInstant(start), end: parseInstant(end) };
}

describe('inferRecentInstant', () => {
  it.each([
    ['08 00:10', '08 23:50', '07 23:50'],
    ['08 00:10', '07 00:05', '08 00:05'],
    ['08 12:00', '08 09:00', '08 09:00'],
    ['08 12:00', '08 12:05', '08 12:05'],
  ])('at %s, reads %s as %s', (now, instant, expected) => {
    expect(inferRecentInstant(parseInstant(instant), parseInstant(now))).toBe(
      parseInstant(expected),
    );
  });
});

describe('inferCorrectedInstant', () => {
  it.each([
    ['05 00:05', '05 23:50', '04 23:50'],
    ['05 23:55', '05 00:10', '06 00:10'],
    ['05 08:00', '05 21:00', '05 21:00'],
  ])('reads a change from %s to %s as %s', (previous, instant, expected) => {
    expect(inferCorrectedInstant(parseInstant(instant), parseInstant(previous))).toBe(
      parseInstant(expected),
    );
  });
});

describe('inferSleepDates', () => {
  it.each([
    ['last night in the morning', '08 07:00', ['08 19:40', '08 06:10'], ['07 19:40', '08 06:10']],
    ['last night in the evening', '08 21:00', ['08 19:40', '08 06:10'], ['07 19:40', '08 06:10']],
    ['a nap from yesterday', '08 03:00', ['08 14:00', '08 15:00'], ['07 14:00', '07 15:00']],
    ['a nap from today', '08 12:00', ['07 09:00', '08 10:00'], ['08 09:00', '08 10:00']],
    ['swapped times on one day', '08 12:00', ['08 10:00', '08 09:00'], ['08 10:00', '08 09:00']],
  ])('dates %s', (title, now, interval, expected) => {
    const options = { anchor: 'now', now: parseInstant(now) };

    expect(inferSleepDates(parseInterval(interval), options)).toEqual(parseInterval(expected));
  });

  it.each([
    ['start', ['03 22:00', '03 00:30'], ['03 22:00', '04 00:30']],
    ['start', ['03 11:00', '08 12:00'], ['03 11:00', '03 12:00']],
    ['end', ['03 00:10', '04 02:00'], ['04 00:10', '04 02:00']],
    ['end', ['04 23:50', '04 02:00'], ['03 23:50', '04 02:00']],
    ['both', ['03 12:00', '04 11:30'], ['03 12:00', '04 11:30']],
  ])('with the anchor %s, turns %j into %j', (anchor, interval, expected) => {
    expect(inferSleepDates(parseInterval(interval), { anchor })).toEqual(parseInterval(expected));
  });

  it('keeps a sleep inside the repeated hour', () => {
    const interval = {
      start: Date.parse('2026-10-25T00:40Z'),
      end: Date.parse('2026-10-25T01:10Z'),
    };

    expect(inferSleepDates(interval, { anchor: 'start' })).toEqual(interval);
  });
});

it('inferCorrectedSleepDates restores the dates of any sleep that overlaps the stored one', () => {
  const arbitraryMs = (max) =>
    fc.integer({ min: 1, max }).map((minutes) => minutes * MS_PER_MINUTE);
  // Both sleeps contain `instant`, and reach at most 6 hours to each side of it.
  const arbitraryMargins = fc.tuple(arbitraryMs(360), arbitraryMs(360));
  const buildSleep = (instant, [beforeMs, afterMs]) => ({
    start: instant - beforeMs,
    end: instant + afterMs,
  });

  fc.assert(
    fc.property(
      arbitraryMs(1440),
      arbitraryMargins,
      arbitraryMargins,
      (timeMs, storedMargins, margins) => {
        const instant = parseInstant('05 00:00') + timeMs;
        const expected = buildSleep(instant, margins);
        const onOtherDates = {
          start: expected.start + 48 * MS_PER_HOUR,
          end: expected.end - 24 * MS_PER_HOUR,
        };

        expect(inferCorrectedSleepDates(onOtherDates, buildSleep(instant, storedMargins))).toEqual(
          expected,
        );
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
