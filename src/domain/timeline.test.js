import * as fc from 'fast-check';

import { buildChild } from '../../test/builders/buildChild';
import { addCalendarDays } from '../utils/calendarDate';
import { buildTimeline, getMilestone, getMilestoneWindow, getWeeklyTip } from './timeline';

const BIRTH_DATE = '2026-06-01';
const TERM_CHILD = buildChild({ birthDate: BIRTH_DATE });
const PRETERM_CHILD = buildChild({ birthDate: BIRTH_DATE, expectedBirthDate: '2026-08-10' });

function listCurrentIds(child, ageDays) {
  return buildTimeline(child, addCalendarDays(BIRTH_DATE, ageDays))
    .filter((period) => period.state === 'current')
    .map((period) => period.milestone.id);
}

describe('buildTimeline', () => {
  it.each([
    [-1, [1]],
    [0, [1]],
    [41, [1]],
    [42, [2]],
    [1819, [14]],
    [1820, []],
  ])('on day %i has the current milestones %j', (ageDays, expectedIds) => {
    expect(listCurrentIds(TERM_CHILD, ageDays)).toEqual(expectedIds);
  });

  it('counts the days until an upcoming milestone', () => {
    expect(buildTimeline(TERM_CHILD, '2026-07-12')[1]).toMatchObject({
      state: 'upcoming',
      daysUntil: 1,
    });
  });
});

describe('getWeeklyTip', () => {
  it.each([
    [0, 0],
    [6, 0],
    [7, 1],
    [371, 52],
    [1819, 256],
  ])('on day %i returns the tip from week %i', (ageDays, expectedWeek) => {
    expect(getWeeklyTip(TERM_CHILD, addCalendarDays(BIRTH_DATE, ageDays)).ageWeekFrom).toBe(
      expectedWeek,
    );
  });

  it('returns null from week 260', () => {
    expect(getWeeklyTip(TERM_CHILD, addCalendarDays(BIRTH_DATE, 1820))).toBeNull();
  });
});

describe('with a due date ten weeks after birth', () => {
  it.each([
    [1, '2026-06-01', '2026-09-20'],
    [2, '2026-09-21', '2026-11-08'],
    [10, '2028-02-07', '2028-05-28'],
    [11, '2028-05-29', '2028-11-26'],
  ])('milestone %i runs from %s to %s', (milestoneId, startDate, endDate) => {
    expect(getMilestoneWindow(PRETERM_CHILD, getMilestone(milestoneId))).toEqual({
      startDate,
      endDate,
    });
  });

  it.each([
    [0, 0],
    [76, 0],
    [77, 1],
    [727, 92],
    [728, 104],
  ])('day %i has the tip from week %i', (ageDays, expectedWeek) => {
    expect(getWeeklyTip(PRETERM_CHILD, addCalendarDays(BIRTH_DATE, ageDays)).ageWeekFrom).toBe(
      expectedWeek,
    );
  });
});

describe.each([22, 126])('with a due date %i days after birth', (daysEarly) => {
  const child = { ...TERM_CHILD, expectedBirthDate: addCalendarDays(BIRTH_DATE, daysEarly) };
  let idsByDay;

  beforeAll(() => {
    idsByDay = Array.from({ length: 260 * 7 }, (_, ageDays) => listCurrentIds(child, ageDays));
  });

  it('exactly one milestone is current on each day before week 260', () => {
    expect(idsByDay.filter((ids) => ids.length !== 1)).toEqual([]);
  });

  it('the current milestone never steps back', () => {
    const sequence = idsByDay.flat().filter((id, index, ids) => id !== ids[index - 1]);

    expect(sequence).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14]);
  });
});

describe('with any valid due date, on any day before week 260', () => {
  const childArbitrary = fc.integer({ min: 22, max: 126 }).map((daysEarly) => ({
    ...TERM_CHILD,
    expectedBirthDate: addCalendarDays(BIRTH_DATE, daysEarly),
  }));

  function assertForAnyDay(assertion) {
    fc.assert(fc.property(childArbitrary, fc.nat(260 * 7 - 1), assertion), {
      seed: 1,
      numRuns: 2000,
    });
  }

  it('exactly one milestone is current', () => {
    assertForAnyDay((child, ageDays) => expect(listCurrentIds(child, ageDays)).toHaveLength(1));
  });

  it('the current milestone is that of the day before, or the next one', () => {
    assertForAnyDay((child, ageDays) => {
      const [previousId] = listCurrentIds(child, ageDays - 1);
      const [currentId] = listCurrentIds(child, ageDays);

      expect([0, 1]).toContain(currentId - previousId);
    });
  });
});
