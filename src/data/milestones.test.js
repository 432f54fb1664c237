import milestones from './milestones.json';

const BOUNDARY_WEEKS = [0, 6, 13, 17, 26, 35, 43, 52, 65, 78, 104, 130, 156, 208, 260];
const MAX_TITLE_LENGTH = 22;
const MIN_PARAGRAPH_LENGTH = 200;

const skillIds = milestones.flatMap(({ skills }) => skills.map(({ id }) => id));

describe('milestones.json', () => {
  it('numbers the milestones from 1 to 14', () => {
    expect(milestones.map(({ id }) => id)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14]);
  });

  it('covers weeks 0 to 260 without a gap or an overlap', () => {
    expect(milestones.map(({ startWeek }) => startWeek)).toEqual(BOUNDARY_WEEKS.slice(0, -1));
    expect(milestones.map(({ endWeek }) => endWeek)).toEqual(BOUNDARY_WEEKS.slice(1));
  });

  it('uses each skill id once across all milestones', () => {
    expect(skillIds).toEqual([...new Set(skillIds)]);
  });

  it('writes skill ids in kebab case', () => {
    expect(skillIds.filter((id) => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  it.each([
    ['skills', 4, 6],
    ['signs', 3, 5],
    ['calmingTips', 3, 5],
    ['seekAdvice', 2, 4],
  ])('limits %s to between %i and %i items', (field, minCount, maxCount) => {
    const invalidMilestones = milestones.filter(
      (milestone) => milestone[field].length < minCount || milestone[field].length > maxCount,
    );

    expect(invalidMilestones.map(({ id }) => id)).toEqual([]);
  });

  it.each([
    ['en', /fever.*116\s117 straight away/],
    ['nb', /feber.*116\s117 med en gang/],
  ])('states the infant fever rule in %s in every period up to 4 months', (language, pattern) => {
    const matchingMilestones = milestones.filter(({ seekAdvice }) =>
      seekAdvice.some((line) => pattern.test(line[language])),
    );

    expect(matchingMilestones.map(({ id }) => id)).toEqual([1, 2, 3]);
  });
});

describe.each(['en', 'nb'])('milestones.json in %s', (language) => {
  const getTexts = (field) => milestones.map((milestone) => milestone[field][language]);

  it(`limits titles to ${MAX_TITLE_LENGTH} characters`, () => {
    expect(getTexts('title').filter((title) => title.length > MAX_TITLE_LENGTH)).toEqual([]);
  });

  it('words each age range as approximate', () => {
    expect(getTexts('ageRange').filter((text) => !/^(About|Rundt) \d/.test(text))).toEqual([]);
  });

  it('summarises each period in one sentence', () => {
    expect(getTexts('summary').filter((summary) => !/^[^.]+\.$/.test(summary))).toEqual([]);
  });

  it('explains restlessness in a full paragraph', () => {
    const paragraphs = getTexts('restlessness');

    expect(paragraphs.filter((text) => text.length < MIN_PARAGRAPH_LENGTH)).toEqual([]);
  });

  it.each(['Helsedirektoratet', 'Helsenorge'])('names %s in each source line', (name) => {
    expect(getTexts('source').filter((source) => !source.includes(name))).toEqual([]);
  });

  it('names CDC in every period except the newborn one, for which it has no checklist', () => {
    const otherMilestones = milestones.filter(({ source }) => !source[language].includes('CDC'));

    expect(otherMilestones.map(({ id }) => id)).toEqual([1]);
  });

  it('names WHO in the periods that use its ages for sitting, standing and walking', () => {
    const matchingMilestones = milestones.filter(({ source }) => source[language].includes('WHO'));

    expect(matchingMilestones.map(({ id }) => id)).toEqual([6, 7, 8, 9, 10]);
  });

  it('never says what a child should be able to do', () => {
    const lines = milestones
      .flatMap(({ summary, skills, signs }) => [
        summary,
        ...skills.map(({ text }) => text),
        ...signs,
      ])
      .map((line) => line[language]);

    expect(lines.filter((line) => /\b(should|must|bør|burde|skal kunne)\b/i.test(line))).toEqual(
      [],
    );
  });
});
