import { SWATCHES } from './theme';

/** The stones of the logo, from the bottom up, on a 120-unit square. */
export const LOGO_STONES = [
  {
    fill: SWATCHES.blue,
    outline: 'M10 97C10 82 32 76 60 76s50 5 50 20c0 13-22 17-50 17S10 110 10 97Z',
    highlight: 'M22 92c4-5 11-7 18-8',
  },
  {
    fill: SWATCHES.purple,
    outline: 'M24 65c0-13 17-19 38-19 19 0 35 5 35 17 0 11-16 15-37 15-20 0-36-2-36-13Z',
    highlight: 'M34 61c3-4 8-6 14-7',
  },
  {
    fill: SWATCHES.pink,
    outline: 'M35 37c0-10 11-15 24-15 14 0 25 6 25 15 0 8-11 11-25 11-13 0-24-3-24-11Z',
    highlight: 'M43 34c2-3 5-4 9-5',
  },
  { fill: SWATCHES.yellow, outline: 'M49 15c0-7 6-11 13-11s12 5 12 11-6 9-13 9-12-3-12-9Z' },
];
