import * as fc from 'fast-check';

import { parseDecimal } from './parseDecimal';

it.each([
  ['a decimal comma', '3,2', 3.2],
  ['a decimal point', '3.2', 3.2],
  ['zero', '0', 0],
  ['surrounding whitespace', ' 3,2\n', 3.2],
  ['a space before three digits', '3 485', 3485],
  ['a no-break space', '3\u00a0485', 3485],
  ['a narrow no-break space', '12\u202f500,5', 12500.5],
  ['a trailing comma', '52,', 52],
  ['a leading comma', ',9', 0.9],
  ['direction marks', '\u202a3,2\u202c', 3.2],
  ['a zero-width space', '3,2\u200b', 3.2],
  ['full-width digits', '３．２', 3.2],
  ['Arabic digits', '\u0663\u066b\u0662', 3.2],
  ['Persian digits', '\u06f5\u06f2', 52],
])('reads a number with %s', (_, text, expectedNumber) => {
  expect(parseDecimal(text)).toBe(expectedNumber);
});

it.each(['', '  ', '\u00a0', '\u200b'])('returns null for the blank text %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

it.each(['3.2.1', '3 2', '3 4850', '3485 000', '3,,2', ',', '-3', '1e3', '0x10', 'Infinity', '3½'])(
  'returns NaN for %j',
  (text) => {
    expect(parseDecimal(text)).toBeNaN();
  },
);

it('reads any number that Norwegian formatting writes', () => {
  fc.assert(
    fc.property(fc.nat(1e9), (thousandthCount) => {
      const number = thousandthCount / 1000;

      expect(parseDecimal(number.toLocaleString('nb'))).toBe(number);
    }),
    { seed: 1 },
  );
});
