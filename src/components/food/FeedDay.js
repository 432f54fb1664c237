import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LOG_ICONS } from '../../constants/logIcons';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { getFeedType } from '../../domain/feedLog';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate, formatTime } from '../../i18n/formatDate';
import { formatFeedQuantities } from '../../i18n/formatLog';
import { useDeleteFeedLogMutation } from '../../store/feedEndpoints';
import { joinWithDot } from '../../utils/text';
import { ListCard } from '../ListCard';
import { LogRow } from '../log/LogRow';
import { SectionHeading } from '../SectionHeading';

/** Each field of the log is a prop, so that memo skips a row that a refetch left unchanged. */
const FeedRow = memo(function FeedRow({ child, ...feedLog }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteFeedLog] = useDeleteFeedLogMutation();
  const { id, kind, start, note, isRunning } = feedLog;
  const quantity = isRunning ? t('log.timerRunning') : formatFeedQuantities(feedLog);

  return (
    <LogRow
      child={child}
      start={start}
      icon={LOG_ICONS[getFeedType(kind)]}
      accent="food"
      title={joinWithDot([formatTime(start), t(`food.kinds.${kind}`)])}
      subtitle={joinWithDot([quantity, note])}
      deleteTitle={t('food.deleteTitle')}
      deletedMessage={t('food.deleted')}
      onEdit={() => navigation.navigate(ROUTES.feedForm, { childId: child.id, feedLogId: id })}
      onDelete={() => deleteFeedLog(id).unwrap()}
    />
  );
});

/** `day` comes from `groupFeedPagesByDay`. */
export function FeedDay({ child, day: { date, rows, totals } }) {
  const { t } = useTranslation();
  const today = useToday();
  const feedCount = t('food.feedCount', { count: totals.feedCount });

  return (
    <View style={styles.day}>
      <SectionHeading
        title={formatRelativeDate(date, today)}
        detail={joinWithDot([feedCount, formatFeedQuantities(totals)])}
      />
      <ListCard>
        {rows.map((feedLog) => (
          <FeedRow key={feedLog.id} child={child} {...feedLog} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: SPACING.sm },
});
