import * as fc from 'fast-check';

import { layOutPhotos } from './photoLayout';

const LANDSCAPE = { width: 2048, height: 1536 };
const PORTRAIT = { width: 1536, height: 2048 };
const TOLERANCE = 1e-9;

function areSeparate(first, second) {
  return first.left + first.width < second.left || first.top + first.height < second.top;
}

it.each([
  [0, LANDSCAPE, []],
  [1, PORTRAIT, [1]],
  [2, LANDSCAPE, [2]],
  [3, PORTRAIT, [3]],
  [4, LANDSCAPE, [2, 2]],
  [10, LANDSCAPE, [3, 2, 3, 2]],
  [10, PORTRAIT, [3, 4, 3]],
])('puts %i photos of %j in rows of %j', (photoCount, size, expectedCounts) => {
  const rows = layOutPhotos(Array(photoCount).fill(size));

  expect(rows.map((row) => row.frames.length)).toEqual(expectedCounts);
});

it('limits the height of a single photo', () => {
  expect(layOutPhotos([PORTRAIT])[0].frames).toEqual([
    { photo: PORTRAIT, left: 0, top: 0, width: 0.375, height: 0.5 },
  ]);
});

it('makes the first of three landscape photos twice as wide as the others', () => {
  const [{ frames }] = layOutPhotos([LANDSCAPE, LANDSCAPE, LANDSCAPE]);

  expect(frames.map((frame) => frame.width.toFixed(2))).toEqual(['0.66', '0.32', '0.32']);
});

it('gives a panorama a row of its own', () => {
  const rows = layOutPhotos([{ width: 2048, height: 400 }, LANDSCAPE, LANDSCAPE]);

  expect(rows.map((row) => row.frames.length)).toEqual([1, 2]);
});

describe('for any photos', () => {
  const sides = fc.integer({ min: 1, max: 2048 });
  const photoLists = fc.array(fc.record({ width: sides, height: sides }), { maxLength: 10 });

  function assertForPhotos(predicate) {
    fc.assert(fc.property(photoLists, predicate), { seed: 10, numRuns: 2000 });
  }

  function assertForFrames(isValid) {
    assertForPhotos((photos) =>
      layOutPhotos(photos).every((row) => row.frames.every((frame) => isValid(frame, row))),
    );
  }

  it('keeps their order', () => {
    assertForPhotos((photos) => {
      const frames = layOutPhotos(photos).flatMap((row) => row.frames);

      expect(frames.map((frame) => frame.photo)).toEqual(photos);
    });
  });

  it('keeps their aspect ratios', () => {
    assertForFrames(
      ({ photo, width, height }) =>
        Math.abs(width / height - photo.width / photo.height) < TOLERANCE,
    );
  });

  it('keeps each within the text width', () => {
    assertForFrames(
      ({ left, width }) => left > -TOLERANCE && width > 0 && left + width < 1 + TOLERANCE,
    );
  });

  it('keeps each within the height of its row', () => {
    assertForFrames(({ top, height }, row) => top + height < row.height + TOLERANCE);
  });

  it('lets none overlap', () => {
    assertForFrames((frame, { frames }) =>
      frames.slice(frames.indexOf(frame) + 1).every((laterFrame) => areSeparate(frame, laterFrame)),
    );
  });
});
