import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isTimelineCorrected } from '../../domain/correctedAge';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatAge, formatCorrectedAge } from '../../i18n/formatAge';
import { localizeText } from '../../i18n/i18n';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Landscape } from '../illustrations/Landscape';
import { Logo } from '../illustrations/Logo';
import { TextLink } from '../TextLink';
import { WeeklyTip } from './WeeklyTip';

const LOGO_WIDTH_RATIO = 0.24;
const MAX_LOGO_SIZE = 104;

/** `currentMilestone` is undefined from week 260. */
export function AgeCard({ child, today, currentMilestone, onOpenMilestone }) {
  const { t } = useTranslation();
  const ageVariant = useIsNarrowScreen() ? 'headline' : 'title';
  const logoSize = useWindowDimensions().width * LOGO_WIDTH_RATIO;

  return (
    <Card style={styles.card}>
      <View style={styles.scene}>
        <Landscape />
        <View style={styles.text}>
          <AppText variant="label" color="textMuted">
            {t('timeline.childIs', { name: child.name })}
          </AppText>
          <AppText variant={ageVariant}>{formatAge(child.birthDate, today)}</AppText>
          {isTimelineCorrected(child, today) && (
            <AppText variant="label">{formatCorrectedAge(child.expectedBirthDate, today)}</AppText>
          )}
          {currentMilestone && (
            <TextLink
              hasChevron
              label={t('timeline.currentLink', { title: localizeText(currentMilestone.title) })}
              onPress={() => onOpenMilestone(currentMilestone)}
              style={styles.link}
            />
          )}
        </View>
        <Logo size={Math.min(logoSize, MAX_LOGO_SIZE)} />
      </View>
      <WeeklyTip child={child} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  scene: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  text: { flex: 1, alignSelf: 'flex-start', paddingBottom: SPACING.lg },
  link: { marginVertical: -10 },
});
