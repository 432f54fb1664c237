import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MILESTONE_APPEARANCE } from '../../constants/milestoneAppearance';
import { SPACING } from '../../constants/theme';
import { MILESTONE_COUNT } from '../../domain/timeline';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatDateRange } from '../../i18n/formatDate';
import { localizeText } from '../../i18n/i18n';
import { joinWithComma } from '../../utils/text';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { ProgressRow } from '../ProgressRow';
import { Tag } from '../Tag';
import { TimelineRail } from './TimelineRail';

export function MilestoneRow({ period, today, onPress }) {
  const { t } = useTranslation();
  const { milestone, state, daysUntil, daysLeft, dayCount } = period;
  const isCurrent = state === 'current';
  const isCompact = useIsNarrowScreen() || state === 'past';

  const title = localizeText(milestone.title);
  const dateRange = formatDateRange(period.startDate, period.endDate, today);
  const stateLabel =
    state === 'upcoming' ? t('common.inDays', { count: daysUntil }) : t(`timeline.states.${state}`);
  const daysLeftLabel = isCurrent && t('timeline.daysLeft', { count: daysLeft });

  return (
    <View style={styles.row}>
      <TimelineRail
        state={state}
        isFirst={milestone.id === 1}
        isLast={milestone.id === MILESTONE_COUNT}
      />
      <Card
        aria-label={joinWithComma([title, dateRange, stateLabel, daysLeftLabel])}
        accessibilityHint={t('timeline.openHint')}
        borderAccent={isCurrent && 'primary'}
        onPress={onPress}
        style={[styles.card, isCompact && styles.compactCard]}
      >
        <View style={styles.summary}>
          <IconBadge {...MILESTONE_APPEARANCE[milestone.id]} size={isCompact ? 32 : 40} />
          <View style={styles.columns}>
            <View style={styles.titleColumn}>
              <AppText variant={isCompact ? 'labelStrong' : 'bodyStrong'}>{title}</AppText>
            </View>
            {isCurrent ? (
              <Tag label={stateLabel} />
            ) : (
              <AppText variant="caption" color="textMuted">
                {stateLabel}
              </AppText>
            )}
            <AppText
              variant={isCompact ? 'caption' : 'label'}
              color="textMuted"
              style={styles.dateRange}
            >
              {dateRange}
            </AppText>
          </View>
        </View>
        {isCurrent && <ProgressRow progress={1 - daysLeft / dayCount} label={daysLeftLabel} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  card: { flex: 1, gap: SPACING.sm, marginVertical: SPACING.xs, padding: SPACING.md },
  compactCard: { paddingVertical: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  titleColumn: { flexShrink: 1 },
  dateRange: { width: '100%' },
});
