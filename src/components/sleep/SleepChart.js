import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatWeekday } from '../../i18n/formatDate';
import { formatDuration } from '../../i18n/formatDuration';
import { formatSleepRange } from '../../i18n/formatLog';
import { AppText } from '../AppText';

const AXIS_LABELS = ['00', '06', '12', '18', '24'];
const BAR_HEIGHT = 13;
const BAR_RADIUS = 5;
const MIN_BAR_WIDTH = 2;
const WEEKDAY_WIDTH = 34;

/** Half the width of an axis label, so that the outer labels are centred on the track's ends. */
const TRACK_INSET = 7;

function toPercent(ratio) {
  return `${ratio * 100}%`;
}

/** Its label is the text equivalent of the bars. */
function ChartRow({ date, bars, totalMinutes }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const isToday = date === today;
  const details = totalMinutes
    ? [formatDuration(totalMinutes), ...bars.map(formatSleepRange)].join(', ')
    : t('sleep.chart.noSleep');

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date, today)}: ${details}`}
      style={styles.row}
    >
      <AppText
        isFixedSize
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'text' : 'textMuted'}
        style={styles.weekday}
      >
        {formatWeekday(date)}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.sleepTint }]}>
        {bars.map(({ start, leftRatio, widthRatio }) => (
          <View
            key={start}
            style={[
              styles.bar,
              { left: toPercent(leftRatio), width: toPercent(widthRatio) },
              { backgroundColor: colors.sleep },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

/** One 24-hour track for each of `rows`, which come from `buildSleepChartRows`. */
export function SleepChart({ rows, minutesByDay }) {
  return (
    <View style={styles.chart}>
      {rows.map((row) => (
        <ChartRow key={row.date} {...row} totalMinutes={minutesByDay[row.date]} />
      ))}
      <View aria-hidden style={styles.axis}>
        {AXIS_LABELS.map((label) => (
          <AppText key={label} isFixedSize variant="caption" color="textMuted">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekday: { width: WEEKDAY_WIDTH },
  track: {
    flex: 1,
    height: BAR_HEIGHT,
    marginHorizontal: TRACK_INSET,
    borderRadius: BAR_RADIUS,
    overflow: 'hidden',
  },
  bar: {
    position: 'absolute',
    minWidth: MIN_BAR_WIDTH,
    height: BAR_HEIGHT,
    borderRadius: BAR_RADIUS,
    opacity: 0.85,
  },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: WEEKDAY_WIDTH,
    marginTop: SPACING.xs,
  },
});
