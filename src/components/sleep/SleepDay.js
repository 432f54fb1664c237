import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LOG_ICONS } from '../../constants/logIcons';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { MS_PER_MINUTE } from '../../constants/time';
import { countMinutesBetween } from '../../domain/logTime';
import { isDaytimeSleep } from '../../domain/sleepLog';
import { sumSleepMinutesByDay } from '../../domain/sleepTotals';
import { useNow } from '../../hooks/useNow';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../i18n/formatDate';
import { formatDuration } from '../../i18n/formatDuration';
import { formatSleepRange } from '../../i18n/formatLog';
import { useDeleteSleepLogMutation } from '../../store/sleepEndpoints';
import { joinWithDot } from '../../utils/text';
import { Footnote } from '../Footnote';
import { ListCard } from '../ListCard';
import { LogRow } from '../log/LogRow';
import { SectionHeading } from '../SectionHeading';

/** A component of its own, so that a running timer updates the total without rendering the rows. */
function SleepDayHeading({ date, rangeLogs }) {
  const today = useToday();
  const now = useNow(MS_PER_MINUTE);
  const minutes = sumSleepMinutesByDay(rangeLogs, now)[date];

  return (
    <SectionHeading
      title={formatRelativeDate(date, today)}
      detail={minutes && formatDuration(minutes)}
    />
  );
}

/** Each field of the log is a prop, so that memo skips a row that a refetch left unchanged. */
const SleepRow = memo(function SleepRow({ child, ...sleepLog }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteSleepLog] = useDeleteSleepLogMutation();
  const { id, start, end, note } = sleepLog;
  const isDaytime = isDaytimeSleep(sleepLog);
  const duration = end ? formatDuration(countMinutesBetween(start, end)) : t('log.timerRunning');

  return (
    <LogRow
      child={child}
      start={start}
      icon={isDaytime ? LOG_ICONS.daytimeSleep : LOG_ICONS.sleep}
      accent={isDaytime ? 'food' : 'sleep'}
      title={formatSleepRange(sleepLog)}
      subtitle={joinWithDot([duration, note])}
      deleteTitle={t('sleep.deleteTitle')}
      deletedMessage={t('sleep.deleted')}
      onEdit={() => navigation.navigate(ROUTES.sleepForm, { childId: child.id, sleepLogId: id })}
      onDelete={() => deleteSleepLog(id).unwrap()}
    />
  );
});

/** `day` comes from `groupSleepPagesByDay`. */
export function SleepDay({ child, day: { date, rows, rangeLogs } }) {
  const { t } = useTranslation();

  return (
    <View style={styles.day}>
      <SleepDayHeading date={date} rangeLogs={rangeLogs} />
      {rows.length === 0 ? (
        <Footnote text={t('sleep.nightBefore')} />
      ) : (
        <ListCard>
          {rows.map((sleepLog) => (
            <SleepRow key={sleepLog.id} child={child} {...sleepLog} />
          ))}
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: SPACING.sm },
});
