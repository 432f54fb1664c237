import { buildChild } from '../../test/builders/buildChild';
import { formatMeasurement, formatMeasurementAges, formatPercentile } from './formatGrowth';
import { i18n } from './i18n';

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['en', 'weight', 3.485, '3.485\u00a0kg'],
  ['nb', 'weight', 3.485, '3,485\u00a0kg'],
  ['en', 'length', 52, '52\u00a0cm'],
  ['nb', 'head', 36.5, '36,5\u00a0cm'],
])('in %s, formats the %s %d as %s', (language, measure, value, expectedText) => {
  i18n.changeLanguage(language);

  expect(formatMeasurement({ measure, value })).toBe(expectedText);
});

it.each([
  ['en', 0.07, '<0.1'],
  ['en', 0.1, '0.1'],
  ['en', 60.96, '61.0'],
  ['en', 99.9, '99.9'],
  ['en', 99.92, '>99.9'],
  ['nb', 47.19, '47,2'],
  ['nb', 0.07, '<0,1'],
])('in %s, formats the percentile %d as %s', (language, percentile, expectedText) => {
  i18n.changeLanguage(language);

  expect(formatPercentile(percentile)).toBe(expectedText);
});

it.each([
  [null, '2026-06-01', 'At birth'],
  [null, '2026-09-29', '17\u00a0weeks, 1\u00a0day'],
  ['2026-08-10', '2026-06-01', 'At birth\n70 days until the due date'],
  [
    '2026-08-10',
    '2026-09-29',
    '17\u00a0weeks, 1\u00a0day\nCorrected age: 7\u00a0weeks, 1\u00a0day',
  ],
])('with the due date %s, formats the ages on %s', (expectedBirthDate, date, expectedText) => {
  const child = buildChild({ birthDate: '2026-06-01', expectedBirthDate });

  expect(formatMeasurementAges(child, date)).toBe(expectedText);
});
