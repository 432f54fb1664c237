import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isTimelineCorrected } from '../../domain/correctedAge';
import { formatAgeCaption, formatCorrectedAge } from '../../i18n/formatAge';
import { localizeText } from '../../i18n/i18n';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Dialog } from '../overlay/Dialog';
import { Tag } from '../Tag';
import { CelebrationScene } from './CelebrationScene';

export function CelebrationDialog({ child, milestone, today, onRead, onClose }) {
  const { t } = useTranslation();
  const intro = t('celebration.intro', { name: child.name });

  const footer = (
    <View style={styles.footer}>
      <Button label={t('celebration.read')} onPress={onRead} />
      <Button variant="text" label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <Dialog label={intro} footer={footer} onClose={onClose}>
      <CelebrationScene />
      <View style={styles.content}>
        <AppText variant="label" color="textMuted" align="center">
          {intro}
        </AppText>
        <AppText role="heading" variant="title" align="center">
          {localizeText(milestone.title)}
        </AppText>
        <View style={styles.tags}>
          <Tag label={formatAgeCaption(child.birthDate, today)} />
          {isTimelineCorrected(child, today) && (
            <Tag accent="growth" label={formatCorrectedAge(child.expectedBirthDate, today)} />
          )}
        </View>
        <AppText color="textMuted" align="center" style={styles.message}>
          {t('celebration.message')}
        </AppText>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
  message: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
