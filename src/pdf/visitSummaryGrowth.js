import { getDefaultAgeRange } from '../charts/growthAgeRanges';
import { buildGrowthChart } from '../charts/growthChart';
import { isGrowthCorrected } from '../domain/correctedAge';
import { isAfterReference, listMeasurements } from '../domain/growthMeasurements';
import { MEASURES } from '../domain/growthMeasures';
import { formatDateAs } from '../i18n/formatDate';
import { formatMeasurement, formatMeasureName, formatPercentileLabel } from '../i18n/formatGrowth';
import { i18n } from '../i18n/i18n';
import { joinWithDot } from '../utils/text';
import { css, html } from './html';

const CHART_LAYOUT = { width: 320, height: 200, fontSize: 11 };

export const GROWTH_STYLES = css`
  figure,
  .growth-notes {
    padding-top: 0.5rem;
  }
  figure h3 {
    font-size: 1rem;
  }
  .measurement {
    color: var(--growth);
  }
  .chart {
    width: 100%;
    margin-top: 0.25rem;
    fill: none;
    font-size: ${CHART_LAYOUT.fontSize}px;
    stroke-linejoin: round;
  }
  .chart text {
    fill: var(--textMuted);
  }
  .grid {
    stroke: var(--divider);
  }
  .band {
    fill: var(--growth);
    fill-opacity: 0.1;
  }
  .guide {
    stroke: var(--outline);
    stroke-dasharray: 3 3;
  }
  .curve {
    stroke: var(--growth);
    stroke-width: 0.5;
  }
  .percentile-50 {
    stroke-width: 1.25;
  }
  .line {
    stroke: var(--primary);
    stroke-width: 2;
  }
  .markers {
    fill: var(--primary);
  }
`;

function renderChart(chart, title) {
  return html`
    <svg
      class="chart"
      viewBox="0 0 ${chart.width} ${chart.height}"
      role="img"
      aria-label="${title}"
    >
      <path class="grid" d="${chart.gridPath}" />
      ${chart.bandPaths.map((path) => html`<path class="band" d="${path}" />`)}
      ${chart.guidePaths.map((path) => html`<path class="guide" d="${path}" />`)}
      ${chart.curves.map(({ percentile, path }) => html`<path class="curve percentile-${percentile}" d="${path}" />`)}
      ${chart.labels.map(
        ({ text, x, y, anchor }) =>
          html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
      )}
      <path class="line" d="${chart.linePath}" />
      <path class="markers" d="${chart.markerPath}" />
    </svg>
  `;
}

/** `measurements` are those of one measure, oldest first. */
function renderFigure(child, measurements, ageRange) {
  const { measure, date, value, percentile, isOutlier } = measurements.at(-1);
  const name = formatMeasureName(measure, child, date);
  const chart = buildGrowthChart({ child, measure, measurements, ageRange, ...CHART_LAYOUT });
  const details = joinWithDot([
    formatPercentileLabel(percentile),
    formatDateAs(date, 'shortWithYear'),
    isOutlier && i18n.t('growth.checkMeasurement'),
  ]);

  return html`
    <figure>
      <figcaption>
        <h3>${name} <span class="measurement">${formatMeasurement({ measure, value })}</span></h3>
        <p>${details}</p>
      </figcaption>
      ${renderChart(chart, i18n.t('visitSummary.chartLabel', { measure: name }))}
    </figure>
  `;
}

function listNoteKeys(child, latestMeasurements, today) {
  if (child.sex === 'unstated') {
    return ['noPercentile.unstatedSex'];
  }
  const hasReferenceEnded = latestMeasurements.some(({ date }) => isAfterReference(child, date));
  return [
    child.expectedBirthDate && 'notes.shiftedCurves',
    child.expectedBirthDate && !isGrowthCorrected(child, today) && 'notes.correctionStep',
    hasReferenceEnded && 'noPercentile.afterReference',
    latestMeasurements.some(({ measure }) => measure === 'head') && 'notes.headReference',
    'chart.curvesDescription',
    'notes.credit',
  ].filter(Boolean);
}

/** Shows the latest value and the chart of each measure that has one, two in a row, then the notes. */
export function renderGrowthSection({ child, growthEntries, today }) {
  if (growthEntries.length === 0) {
    return null;
  }
  const ageRange = getDefaultAgeRange(child, growthEntries, today);
  const series = MEASURES.map((measure) => listMeasurements(child, growthEntries, measure)).filter(
    (measurements) => measurements.length > 0,
  );
  const latestMeasurements = series.map((measurements) => measurements.at(-1));
  const notes = listNoteKeys(child, latestMeasurements, today).map(
    (key) =>
      html`<p class="note section-note">${i18n.t(`growth.${key}`, { name: child.name })}</p>`,
  );
  const cells = [
    ...series.map((measurements) => renderFigure(child, measurements, ageRange)),
    html`<div class="growth-notes">${notes}</div>`,
  ];

  return html`
    <section class="unbreakable">
      <h2>${i18n.t('growth.title')}</h2>
      <div class="columns">${cells.slice(0, 2)}</div>
    </section>
    <div class="columns unbreakable">${cells.slice(2)}</div>
  `;
}
