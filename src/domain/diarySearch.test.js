import { getExcerpt, splitSearchTerms } from './diarySearch';

describe('splitSearchTerms', () => {
  it('folds each word', () => {
    expect(splitSearchTerms(' BLÅBÆR \n Øy ')).toEqual(['blåbær', 'øy']);
  });

  it('keeps 20 words of a pasted page', () => {
    expect(splitSearchTerms('word '.repeat(2000))).toHaveLength(20);
  });
});

describe('getExcerpt', () => {
  it.each([
    ['', '', ''],
    ['One line.\n\nAnother.', '', 'One line. Another.'],
    ['a b c d Blåbær f', 'BLÅBÆR', 'a b c d Blåbær f'],
    ['a b c d e f Blåbær h', 'BLÅBÆR', '… c d e f Blåbær h'],
    ['a b c d e f g', 'title', 'a b c d e f g'],
  ])('shortens %j for the search %j to %j', (body, searchText, expectedExcerpt) => {
    expect(getExcerpt(body, searchText)).toBe(expectedExcerpt);
  });

  it('ends after 40 words', () => {
    expect(getExcerpt('word '.repeat(41))).toBe(`${'word '.repeat(40)}…`);
  });
});
