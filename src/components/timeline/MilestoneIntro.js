import { StyleSheet, View } from 'react-native';

import { MILESTONE_APPEARANCE } from '../../constants/milestoneAppearance';
import { RADIUS, SPACING } from '../../constants/theme';
import { getMilestoneWindow } from '../../domain/timeline';
import { useSurfaceStyle } from '../../hooks/useSurfaceStyle';
import { useToday } from '../../hooks/useToday';
import { formatDateRange } from '../../i18n/formatDate';
import { localizeText } from '../../i18n/i18n';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';
import { CorrectedAgeNotice } from './CorrectedAgeNotice';

export function MilestoneIntro({ child, milestone }) {
  const today = useToday();
  const surfaceStyle = useSurfaceStyle();
  const { startDate, endDate } = getMilestoneWindow(child, milestone);

  return (
    <>
      <View style={styles.row}>
        <View style={[styles.iconRing, surfaceStyle]}>
          <IconBadge {...MILESTONE_APPEARANCE[milestone.id]} size={64} />
        </View>
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {localizeText(milestone.title)}
          </AppText>
          <AppText variant="label" color="textMuted">
            {localizeText(milestone.ageRange)}
          </AppText>
          <AppText variant="label" color="textMuted">
            {formatDateRange(startDate, endDate, today)}
          </AppText>
        </View>
      </View>
      <AppText style={styles.summary}>{localizeText(milestone.summary)}</AppText>
      <CorrectedAgeNotice child={child} date={startDate} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  iconRing: { padding: 6, borderRadius: RADIUS.pill },
  text: { flex: 1 },
  summary: { paddingHorizontal: SPACING.xs },
});
