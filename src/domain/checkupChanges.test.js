import { buildChild } from '../../test/builders/buildChild';
import { buildVisitItem } from '../../test/builders/buildVisit';
import {
  buildCompletionChanges,
  buildDoneChange,
  buildUndoChanges,
  buildVisitDoneChanges,
  getRecordDate,
  isDoneDateAmbiguous,
} from './checkupChanges';

describe('getRecordDate', () => {
  it.each([
    ['the date of a past visit', '2026-12-20', '2026-12-11'],
    ['today for a future visit', '2026-12-01', '2026-12-01'],
    ['the birth date when the clock is before it', '2026-10-29', '2026-10-30'],
  ])('returns %s', (description, today, expectedDate) => {
    const { item } = buildVisitItem('visit-6-weeks');

    expect(getRecordDate(buildChild(), item, today)).toBe(expectedDate);
  });
});

describe('isDoneDateAmbiguous', () => {
  const DONE_VISIT = { 'visit-6-weeks': { doneDate: '2026-12-11' } };

  it.each([
    ['an outstanding dose', 'rotavirus-1', DONE_VISIT],
    ['a check-up without an appointment', 'visit-6-weeks', {}],
  ])('is true on a later day for %s', (description, checkupId, fieldsById) => {
    const { visit, item } = buildVisitItem(checkupId, fieldsById);

    expect(isDoneDateAmbiguous(visit, item, '2026-12-12')).toBe(true);
  });

  it.each([
    ['on the day of the check-up', DONE_VISIT, '2026-12-11'],
    [
      'while the booked check-up is open',
      { 'visit-6-weeks': { appointmentAt: '2026-12-18T10:00' } },
      '2026-12-20',
    ],
    [
      'for a dose with its own appointment',
      { ...DONE_VISIT, 'rotavirus-1': { appointmentAt: '2026-12-18T10:00' } },
      '2026-12-20',
    ],
  ])('is false %s', (description, fieldsById, today) => {
    const { visit, item } = buildVisitItem('rotavirus-1', fieldsById);

    expect(isDoneDateAmbiguous(visit, item, today)).toBe(false);
  });
});

describe('buildVisitDoneChanges', () => {
  function listChangedIds(fieldsById) {
    const { visit } = buildVisitItem('visit-3-months', fieldsById);
    return buildVisitDoneChanges(visit, visit.date).map((change) => change.checkupId);
  }

  it('marks the check-up and every dose', () => {
    expect(listChangedIds()).toEqual([
      'visit-3-months',
      'rotavirus-2',
      'six-in-one-1',
      'pneumococcal-1',
    ]);
  });

  it.each([
    ['is skipped', { 'rotavirus-2': { isSkipped: true } }],
    ['was given on another day', { 'rotavirus-2': { doneDate: '2027-01-20' } }],
    ['is booked for another day', { 'rotavirus-2': { appointmentAt: '2027-02-05T10:00' } }],
    ['was past its last date', { 'visit-3-months': { appointmentAt: '2027-02-20T10:00' } }],
  ])('does not change a dose that %s', (description, fieldsById) => {
    expect(listChangedIds(fieldsById)).toEqual([
      'visit-3-months',
      'six-in-one-1',
      'pneumococcal-1',
    ]);
  });
});

describe('buildUndoChanges', () => {
  it.each([
    { doneDate: null, isSkipped: false },
    { doneDate: null, isSkipped: true },
    { doneDate: '2028-01-05', isSkipped: false },
  ])('restores %j', (fields) => {
    const { item } = buildVisitItem('mmr-1', { 'mmr-1': fields });

    const undoChanges = buildUndoChanges([item], [buildDoneChange(item, '2028-02-01')]);

    expect(undoChanges).toEqual([{ checkupId: 'mmr-1', ...fields }]);
  });
});

describe('buildCompletionChanges', () => {
  const { visit, item } = buildVisitItem('visit-5-months', {
    'visit-5-months': { doneDate: '2027-03-31' },
    'six-in-one-2': { doneDate: '2027-03-31' },
    'pneumococcal-2': { doneDate: '2027-04-09' },
  });

  it('moves only the doses given at the check-up to its corrected date', () => {
    const values = { state: 'done', doneDate: '2027-03-29', note: 'Fine' };

    expect(buildCompletionChanges(visit, item, values)).toEqual([
      { checkupId: 'visit-5-months', doneDate: '2027-03-29', isSkipped: false, note: 'Fine' },
      { checkupId: 'six-in-one-2', doneDate: '2027-03-29', isSkipped: false },
    ]);
  });

  it.each([
    ['open', false],
    ['skipped', true],
  ])('clears the date of the check-up alone for the state %s', (state, isSkipped) => {
    const values = { state, doneDate: '2027-03-31', note: '' };

    expect(buildCompletionChanges(visit, item, values)).toEqual([
      { checkupId: 'visit-5-months', doneDate: null, isSkipped, note: null },
    ]);
  });
});
