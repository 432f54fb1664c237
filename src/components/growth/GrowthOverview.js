import { MEASURES } from '../../domain/growthMeasures';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../i18n/formatDate';
import { formatMeasurement, formatMeasureName } from '../../i18n/formatGrowth';
import { Card } from '../Card';
import { FigureRow } from '../FigureRow';

function buildFigure(child, measure, latestValue, today) {
  if (!latestValue) {
    return { label: formatMeasureName(measure, child, today), value: '–' };
  }
  const { date, value } = latestValue;
  return {
    label: `${formatMeasureName(measure, child, date)}\n${formatShortDate(date, today)}`,
    value: formatMeasurement({ measure, value }),
  };
}

/** The latest value of each measure, above `children`. */
export function GrowthOverview({ child, latestValues, children }) {
  const today = useToday();
  const figures = MEASURES.map((measure) =>
    buildFigure(child, measure, latestValues[measure], today),
  );

  return (
    <Card>
      <FigureRow figures={figures} />
      {children}
    </Card>
  );
}
