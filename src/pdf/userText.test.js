import * as fc from 'fast-check';

import { buildCheckupRecord } from '../../test/builders/buildCheckupRecord';
import { buildChild } from '../../test/builders/buildChild';
import { buildDiaryEntry } from '../../test/builders/buildDiaryEntry';
import { buildGrowthEntry } from '../../test/builders/buildGrowthEntry';
import { buildSummaryRecords } from '../../test/builders/buildSummaryRecords';
import { getDocumentText } from '../../test/helpers/readDocument';
import { buildVisitSummary } from '../domain/visitSummary';
import { countCodePoints } from '../utils/text';
import { createDiaryDocument } from './diaryDocument';
import { createVisitSummaryDocument } from './visitSummaryDocument';

const MAX_FILE_NAME_BYTES = 255;
/** Each has a meaning in HTML, i18next, String.replace or a file path. */
const SYNTAX_FRAGMENTS = [
  ...'<>&"\'/\\[]^|%',
  ...['<b>', '</title>', '</head>', '<!--', '&amp;', '{{name}}', '$t(common.save)', '$&', '..'],
];

const singleLineTexts = fc
  .string({ unit: fc.oneof(fc.constantFrom(...SYNTAX_FRAGMENTS), fc.string({ unit: 'binary' })) })
  .map((text) => [...text.replaceAll('\n', ' ')].slice(0, 40).join('').trim())
  .filter(Boolean);

function createDiary(text) {
  return createDiaryDocument({
    child: buildChild({ name: text }),
    entries: [buildDiaryEntry({ title: text, body: `${text}\n${text}\n\n${text}` })],
    part: { number: 100, startDate: '2026-10-30', endDate: '2027-01-08' },
    partCount: 100,
  });
}

function createSummary(text) {
  const child = buildChild({ name: text, expectedBirthDate: '2026-12-11' });
  const records = buildSummaryRecords({
    checkupRecords: [buildCheckupRecord({ questionsText: `${text}\n${text}` })],
    growthEntries: [buildGrowthEntry()],
  });
  return createVisitSummaryDocument(buildVisitSummary({ child, records, now: Date.now() }));
}

function listTags(html) {
  return html.match(/<[^>]*>/g);
}

function assertForTexts(predicate) {
  const examples = [['𠮷'.repeat(40)]];
  fc.assert(fc.property(singleLineTexts, predicate), { seed: 4, numRuns: 300, examples });
}

describe.each([
  ['the diary', createDiary],
  ['the visit summary', createSummary],
])('any user text in %s', (_, createDocument) => {
  it('changes no tag or attribute', () => {
    assertForTexts((text) => {
      const expectedTags = listTags(createDocument('x'.repeat(countCodePoints(text))).html);

      expect(listTags(createDocument(text).html)).toEqual(expectedTags);
    });
  });

  it('reads as typed', () => {
    const fixedTexts = getDocumentText(createDocument('PLACEHOLDER').html).split('PLACEHOLDER');

    assertForTexts((text) => {
      const expectedText = fixedTexts.join(text.replace(/\s+/g, ' '));

      expect(getDocumentText(createDocument(text).html)).toBe(expectedText);
    });
  });

  it('gives a file name of letters, digits, spaces and hyphens', () => {
    assertForTexts((text) => /^[\p{L}\p{M}\p{N} -]+\.pdf$/u.test(createDocument(text).fileName));
  });

  it('gives a file name that is short enough for the file system', () => {
    assertForTexts(
      (text) => Buffer.byteLength(createDocument(text).fileName) <= MAX_FILE_NAME_BYTES,
    );
  });
});
