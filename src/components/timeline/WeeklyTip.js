import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { getWeeklyTip } from '../../domain/timeline';
import { localizeText } from '../../i18n/i18n';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** The lower part of the age card: this week's tip, or the closing message from week 260. */
export function WeeklyTip({ child, today }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tip = getWeeklyTip(child, today);

  const { icon, title, message } = tip
    ? {
        icon: 'lightbulb-on-outline',
        title: t('timeline.tipTitle'),
        message: localizeText(tip.text),
      }
    : {
        icon: 'flag-variant-outline',
        title: t('timeline.completeTitle'),
        message: t('timeline.completeMessage'),
      };

  return (
    <View style={[styles.tip, { backgroundColor: colors.growthTint }]}>
      <Icon name={icon} color="growth" />
      <View style={styles.text}>
        <AppText role="heading" variant="labelStrong" color="growth">
          {title}
        </AppText>
        <AppText variant="label">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tip: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
