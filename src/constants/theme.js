import colorsByScheme from './colors.json';

/** Semantic colours for 'light' and 'dark'. Each accent has a matching `${accent}Tint`. */
export const COLORS = colorsByScheme;

/** The colours of the logo's stones and of child tags. They are the same in both themes. */
export const SWATCHES = {
  pink: '#FF9A9E',
  yellow: '#FFD58A',
  green: '#9BDBB0',
  blue: '#7DB0EC',
  purple: '#B3A6EE',
};

/** The avatar colour of a child who has none. */
export const DEFAULT_SWATCH_NAME = 'blue';

export const ON_SWATCH_COLOR = COLORS.light.onSwatch;
export const HIGHLIGHT_COLOR = COLORS.light.surface;

/** The accent whose text and tint colours stand for a swatch. */
export const SWATCH_ACCENTS = {
  pink: 'diary',
  yellow: 'food',
  green: 'growth',
  blue: 'primary',
  purple: 'sleep',
};

/** Amber: red is reserved for input errors and deletions. */
export const WARNING_ACCENT = 'food';

/** Weights are selected by family: with fontWeight, Android falls back to the system font. */
export const FONTS = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  extraBold: 'Nunito_800ExtraBold',
};

/** Nunito needs a line height of 1.364 times its size; below that, iOS clips the ring of Å. */
export const TYPOGRAPHY = {
  numeral: { fontFamily: FONTS.extraBold, fontSize: 40 },
  display: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 39 },
  title: { fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 33 },
  headline: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 25 },
  bodyStrong: { fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  input: { fontFamily: FONTS.semiBold, fontSize: 16 },
  labelStrong: { fontFamily: FONTS.extraBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.extraBold, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 17 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { field: 12, button: 16, card: 20, overlay: 28, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;
export const MAX_FONT_SCALE = 2;
