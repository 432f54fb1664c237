import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildSleepChartRows } from '../../charts/sleepChart';
import { SPACING } from '../../constants/theme';
import { MS_PER_MINUTE } from '../../constants/time';
import { summarizeSleep } from '../../domain/sleepTotals';
import { getWeekRange } from '../../domain/week';
import { useNow } from '../../hooks/useNow';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../i18n/formatDate';
import { formatDuration } from '../../i18n/formatDuration';
import { useGetSleepLogsInRangeQuery } from '../../store/sleepEndpoints';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { LiveRegion } from '../LiveRegion';
import { Notice } from '../Notice';
import { SleepChart } from './SleepChart';

/** The chart of seven days, with buttons that step by week from today back to the birth. */
export function SleepWeekPager({ child }) {
  const { t } = useTranslation();
  const today = useToday();
  const now = useNow(MS_PER_MINUTE);
  const [weekOffset, setWeekOffset] = useState(0);
  const { startDate, endDate } = getWeekRange(today, weekOffset);
  const rangeText = formatDateRange(startDate, endDate, today);
  const query = useGetSleepLogsInRangeQuery({ childId: child.id, startDate, endDate });
  const sleepLogs = query.currentData ?? [];
  const { minutesByDay, averageMinutes } = summarizeSleep(sleepLogs, { startDate, endDate, now });

  function getCaption() {
    if (weekOffset === 0) {
      return t('sleep.chart.lastSevenDays');
    }
    if (averageMinutes !== null) {
      return t('sleep.chart.average', { duration: formatDuration(averageMinutes) });
    }
    return query.currentData && Object.keys(minutesByDay).length === 0 && t('sleep.chart.noSleep');
  }

  return (
    <View>
      {query.isError ? (
        <Notice
          message={t('errors.readTitle')}
          actionLabel={t('common.retry')}
          onAction={query.refetch}
        />
      ) : (
        <SleepChart
          rows={buildSleepChartRows(sleepLogs, { startDate, now })}
          minutesByDay={minutesByDay}
        />
      )}
      <View style={styles.pager}>
        <IconButton
          icon="chevron-left"
          color="sleep"
          label={t('sleep.chart.previous')}
          disabled={startDate <= child.birthDate}
          onPress={() => setWeekOffset(weekOffset + 1)}
        />
        <LiveRegion accessible message={rangeText} style={styles.week}>
          <AppText variant="labelStrong" align="center">
            {rangeText}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {getCaption()}
          </AppText>
        </LiveRegion>
        <IconButton
          icon="chevron-right"
          color="sleep"
          label={t('sleep.chart.next')}
          disabled={weekOffset === 0}
          onPress={() => setWeekOffset(weekOffset - 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.xs,
    marginHorizontal: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  week: { flex: 1 },
});
