import weeklyTips from './weeklyTips.json';

const MAX_TIP_LENGTH = 170;

describe('weeklyTips.json', () => {
  it('holds 117 tips', () => {
    expect(weeklyTips).toHaveLength(117);
  });

  it('covers weeks 0 to 260 without a gap or an overlap', () => {
    const startWeeks = weeklyTips.map(({ ageWeekFrom }) => ageWeekFrom);
    const endWeeks = weeklyTips.map(({ ageWeekTo }) => ageWeekTo);

    expect([...startWeeks, 260]).toEqual([0, ...endWeeks]);
  });

  it.each([
    [0, 52, 1],
    [52, 104, 2],
    [104, 260, 4],
  ])('gives each tip from week %i to %i a %i-week range', (startWeek, endWeek, expectedWeeks) => {
    const weekCounts = weeklyTips
      .filter(({ ageWeekFrom }) => ageWeekFrom >= startWeek && ageWeekFrom < endWeek)
      .map(({ ageWeekFrom, ageWeekTo }) => ageWeekTo - ageWeekFrom);

    expect([...new Set(weekCounts)]).toEqual([expectedWeeks]);
  });
});

describe.each(['en', 'nb'])('weeklyTips.json in %s', (language) => {
  const texts = weeklyTips.map(({ text }) => text[language]);

  it('repeats no tip', () => {
    expect(texts).toEqual([...new Set(texts)]);
  });

  it(`limits tips to ${MAX_TIP_LENGTH} characters`, () => {
    expect(texts.filter((text) => text.length > MAX_TIP_LENGTH)).toEqual([]);
  });

  // Tips follow corrected age, whereas vaccines always follow the age from birth.
  it('mentions no vaccine', () => {
    expect(texts.filter((text) => /vaccin|vaksin/i.test(text))).toEqual([]);
  });
});
