import * as fc from 'fast-check';

import { buildChild } from '../../test/builders/buildChild';
import { addCalendarDays } from '../utils/calendarDate';
import { listAgeRanges } from './growthAgeRanges';
import { buildGrowthChart, findNearestPoint } from './growthChart';

const CHILD = buildChild();
const AGE_RANGES = listAgeRanges(CHILD, []);

function buildChart(overrides) {
  return buildGrowthChart({
    child: CHILD,
    measure: 'weight',
    measurements: [],
    ageRange: AGE_RANGES[0],
    width: 326,
    height: 290,
    fontSize: 12,
    ...overrides,
  });
}

function listLabels(chart, anchor) {
  return chart.labels.filter((label) => label.anchor === anchor);
}

function listLabelTexts(chart, anchor) {
  return listLabels(chart, anchor).map(({ text }) => text);
}

it('labels five curves', () => {
  expect(listLabelTexts(buildChart(), 'start')).toEqual(['3', '15', '50', '85', '97']);
});

it('labels the value axis with its unit and round values', () => {
  expect(listLabelTexts(buildChart(), 'end')).toEqual(['kg', '2', '3', '4', '5', '6', '7', '8']);
});

it.each([
  [0, ['Birth', '4 wk', '8 wk', '12 wk']],
  [1, ['Birth', '3 mo', '6 mo', '9 mo', '12 mo']],
  [2, ['Birth', '6 mo', '12 mo', '18 mo', '24 mo']],
  [3, ['Birth', '1 yr', '2 yr', '3 yr', '4 yr', '5 yr']],
])('labels the age axis of range %i', (rangeIndex, expectedTexts) => {
  const chart = buildChart({ ageRange: AGE_RANGES[rangeIndex] });

  expect(listLabelTexts(chart, 'middle')).toEqual(expectedTexts);
});

it('has empty paths without measurements', () => {
  expect(buildChart()).toMatchObject({ points: [], linePath: '', markerPath: '' });
});

it('omits a measurement after the end of the range', () => {
  expect(buildChart({ measurements: [{ ageDays: 93, value: 6 }] }).points).toEqual([]);
});

it('keeps the curve labels a line apart when an outlier compresses the curves', () => {
  const labels = listLabels(buildChart({ measurements: [{ ageDays: 3, value: 40 }] }), 'start');

  const gaps = labels.slice(1).map(({ y }, index) => Math.round(labels[index].y - y));

  expect(gaps).toEqual([12, 12, 12, 12]);
});

describe('for any child, range and size', () => {
  const dueDateArbitrary = fc
    .integer({ min: 22, max: 126 })
    .map((daysEarly) => addCalendarDays(CHILD.birthDate, daysEarly));
  const measurementArbitrary = fc.record({
    ageDays: fc.nat(1826),
    value: fc.integer({ min: 300, max: 40_000 }).map((grams) => grams / 1000),
  });
  const chartArbitrary = fc
    .record({
      child: fc
        .record({
          sex: fc.constantFrom('girl', 'boy', 'unstated'),
          expectedBirthDate: fc.option(dueDateArbitrary, { freq: 2 }),
        })
        .map(buildChild),
      measurements: fc.array(measurementArbitrary),
      ageRange: fc.constantFrom(...AGE_RANGES),
      width: fc.integer({ min: 200, max: 900 }),
      height: fc.integer({ min: 150, max: 600 }),
    })
    .map(buildChart);

  function assertForCharts(predicate) {
    fc.assert(fc.property(chartArbitrary, predicate), { seed: 1, numRuns: 300 });
  }

  function isInside({ x, y }, { left, right, top, bottom }) {
    return x >= left && x <= right && y >= top && y <= bottom;
  }

  it('keeps every point inside the plot', () => {
    assertForCharts(({ points, plot }) => points.every((point) => isInside(point, plot)));
  });

  it('keeps every label inside the chart', () => {
    assertForCharts(({ labels, width, height, fontSize }) =>
      labels.every((label) =>
        isInside(label, { left: 0, right: width, top: fontSize, bottom: height }),
      ),
    );
  });

  it('has only finite coordinates in its paths', () => {
    assertForCharts((chart) => !/NaN|Infinity|undefined/.test(JSON.stringify(chart)));
  });
});

describe('findNearestPoint', () => {
  const measurements = [
    { ageDays: 42, value: 4.5 },
    { ageDays: 42, value: 4.58 },
  ];

  it.each([
    [290, 4.5],
    [0, 4.58],
  ])('of two points on one day, a tap at y = %i selects %d kg', (y, expectedValue) => {
    const { points } = buildChart({ measurements });

    expect(findNearestPoint(points, { x: 150, y }).value).toBe(expectedValue);
  });
});
