import { buildChild } from '../../test/builders/buildChild';
import { buildVisitItem } from '../../test/builders/buildVisit';
import {
  canEditDoseAppointment,
  exceedsAgeLimit,
  findDoseExceedingAgeLimit,
  getVaccinationGuidance,
  isInfantFeverAge,
  listVaccinationNotes,
} from './vaccination';

describe('exceedsAgeLimit', () => {
  it.each([
    ['rotavirus-1', '2027-01-22', false],
    ['rotavirus-1', '2027-01-23', true],
    ['rotavirus-2', '2027-02-19', false],
    ['rotavirus-2', '2027-02-20', true],
    ['six-in-one-1', '2031-01-01', false],
  ])('for %s on %s is %s', (checkupId, today, expected) => {
    expect(exceedsAgeLimit(buildVisitItem(checkupId).item, today)).toBe(expected);
  });

  it('is true when the visit is booked after the last date', () => {
    const { item } = buildVisitItem('rotavirus-2', {
      'visit-3-months': { appointmentAt: '2027-02-20T08:00' },
    });

    expect(exceedsAgeLimit(item, '2027-01-08')).toBe(true);
  });

  it('is false for a dose that was given', () => {
    const { item } = buildVisitItem('rotavirus-1', { 'rotavirus-1': { doneDate: '2026-12-11' } });

    expect(exceedsAgeLimit(item, '2027-06-01')).toBe(false);
  });
});

describe('findDoseExceedingAgeLimit', () => {
  it.each([
    ['2027-02-19', undefined],
    ['2027-02-20', 'rotavirus-2'],
  ])('for the 3-month visit on %s finds %s', (date, expectedId) => {
    const { visit, item } = buildVisitItem('visit-3-months');

    expect(findDoseExceedingAgeLimit(visit, item, date)?.id).toBe(expectedId);
  });

  it('ignores a dose that has its own appointment when the visit moves', () => {
    const { visit, item } = buildVisitItem('visit-3-months', {
      'rotavirus-2': { appointmentAt: '2027-02-01T10:00' },
    });

    expect(findDoseExceedingAgeLimit(visit, item, '2027-03-01')).toBeNull();
  });
});

describe('canEditDoseAppointment', () => {
  const DONE_VISIT = { 'visit-6-weeks': { doneDate: '2026-12-11' } };
  const BOOKED_DOSE = { ...DONE_VISIT, 'rotavirus-1': { appointmentAt: '2027-01-25T10:00' } };

  it.each([
    ['whose check-up is open', {}, '2027-01-08', false],
    ['whose check-up is done', DONE_VISIT, '2027-01-22', true],
    ['past its last date', DONE_VISIT, '2027-01-23', false],
    ['past its last date with a stored appointment', BOOKED_DOSE, '2027-01-23', true],
  ])('decides for a dose %s', (description, fieldsById, today, expected) => {
    const { visit, item } = buildVisitItem('rotavirus-1', fieldsById);

    expect(canEditDoseAppointment(visit, item, today)).toBe(expected);
  });
});

describe('isInfantFeverAge', () => {
  it.each([
    ['2027-02-27', true],
    ['2027-02-28', false],
  ])('for a birth on 2026-10-30 is, on %s, %s', (date, expected) => {
    expect(isInfantFeverAge(buildChild(), date)).toBe(expected);
  });
});

describe('getVaccinationGuidance', () => {
  function getEnglishText(visitId, sectionName) {
    const guidance = getVaccinationGuidance(buildChild(), buildVisitItem(visitId).visit);
    return guidance[sectionName].map(({ en }) => en).join('\n');
  }

  it.each(['visit-6-weeks', 'visit-3-months'])('starts with the infant fever rule at %s', (id) => {
    expect(getEnglishText(id, 'seekAdvice')).toMatch(/^.*3 months or younger.*straight away/);
  });

  it('leaves out the infant fever rule at 5 months', () => {
    expect(getEnglishText('visit-5-months', 'seekAdvice')).not.toMatch('3 months or younger');
  });

  it('mentions no injection at the visit that has only an oral dose', () => {
    expect(getEnglishText('visit-6-weeks', 'reactions')).not.toMatch('injection');
  });

  it('pairs the common rash after MMR with the spots that need a doctor', () => {
    expect(getEnglishText('visit-15-months', 'reactions')).toMatch('a rash');
    expect(getEnglishText('visit-15-months', 'seekAdvice')).toMatch('spots that do not fade');
  });
});

describe('listVaccinationNotes', () => {
  it.each([
    ['visit-6-weeks', ['bcg', 'pretermDose']],
    ['visit-3-months', []],
    ['visit-6-months', ['influenza']],
  ])('at %s returns %j', (visitId, expectedIds) => {
    const notes = listVaccinationNotes(buildVisitItem(visitId).visit);

    expect(notes.map(({ id }) => id)).toEqual(expectedIds);
  });
});
