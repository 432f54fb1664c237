import { countCodePoints, foldText, trimToNull } from './text';

it('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('Åse👶')).toBe(4);
});

it.each([
  [' Åse ', 'åse'],
  ['A\u030Ase', 'åse'],
  ['BLÅBÆR', 'blåbær'],
  ['Anne \u00A0Marie', 'anne marie'],
  ['D’Arcy', "d'arcy"],
  ['D´Arcy', "d'arcy"],
  ['Sa «mamma»', 'sa "mamma"'],
  ['Anne\u2011Lise', 'anne-lise'],
  ['blå\u00adbær', 'blåbær'],
  ['Nora ❤\ufe0f', 'nora ❤'],
])('foldText folds %j to %j', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

it('trimToNull returns null for blank text', () => {
  expect(trimToNull(' \n')).toBeNull();
});
