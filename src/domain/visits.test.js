import { buildChild } from '../../test/builders/buildChild';
import { buildDefaultVisits, buildVisitItem } from '../../test/builders/buildVisit';
import { buildVisits, findNextVisit, findVisitItem, listPendingAttendances } from './visits';

describe('buildVisits', () => {
  it.each([
    ['the due date without a record', {}, '2027-01-29'],
    ['the appointment over the due date', { appointmentAt: '2027-02-03T00:30' }, '2027-02-03'],
    [
      'the done date over the appointment',
      { appointmentAt: '2027-02-03T10:00', doneDate: '2027-02-01' },
      '2027-02-01',
    ],
  ])('dates a visit by %s', (description, fields, expectedDate) => {
    const { visit } = buildVisitItem('visit-3-months', { 'visit-3-months': fields });

    expect(visit.date).toBe(expectedDate);
  });

  it.each([
    [{ note: 'Ask about the hips' }, 'open'],
    [{ doneDate: '2027-01-29' }, 'done'],
    [{ isSkipped: true }, 'skipped'],
  ])('reads the record %j as %s', (fields, expectedState) => {
    const { item } = buildVisitItem('six-in-one-1', { 'six-in-one-1': fields });

    expect(item.state).toBe(expectedState);
  });

  it('moves a dose with the appointment of its visit', () => {
    const { item } = buildVisitItem('six-in-one-1', {
      'visit-3-months': { appointmentAt: '2027-02-03T10:00' },
    });

    expect(item.date).toBe('2027-02-03');
  });

  it('counts from birth for a child born early', () => {
    const child = buildChild({ birthDate: '2026-06-01', expectedBirthDate: '2026-08-10' });

    expect(findVisitItem(buildVisits(child, []), 'rotavirus-1').item.date).toBe('2026-07-13');
  });

  it('counts calendar days across the end of summer time', () => {
    const visits = buildVisits(buildChild({ birthDate: '2026-09-14' }), []);

    expect(findVisitItem(visits, 'visit-6-weeks').item.date).toBe('2026-10-26');
  });

  it.each([
    ['rotavirus-1', '2027-01-22'],
    ['rotavirus-2', '2027-02-19'],
    ['mmr-1', null],
  ])('gives %s the last date %s', (checkupId, expectedDate) => {
    expect(buildVisitItem(checkupId).item.lastDate).toBe(expectedDate);
  });

  it('ignores a record whose id is not in the programme', () => {
    expect(buildDefaultVisits({ 'removed-dose': { isSkipped: true } })).toHaveLength(14);
  });
});

describe('findNextVisit', () => {
  it.each([
    ['2026-10-29', 'visit-home'],
    ['2027-01-29', 'visit-3-months'],
    ['2027-01-30', 'visit-4-months'],
  ])('on %s returns %s', (today, expectedId) => {
    expect(findNextVisit(buildDefaultVisits(), today).id).toBe(expectedId);
  });

  it('returns null after the last visit', () => {
    expect(findNextVisit(buildDefaultVisits(), '2030-10-31')).toBeNull();
  });

  it('keeps a visit whose check-up was done today while a dose is open', () => {
    const visits = buildDefaultVisits({ 'visit-3-months': { doneDate: '2027-01-29' } });

    expect(findNextVisit(visits, '2027-01-29').id).toBe('visit-3-months');
  });

  it('passes over a visit without open items', () => {
    const visits = buildDefaultVisits({ 'visit-4-months': { isSkipped: true } });

    expect(findNextVisit(visits, '2027-02-01').id).toBe('visit-5-months');
  });

  it('follows an appointment that moves a visit past its successor', () => {
    const visits = buildDefaultVisits({ 'visit-3-months': { appointmentAt: '2027-03-05T10:00' } });

    expect(findNextVisit(visits, '2027-01-08').id).toBe('visit-4-months');
  });
});

describe('listPendingAttendances', () => {
  function listThreeMonthAttendances(fieldsById) {
    return listPendingAttendances(buildDefaultVisits(fieldsById)).filter(
      ({ visitId }) => visitId === 'visit-3-months',
    );
  }

  it('lists an open visit once, whatever its number of doses', () => {
    expect(listThreeMonthAttendances()).toEqual([
      {
        visitId: 'visit-3-months',
        checkupId: 'visit-3-months',
        label: { en: '3-month visit', nb: '3-månederskontroll' },
        date: '2027-01-29',
        appointmentAt: null,
      },
    ]);
  });

  it.each([{ doneDate: '2027-01-29' }, { isSkipped: true }])(
    'leaves out a visit whose check-up has %j',
    (fields) => {
      expect(listThreeMonthAttendances({ 'visit-3-months': fields })).toEqual([]);
    },
  );

  it('lists an outstanding dose that has its own appointment', () => {
    const attendances = listThreeMonthAttendances({
      'visit-3-months': { doneDate: '2027-01-29' },
      'six-in-one-1': { appointmentAt: '2027-02-05T09:00' },
    });

    expect(attendances).toMatchObject([{ checkupId: 'six-in-one-1', date: '2027-02-05' }]);
  });
});
