import Color from 'color';

import { COLORS } from './theme';

const ACCENTS = ['primary', 'sleep', 'food', 'growth', 'diary', 'error'];
const BACKGROUNDS = [
  'surface',
  'adviceSurface',
  'gradientStart',
  'gradientMiddle',
  'gradientEnd',
  ...ACCENTS.map((accent) => `${accent}Tint`),
];

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'error'].flatMap((foreground) =>
    BACKGROUNDS.map((background) => [foreground, background]),
  ),
  ...ACCENTS.flatMap((accent) => [
    [accent, 'surface'],
    [accent, `${accent}Tint`],
    ['onPrimary', accent],
  ]),
  ['onSnackbar', 'snackbar'],
  ['snackbarAction', 'snackbar'],
];

describe.each(['light', 'dark'])('the %s theme', (colorScheme) => {
  const colors = COLORS[colorScheme];
  const getContrast = ([foreground, background]) =>
    Color(colors[foreground]).contrast(Color(colors[background]));

  it('gives every text pair a contrast of at least 4.5', () => {
    expect(TEXT_PAIRS.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
  });

  it('gives outlines a contrast of at least 3', () => {
    expect(getContrast(['outline', 'surface'])).toBeGreaterThanOrEqual(3);
  });
});

it('defines the same colours in both themes', () => {
  expect(Object.keys(COLORS.dark)).toEqual(Object.keys(COLORS.light));
});
