import { createFileName } from './createFileName';

it.each([
  ['Åse Østensjø-Bråten', 'Diary Åse Østensjø-Bråten.pdf'],
  ['A\u030ase', 'Diary Åse.pdf'],
  ['Čáhppes 美咲 आरव', 'Diary Čáhppes 美咲 आरव.pdf'],
  ['Nora/Emil', 'Diary Nora Emil.pdf'],
  ['../Nora', 'Diary Nora.pdf'],
  ['[Nora]\u00a0^|100%?', 'Diary Nora 100.pdf'],
  ['Sa <mamma> & lo <3', 'Diary Sa mamma lo 3.pdf'],
  ['👶❤️', 'Diary.pdf'],
  [null, 'Diary.pdf'],
])('names the file for %j %j', (name, expectedFileName) => {
  expect(createFileName(['Diary', name])).toBe(expectedFileName);
});
