import * as fc from 'fast-check';

import { buildCheckupRecord } from '../../test/builders/buildCheckupRecord';
import { buildChild } from '../../test/builders/buildChild';
import checkups from '../data/checkups.json';
import { addCalendarDays } from '../utils/calendarDate';
import { planReminders } from './planReminders';
import { DEFAULT_SETTINGS } from './settings';

const CHILD = buildChild({ birthDate: '2026-09-14' });
const NOW = Date.parse('2026-10-21T12:00');
const ENABLED_SETTINGS = { ...DEFAULT_SETTINGS, milestoneReminders: true, checkupReminders: true };

function listFireTimes(idPrefix, { child = CHILD, records = [], settings } = {}) {
  return planReminders({
    children: [child],
    checkupRecords: records.map((record) =>
      buildCheckupRecord({ checkupId: 'visit-6-weeks', ...record }),
    ),
    settings: { ...ENABLED_SETTINGS, ...settings },
    now: NOW,
  })
    .filter((reminder) => reminder.id.startsWith(idPrefix))
    .map((reminder) => reminder.fireAt);
}

it('plans nothing with the default settings', () => {
  expect(listFireTimes('', { settings: DEFAULT_SETTINGS })).toEqual([]);
});

describe('milestone 2', () => {
  it.each([
    ['fires three days before its start', {}, ['2026-10-23T09:00']],
    [
      'follows the lead time and hour',
      { settings: { milestoneLeadDays: 0, reminderHour: 20 } },
      ['2026-10-26T20:00'],
    ],
    ['is dropped when the lead time has passed', { settings: { milestoneLeadDays: 5 } }, []],
    [
      'follows corrected age',
      { child: { ...CHILD, expectedBirthDate: '2026-10-14' } },
      ['2026-11-22T09:00'],
    ],
  ])('%s', (title, options, expectedTimes) => {
    expect(listFireTimes('milestone:nora:2:', options)).toEqual(expectedTimes.map(Date.parse));
  });
});

describe('the 6-week visit', () => {
  it.each([
    [
      'fires at 09:00 although daylight saving time ends before the visit',
      {},
      ['2026-10-24T09:00'],
    ],
    [
      'ignores corrected age',
      { child: { ...CHILD, expectedBirthDate: '2026-10-14' } },
      ['2026-10-24T09:00'],
    ],
    [
      'reminds once of a check-up and a dose booked for the same time',
      {
        records: [
          { appointmentAt: '2026-10-29T13:30' },
          { checkupId: 'rotavirus-1', appointmentAt: '2026-10-29T13:30' },
        ],
      },
      ['2026-10-27T09:00', '2026-10-29T11:30'],
    ],
    ['has no reminder once done', { records: [{ doneDate: '2026-10-21' }] }, []],
    ['has no reminder once skipped', { records: [{ isSkipped: true }] }, []],
    [
      'ignores the record of a sibling',
      { records: [{ childId: 'emil', isSkipped: true }] },
      ['2026-10-24T09:00'],
    ],
    [
      'adds a reminder two hours before an appointment',
      { records: [{ appointmentAt: '2026-10-29T13:30' }] },
      ['2026-10-27T09:00', '2026-10-29T11:30'],
    ],
    [
      'announces an appointment entered for tomorrow',
      { records: [{ appointmentAt: '2026-10-22T10:00' }] },
      ['2026-10-22T08:00'],
    ],
    [
      'drops a lead reminder later than two hours before the appointment',
      { records: [{ appointmentAt: '2026-10-29T10:00' }], settings: { checkupLeadDays: 0 } },
      ['2026-10-29T08:00'],
    ],
    [
      'reminds of an open dose with its own appointment',
      {
        records: [
          { doneDate: '2026-10-21' },
          { checkupId: 'rotavirus-1', appointmentAt: '2026-11-03T12:00' },
        ],
      },
      ['2026-11-01T09:00', '2026-11-03T10:00'],
    ],
  ])('%s', (title, options, expectedTimes) => {
    expect(listFireTimes('visit:nora:visit-6-weeks:', options)).toEqual(
      expectedTimes.map(Date.parse),
    );
  });
});

describe('for any family and settings', () => {
  const instantArbitrary = fc.integer({
    min: Date.parse('2026-01-01T00:00'),
    max: Date.parse('2028-01-01T00:00'),
  });
  const recordArbitrary = fc.record({
    childId: fc.constant('child-0'),
    checkupId: fc.constantFrom(...checkups.map((checkup) => checkup.id)),
    doneDate: fc.constantFrom(null, '2026-06-01'),
    appointmentAt: fc.option(instantArbitrary),
  });
  const inputArbitrary = fc.record({
    children: fc
      .array(fc.nat(900), { maxLength: 6 })
      .map((ages) =>
        ages.map((ageDays, index) =>
          buildChild({ id: `child-${index}`, birthDate: addCalendarDays('2027-01-01', -ageDays) }),
        ),
      ),
    checkupRecords: fc.uniqueArray(recordArbitrary, { selector: (record) => record.checkupId }),
    settings: fc
      .record({
        milestoneLeadDays: fc.nat(14),
        checkupLeadDays: fc.nat(14),
        reminderHour: fc.nat(23),
      })
      .map((settings) => ({ ...ENABLED_SETTINGS, ...settings })),
    now: instantArbitrary,
  });

  function assertForAnyPlan(assertion) {
    fc.assert(
      fc.property(inputArbitrary, (input) => assertion(planReminders(input), input.now)),
      { seed: 1 },
    );
  }

  it('returns no past time', () => {
    assertForAnyPlan((reminders, now) =>
      expect(reminders.filter(({ fireAt }) => fireAt <= now)).toEqual([]),
    );
  });

  it('returns no duplicate id', () => {
    assertForAnyPlan((reminders) =>
      expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length),
    );
  });

  it('returns at most 60 reminders', () => {
    assertForAnyPlan((reminders) => expect(reminders.length).toBeLessThanOrEqual(60));
  });
});

it('shares the 60 earliest reminders equally between triplets', () => {
  const children = ['Ada', 'Bo', 'Cai'].map((name) => ({ ...CHILD, id: name, name }));

  const reminders = planReminders({
    children,
    checkupRecords: [],
    settings: ENABLED_SETTINGS,
    now: NOW,
  });

  expect(reminders.filter((reminder) => reminder.childName === 'Cai')).toHaveLength(20);
});
