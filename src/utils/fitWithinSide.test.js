import { fitWithinSide } from './fitWithinSide';

it.each([
  ['scales a landscape photo by its width', [4000, 3000], [2048, 1536]],
  ['scales a portrait photo by its height', [3000, 4000], [1536, 2048]],
  ['keeps the size of a small photo', [800, 600], [800, 600]],
  ['rounds to whole pixels', [3000, 2000], [2048, 1365]],
  ['keeps the shorter side at least 1 px', [10000, 1], [2048, 1]],
])('%s', (_title, [width, height], [expectedWidth, expectedHeight]) => {
  expect(fitWithinSide({ width, height }, 2048)).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
