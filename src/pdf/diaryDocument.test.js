import { buildChild } from '../../test/builders/buildChild';
import { buildDiaryEntry } from '../../test/builders/buildDiaryEntry';
import { getDocumentText, listSectionHeadings } from '../../test/helpers/readDocument';
import { i18n } from '../i18n/i18n';
import { createDiaryDocument } from './diaryDocument';

const PART = { number: 2, startDate: '2026-10-30', endDate: '2027-01-08' };

function createDocument({ entries = [{}], name = 'Åse', ...overrides } = {}) {
  return createDiaryDocument({
    child: buildChild({ name }),
    entries: entries.map(buildDiaryEntry),
    part: PART,
    partCount: 1,
    ...overrides,
  });
}

function renderText(options) {
  return getDocumentText(createDocument(options).html);
}

afterEach(() => i18n.changeLanguage('en'));

it.each([
  [{}, 'Diary Åse 30 October 2026 – 8 January 2027 January 2027'],
  [{ partCount: 3 }, 'Diary Åse 30 October 2026 – 8 January 2027 Part 2 of 3'],
  [{ part: { ...PART, startDate: '2027-01-08' } }, 'Diary Åse 8 January 2027 January 2027'],
])('writes the cover for %j as %j', (options, expectedText) => {
  expect(renderText(options)).toContain(expectedText);
});

it.each([
  ['en', 'A real smile 5 January 2027 · 9 weeks old The first weeks Right after'],
  ['nb', 'A real smile 5. januar 2027 · 9 uker gammel De første ukene Right after'],
])('gives an entry its date, age and milestone in %s', (language, expectedText) => {
  i18n.changeLanguage(language);

  expect(renderText({ entries: [{ milestoneId: 1 }] })).toContain(expectedText);
});

it('shows the date once for an entry without a title', () => {
  const text = renderText({ entries: [{ title: '', date: '2026-12-24' }] });

  expect(text).toContain('2027 December 2026 24 December 2026 7 weeks old');
});

it('has one heading for each month', () => {
  const entries = ['2026-11-01', '2026-11-30', '2027-01-05'].map((date) => ({ date }));

  const { html } = createDocument({ entries });

  expect(listSectionHeadings(html)).toEqual(['November 2026', 'January 2027']);
});

it('prints angle brackets and ampersands as typed in name, title and body', () => {
  const typedText = 'Sa <mamma> & lo <3';

  const text = renderText({ name: typedText, entries: [{ title: typedText, body: typedText }] });

  expect(text.match(/Sa <mamma> & lo <3/g)).toHaveLength(3);
});

it('refers to no URL except inline photos', () => {
  const photos = [{ width: 4, height: 3, base64: 'AAAA' }];

  const { html } = createDocument({ entries: [{ photos }] });

  expect(html.match(/(src=|href=|url\(|@import)\S*/g)).toEqual([
    'src="data:image/jpeg;base64,AAAA"',
  ]);
});

it.each([
  ['en', 1, 'Diary Åse 2026-10-30 to 2027-01-08.pdf'],
  ['nb', 3, 'Dagbok Åse 2026-10-30 til 2027-01-08 Del 2 av 3.pdf'],
])('names the file in %s with partCount %i', (language, partCount, expectedFileName) => {
  i18n.changeLanguage(language);

  expect(createDocument({ partCount }).fileName).toBe(expectedFileName);
});
