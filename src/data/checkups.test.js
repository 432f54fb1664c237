import checkups from './checkups.json';
import vaccination from './vaccination.json';

const visits = checkups.filter(({ kind }) => kind === 'checkup');
const doses = checkups.filter(({ kind }) => kind === 'vaccine');

describe('checkups.json', () => {
  it('keeps the stored id and the due age of each of the 14 check-ups', () => {
    expect(visits.map(({ id, dueAgeDays }) => [id, dueAgeDays])).toEqual([
      ['visit-home', 7],
      ['visit-4-weeks', 28],
      ['visit-6-weeks', 42],
      ['visit-3-months', 91],
      ['visit-4-months', 122],
      ['visit-5-months', 152],
      ['visit-6-months', 183],
      ['visit-8-months', 244],
      ['visit-10-months', 304],
      ['visit-12-months', 365],
      ['visit-15-months', 457],
      ['visit-17-months', 517],
      ['visit-2-years', 731],
      ['visit-4-years', 1461],
    ]);
  });

  it('keeps the stored id, the visit and the due age of each of the 9 doses', () => {
    expect(doses.map(({ id, visitId, dueAgeDays }) => [id, visitId, dueAgeDays])).toEqual([
      ['rotavirus-1', 'visit-6-weeks', 42],
      ['rotavirus-2', 'visit-3-months', 91],
      ['six-in-one-1', 'visit-3-months', 91],
      ['pneumococcal-1', 'visit-3-months', 91],
      ['six-in-one-2', 'visit-5-months', 152],
      ['pneumococcal-2', 'visit-5-months', 152],
      ['six-in-one-3', 'visit-12-months', 365],
      ['pneumococcal-3', 'visit-12-months', 365],
      ['mmr-1', 'visit-15-months', 457],
    ]);
  });

  it('gives an age limit to the rotavirus doses only', () => {
    const limitedDoses = doses.filter(({ maxAgeDays }) => maxAgeDays !== null);

    expect(limitedDoses.map(({ id, maxAgeDays }) => [id, maxAgeDays])).toEqual([
      ['rotavirus-1', 84],
      ['rotavirus-2', 112],
    ]);
  });

  it('has a doctor at four check-ups', () => {
    expect(visits.filter(({ hasDoctor }) => hasDoctor).map(({ id }) => id)).toEqual([
      'visit-6-weeks',
      'visit-6-months',
      'visit-12-months',
      'visit-2-years',
    ]);
  });

  it.each(visits)('lists the vaccines of its doses on $id', ({ id, vaccines }) => {
    const visitDoses = doses.filter(({ visitId }) => visitId === id);

    expect(vaccines).toEqual(visitDoses.flatMap((dose) => dose.vaccines));
  });

  it('names only vaccines that vaccination.json describes', () => {
    const usedIds = new Set(doses.flatMap((dose) => dose.vaccines));

    expect([...usedIds]).toEqual(vaccination.vaccines.map(({ id }) => id));
  });
});
