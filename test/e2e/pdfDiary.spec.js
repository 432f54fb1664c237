import { createDiaryDocument } from '../../src/pdf/diaryDocument';
import { addCalendarDays } from '../../src/utils/calendarDate';
import { drawJpeg } from '../browser/drawJpeg';
import { expect, test } from '../browser/fixtures';
import { PRINT_SCALES, printPdf } from '../browser/printPdf';
import { buildChild } from '../builders/buildChild';
import { buildDiaryEntry } from '../builders/buildDiaryEntry';

const LANDSCAPE = { width: 1000, height: 750 };
const PORTRAIT = { width: 750, height: 1000 };
const PANORAMA = { width: 1000, height: 200 };
const PHOTO_SETS = [
  ...[1, 2, 3, 10].flatMap((count) => [Array(count).fill(LANDSCAPE), Array(count).fill(PORTRAIT)]),
  [PORTRAIT, LANDSCAPE, LANDSCAPE],
  [LANDSCAPE, PORTRAIT, PANORAMA, PORTRAIT, LANDSCAPE],
];
const LONGEST_NAME = 'Ingeborg Marie Alexandra Østensjø-Bråten';
const LONGEST_TEXT = 'Blåbær på skjea og i håret, sa mormor. '.repeat(128).padEnd(5000, '!');
const PART = { number: 1, startDate: '2026-10-30', endDate: '2027-01-08' };

async function buildPhotoEntries(page) {
  const entries = [];
  for (const [entryIndex, sizes] of PHOTO_SETS.entries()) {
    const photos = await Promise.all(
      sizes.map((size, index) => drawJpeg(page, { ...size, hue: entryIndex * 70 + index * 33 })),
    );
    const date = addCalendarDays('2026-10-30', entryIndex * 7);
    const milestoneId = entryIndex % 3 || null;
    entries.push(buildDiaryEntry({ title: `Entry ${entryIndex}`, date, milestoneId, photos }));
  }
  return entries;
}

for (const [platform, scale] of Object.entries(PRINT_SCALES)) {
  test.describe(`the diary printed at the scale of ${platform}`, () => {
    function printDiary(page, { entries, child = buildChild() }) {
      const { html } = createDiaryDocument({ child, entries, part: PART, partCount: 1 });
      return printPdf(page, html, { scale, path: test.info().outputPath('diary.pdf') });
    }

    test('has a cover of its own with a 40-character name and the range', async ({ page }) => {
      const child = buildChild({ name: LONGEST_NAME });

      const pages = await printDiary(page, { child, entries: [buildDiaryEntry()] });

      expect(pages.map(({ text }) => text)).toEqual([
        `DIARY ${LONGEST_NAME} 30 October 2026 – 8 January 2027`,
        'January 2027 A real smile 5 January 2027 · 9 weeks old Right after the morning feed.',
      ]);
    });

    // A photo that is split over two pages is drawn on both.
    test('draws each photo once, in order', async ({ page }) => {
      const pages = await printDiary(page, { entries: await buildPhotoEntries(page) });

      expect(pages.flatMap(({ imageSizes }) => imageSizes)).toEqual(
        PHOTO_SETS.flat().map(({ width, height }) => `${width}x${height}`),
      );
    });

    test('keeps a short text on the page of its photo', async ({ page }) => {
      const photos = [await drawJpeg(page, { ...LANDSCAPE, hue: 0 })];
      const entries = Array(4).fill(buildDiaryEntry({ body: LONGEST_TEXT.slice(0, 500), photos }));

      const pages = await printDiary(page, { entries });

      expect(pages.map(({ text }) => text.split('A real smile').length - 1)).toEqual([
        0, 1, 1, 1, 1,
      ]);
    });

    test('has no blank page', async ({ page }) => {
      const photo = await drawJpeg(page, { ...PORTRAIT, hue: 0 });
      const entries = [
        buildDiaryEntry({ title: 'W'.repeat(100), body: 'W'.repeat(200), photos: [photo] }),
        buildDiaryEntry({ body: `First${'\n'.repeat(300)}Last` }),
        buildDiaryEntry({ body: LONGEST_TEXT, photos: [photo, { ...LANDSCAPE, base64: null }] }),
        ...(await buildPhotoEntries(page)),
      ];

      const pages = await printDiary(page, { entries });

      expect(pages).not.toContainEqual({ text: '', imageSizes: [] });
    });

    test('keeps all of a 5,000-character text', async ({ page }) => {
      const pages = await printDiary(page, { entries: [buildDiaryEntry({ body: LONGEST_TEXT })] });

      expect(pages.map(({ text }) => text).join(' ')).toContain(LONGEST_TEXT);
    });

    // The PDF reader leaves out text that lies beyond the edge of the page.
    test('wraps a 600-letter word', async ({ page }) => {
      const word = 'Hurra'.repeat(120);

      const pages = await printDiary(page, { entries: [buildDiaryEntry({ body: word })] });

      expect(pages[1].text.replaceAll(' ', '')).toContain(word);
    });

    test('never ends a page with a heading', async ({ page }) => {
      const entries = Array.from({ length: 80 }, (_, index) =>
        buildDiaryEntry({ body: `${'A line\n'.repeat(8 + (index % 11))}A line` }),
      );

      const [, ...pages] = await printDiary(page, { entries });

      expect(pages.filter(({ text }) => !text.endsWith('A line'))).toEqual([]);
    });
  });
}
