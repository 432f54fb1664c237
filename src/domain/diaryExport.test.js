import * as fc from 'fast-check';

import { getPresetRanges, planExportParts, setRangeBound } from './diaryExport';

const NOVEMBER = { startDate: '2026-11-01', endDate: '2026-11-30' };

function buildOutline(photoCounts) {
  return photoCounts.map((photoCount, index) => ({ id: index, date: '2026-11-15', photoCount }));
}

describe('getPresetRanges', () => {
  it.each([
    ['everything', '2023-09-12', '2023-09-12', '2027-03-08'],
    ['firstYear', '2023-09-12', '2023-09-12', '2024-09-12'],
    ['firstYear', '2024-02-29', '2024-02-29', '2025-02-28'],
    ['firstYear', '2026-10-30', '2026-10-30', '2027-03-08'],
    ['thisYear', '2023-09-12', '2027-01-01', '2027-03-08'],
    ['thisYear', '2027-02-01', '2027-02-01', '2027-03-08'],
    ['everything', '2027-03-09', '2027-03-09', '2027-03-09'],
  ])('gives %s for a birth on %s as %s to %s', (name, birthDate, startDate, endDate) => {
    const ranges = getPresetRanges({ birthDate, today: '2027-03-08', outline: [] });

    expect(ranges[name]).toEqual({ startDate, endDate });
  });

  it('extends everything to an entry dated after today', () => {
    const outline = buildOutline([0]);

    const ranges = getPresetRanges({ birthDate: '2026-10-30', today: '2026-11-14', outline });

    expect(ranges.everything.endDate).toBe('2026-11-15');
  });
});

describe('setRangeBound', () => {
  it.each([
    ['startDate', '2026-11-10', '2026-11-10', '2026-11-30'],
    ['endDate', '2026-11-10', '2026-11-01', '2026-11-10'],
    ['startDate', '2026-12-05', '2026-12-05', '2026-12-05'],
    ['endDate', '2026-10-31', '2026-10-31', '2026-10-31'],
  ])('turns November with %s %s into %s to %s', (bound, date, startDate, endDate) => {
    expect(setRangeBound(NOVEMBER, bound, date)).toEqual({ startDate, endDate });
  });
});

describe('planExportParts', () => {
  it('includes both ends of the range', () => {
    const dates = ['2026-10-31', '2026-11-01', '2026-11-30', '2026-12-01'];
    const outline = dates.map((date) => ({ id: date, date, photoCount: 0 }));

    const [part] = planExportParts(outline, NOVEMBER);

    expect(part.entryIds).toEqual(['2026-11-01', '2026-11-30']);
  });

  it.each([
    ['no entries', [], []],
    ['80 photos', Array(8).fill(10), [80]],
    ['80 photos and then text', [...Array(8).fill(10), 0], [80]],
    ['81 photos', [...Array(8).fill(10), 1], [80, 1]],
    ['an entry that would cross the limit', Array(9).fill(9), [72, 9]],
  ])('splits %s into the expected photo counts', (_, photoCounts, expectedCounts) => {
    const parts = planExportParts(buildOutline(photoCounts), NOVEMBER);

    expect(parts.map((part) => part.photoCount)).toEqual(expectedCounts);
  });

  it('splits entries without photos after 400', () => {
    const parts = planExportParts(buildOutline(Array(401).fill(0)), NOVEMBER);

    expect(parts.map((part) => part.entryIds.length)).toEqual([400, 1]);
  });

  it('counts at most one photo for each entry with isCoverPhotoOnly', () => {
    const [part] = planExportParts(buildOutline([10, 0, 1]), {
      ...NOVEMBER,
      isCoverPhotoOnly: true,
    });

    expect(part.photoCount).toBe(2);
  });

  it('gives a single part the dates of the range', () => {
    expect(planExportParts(buildOutline([1]), NOVEMBER)).toMatchObject([NOVEMBER]);
  });

  it('numbers several parts and gives them the dates of their entries', () => {
    const outline = buildOutline(Array(9).fill(10)).map((entry, index) => ({
      ...entry,
      date: `2026-11-1${index}`,
    }));

    expect(planExportParts(outline, NOVEMBER)).toMatchObject([
      { number: 1, startDate: '2026-11-10', endDate: '2026-11-17' },
      { number: 2, startDate: '2026-11-18', endDate: '2026-11-18' },
    ]);
  });

  describe('for any diary', () => {
    const outlines = fc.array(fc.nat(10), { maxLength: 500, size: 'max' }).map(buildOutline);
    const assertForOutlines = (predicate) =>
      fc.assert(fc.property(outlines, predicate), { seed: 80 });

    it('keeps every entry once and in order', () => {
      assertForOutlines((outline) => {
        const entryIds = planExportParts(outline, NOVEMBER).flatMap((part) => part.entryIds);

        expect(entryIds).toEqual(outline.map((entry) => entry.id));
      });
    });

    it('puts at most 80 photos in a part', () => {
      assertForOutlines((outline) =>
        planExportParts(outline, NOVEMBER).every((part) => part.photoCount <= 80),
      );
    });
  });
});
