/** Growth chart geometry, shared by the screen and the visit summary. Paths are SVG path data. */
import { area, line } from 'd3-shape';

import { CURVE_PERCENTILES, listCurveSegments } from './growthCurves';
import {
  buildAgeLabels,
  buildCurveLabels,
  buildDueDateLabel,
  buildValueLabels,
} from './growthLabels';
import { createGrowthScales } from './growthScales';

/** Pairs of indexes into CURVE_PERCENTILES: 3 to 97, and 15 to 85 on top of it. */
const BAND_INDEXES = [
  [0, 4],
  [1, 3],
];
const MAX_SPARSE_POINT_COUNT = 24;
const SPARSE_MARKER_RADIUS_EM = 0.375;
const DENSE_MARKER_RADIUS_EM = 0.1875;

function buildCurves(segments, { scaleAge, scaleValue }) {
  return CURVE_PERCENTILES.map((percentile, index) => {
    const buildPath = line(
      ({ ageDays }) => scaleAge(ageDays),
      ({ values }) => scaleValue(values[index]),
    );
    return { percentile, path: segments.map((segment) => buildPath(segment)).join('') };
  });
}

function buildBandPaths(segments, { scaleAge, scaleValue }) {
  return BAND_INDEXES.map(([lowerIndex, upperIndex]) => {
    const buildPath = area(
      ({ ageDays }) => scaleAge(ageDays),
      ({ values }) => scaleValue(values[lowerIndex]),
      ({ values }) => scaleValue(values[upperIndex]),
    );
    return segments.map((segment) => buildPath(segment)).join('');
  });
}

/** For a child born early, `guidePaths` mark the due date and the break at the second birthday. */
function buildReference(child, segments, scales, fontSize) {
  if (segments.length === 0) {
    return { curves: [], bandPaths: [], guidePaths: [], labels: [] };
  }
  const { plot, scaleAge } = scales;
  const guideAges = child.expectedBirthDate ? segments.map(([sample]) => sample.ageDays) : [];
  const labels = buildCurveLabels(segments.at(-1).at(-1), scales, fontSize);
  if (child.expectedBirthDate) {
    labels.push(buildDueDateLabel(guideAges[0], scales, fontSize));
  }
  return {
    curves: buildCurves(segments, scales),
    bandPaths: buildBandPaths(segments, scales),
    guidePaths: guideAges.map((ageDays) => `M${scaleAge(ageDays)},${plot.top}V${plot.bottom}`),
    labels,
  };
}

/** One path for all circles, so the number of native views does not depend on the point count. */
function buildMarkerPath(points, radius) {
  const buildArc = (deltaX) => `a${radius},${radius} 0 1 0 ${deltaX},0`;
  return points
    .map(({ x, y }) => `M${x - radius},${y}${buildArc(2 * radius)}${buildArc(-2 * radius)}Z`)
    .join('');
}

/**
 * `measurements` are oldest first, and `ageRange` is one of `listAgeRanges`. `points` are the
 * measurements within the range, each with `x` and `y`. A path with nothing to draw is ''.
 */
export function buildGrowthChart({
  child,
  measure,
  measurements,
  ageRange,
  width,
  height,
  fontSize,
}) {
  const { endAgeDays } = ageRange;
  const visibleMeasurements = measurements.filter(({ ageDays }) => ageDays <= endAgeDays);
  const segments = listCurveSegments({ child, measure, endAgeDays });
  const layout = { width, height, fontSize };
  const scales = createGrowthScales({
    measure,
    measurements: visibleMeasurements,
    segments,
    endAgeDays,
    layout,
  });
  const { plot, scaleAge, scaleValue, valueTicks } = scales;
  const reference = buildReference(child, segments, scales, fontSize);
  const points = visibleMeasurements.map((measurement) => ({
    ...measurement,
    x: scaleAge(measurement.ageDays),
    y: scaleValue(measurement.value),
  }));
  const isDense = points.length > MAX_SPARSE_POINT_COUNT;
  const markerRadius = fontSize * (isDense ? DENSE_MARKER_RADIUS_EM : SPARSE_MARKER_RADIUS_EM);

  return {
    ...layout,
    ...reference,
    plot,
    points,
    gridPath: valueTicks
      .map((value) => `M${plot.left},${scaleValue(value)}H${plot.right}`)
      .join(''),
    linePath: line()(points.map(({ x, y }) => [x, y])) ?? '',
    markerPath: buildMarkerPath(points, markerRadius),
    labels: [
      ...buildValueLabels(measure, scales, fontSize),
      ...buildAgeLabels(ageRange, scales, fontSize),
      ...reference.labels,
    ],
  };
}

/** Returns the item of `points` with the least distance to `{ x, y }`; undefined if there is none. */
export function findNearestPoint(points, { x, y }) {
  const distances = points.map((point) => Math.hypot(point.x - x, point.y - y));
  return points[distances.indexOf(Math.min(...distances))];
}
