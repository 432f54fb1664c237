import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '../constants/routes';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { BulletList } from './BulletList';
import { Icon } from './Icon';
import { TextLink } from './TextLink';

/** "When to seek advice": outlined and without accent colour, unlike the other sections. */
export function AdviceCard({ intro, adviceLines }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();

  return (
    <View
      style={[styles.card, { backgroundColor: colors.adviceSurface, borderColor: colors.outline }]}
    >
      <View style={styles.header}>
        <Icon name="stethoscope" />
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('milestone.seekAdvice')}
        </AppText>
      </View>
      <AppText>{intro ?? t('milestone.adviceIntro')}</AppText>
      <BulletList items={adviceLines} />
      <TextLink
        hasChevron
        label={t('urgentHelp.link')}
        onPress={() => navigation.navigate(ROUTES.urgentHelp)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
