import { parseMeasurement } from './parseMeasurement';

it.each([
  '3,485',
  '3.485',
  '3485',
  '3 485',
  '3\u00a0485\u00a0g',
  '3485g',
  '3485 gr.',
  '3485 gram ',
  '3.485 g',
  '3,485 grams',
  '3,485 KG',
  '3,485 kilo',
  '3485,',
  '\u200e3485 g\u200e',
])('reads the weight %j as 3.485 kg', (text) => {
  expect(parseMeasurement('weight', text).value).toBe(3.485);
});

it.each(['104', '104,', '104,0', '104 cm', '104cm.', '1,04', '1.04 m', '1,04 meter', '1040 mm'])(
  'reads the length %j as 104 cm',
  (text) => {
    expect(parseMeasurement('length', text).value).toBe(104);
  },
);

it.each([
  ['weight', '0,3', 0.3],
  ['weight', '40', 40],
  ['weight', '300', 0.3],
  ['weight', '40 000', 40],
  ['length', '30', 30],
  ['length', '130', 130],
  ['head', '25', 25],
  ['head', '60', 60],
])('accepts the %s limit %s', (measure, text, expectedValue) => {
  expect(parseMeasurement(measure, text).value).toBe(expectedValue);
});

it.each([
  ['weight', '0'],
  ['weight', '0,299'],
  ['weight', '40,001'],
  ['weight', '299'],
  ['weight', '40001'],
  ['weight', '3485 kg'],
  ['weight', '3,5 g'],
  ['length', '29,9'],
  ['length', '130,1'],
  ['length', '520'],
  ['length', '1,04 cm'],
  ['head', '24,9'],
  ['head', '60,1'],
])('reports the %s %s as out of range', (measure, text) => {
  expect(parseMeasurement(measure, text)).toEqual({ value: null, errorCode: 'outOfRange' });
});

it.each([
  ['weight', '3.2.1'],
  ['weight', '3 2'],
  ['weight', 'kg'],
  ['weight', '7 lb'],
  ['weight', '3 kg 485 g'],
  ['weight', '35 cm'],
  ['weight', '3,5-3,6'],
  ['length', '35 in'],
  ['length', '35"'],
])('reports the %s %s as an invalid format', (measure, text) => {
  expect(parseMeasurement(measure, text)).toEqual({ value: null, errorCode: 'invalidFormat' });
});

it('returns null without an error for a blank field', () => {
  expect(parseMeasurement('weight', ' ')).toEqual({ value: null, isConverted: false });
});

it.each([
  ['3485', true],
  ['3,4856', true],
  ['3,485', false],
  ['3,485 kg', false],
])('sets isConverted for %s to %s', (text, isConverted) => {
  expect(parseMeasurement('weight', text).isConverted).toBe(isConverted);
});
