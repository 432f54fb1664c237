import * as fc from 'fast-check';

import { buildDefaultVisits } from '../../test/builders/buildVisit';
import checkups from '../data/checkups.json';
import { addCalendarDays, toInstant } from '../utils/calendarDate';
import { findUpcomingAttendance, findVisitToPrepare, groupVisits } from './visitSections';

function listSectionNames(visitId, fieldsById, today) {
  return Object.entries(groupVisits(buildDefaultVisits(fieldsById), today))
    .filter(([, visits]) => [visits].flat().some((visit) => visit?.id === visitId))
    .map(([sectionName]) => sectionName);
}

describe('groupVisits', () => {
  it.each([
    ['2027-01-29', 'later'],
    ['2027-03-01', 'next'],
    ['2027-03-02', 'recent'],
    ['2027-03-31', 'recent'],
    ['2027-04-01', 'earlier'],
  ])('on %s puts an open visit of 2027-03-01 in %s', (today, expectedName) => {
    expect(listSectionNames('visit-4-months', {}, today)).toEqual([expectedName]);
  });

  it.each([
    [{ doneDate: '2027-03-05' }, 'doneToday'],
    [{ doneDate: '2027-03-04' }, 'earlier'],
    [{ isSkipped: true }, 'earlier'],
    [{ appointmentAt: '2027-03-10T10:00' }, 'next'],
  ])('on 2027-03-05 puts a visit with %j in %s', (fields, expectedName) => {
    const sectionNames = listSectionNames(
      'visit-4-months',
      { 'visit-4-months': fields },
      '2027-03-05',
    );

    expect(sectionNames).toEqual([expectedName]);
  });

  it.each([{ doneDate: '2027-01-29' }, { isSkipped: true }])(
    'keeps open doses visible a year after a check-up with %j',
    (fields) => {
      const sectionNames = listSectionNames(
        'visit-3-months',
        { 'visit-3-months': fields },
        '2028-02-01',
      );

      expect(sectionNames).toEqual(['withOutstandingDoses']);
    },
  );

  it('puts a visit in exactly one section for any records and date', () => {
    const anyDate = fc
      .integer({ min: -5, max: 400 })
      .map((days) => addCalendarDays('2026-10-30', days));
    const anyFields = fc.oneof(
      fc.record({ doneDate: anyDate }),
      fc.record({ isSkipped: fc.boolean(), appointmentAt: anyDate.map((date) => toInstant(date)) }),
    );
    const anyRecords = fc.dictionary(fc.constantFrom(...checkups.map(({ id }) => id)), anyFields);
    const anyVisitId = fc.constantFrom(...buildDefaultVisits().map(({ id }) => id));

    fc.assert(
      fc.property(anyVisitId, anyRecords, anyDate, (visitId, fieldsById, today) => {
        expect(listSectionNames(visitId, fieldsById, today)).toHaveLength(1);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('findUpcomingAttendance', () => {
  it.each(['2027-01-22', '2027-01-29'])('on %s returns the visit of 2027-01-29', (today) => {
    expect(findUpcomingAttendance(buildDefaultVisits(), today).visitId).toBe('visit-3-months');
  });

  it.each(['2027-01-21', '2027-01-30'])('on %s returns null', (today) => {
    expect(findUpcomingAttendance(buildDefaultVisits(), today)).toBeNull();
  });
});

describe('findVisitToPrepare', () => {
  const questionsText = 'Sleep?';

  it.each([
    [{}, 'visit-4-months'],
    [{ 'visit-3-months': { questionsText } }, 'visit-3-months'],
    [{ 'visit-3-months': { questionsText, appointmentAt: '2027-02-01T10:00' } }, 'visit-4-months'],
    [
      {
        'visit-3-months': { questionsText },
        'visit-4-months': { appointmentAt: '2027-03-01T10:00' },
      },
      'visit-4-months',
    ],
  ])('with %j, five days after the 3-month date, returns %s', (fieldsById, expectedId) => {
    const sections = groupVisits(buildDefaultVisits(fieldsById), '2027-02-03');

    expect(findVisitToPrepare(sections).id).toBe(expectedId);
  });
});
