import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressRow } from '../ProgressRow';
import { BookIllustration } from './BookIllustration';

/** Cancel closes the screen, which stops the work. */
export function PhotoProgress({ photoNumber, photoCount }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  return (
    <Card style={styles.card}>
      <View style={styles.intro}>
        <BookIllustration />
        <AppText role="heading" variant="headline" align="center">
          {t('pdfPreview.preparing')}
        </AppText>
      </View>
      <ProgressRow
        progress={photoNumber / photoCount}
        label={t('pdfPreview.photoProgress', { photoNumber, photoCount })}
      />
      <Button variant="tonal" label={t('common.cancel')} onPress={closeScreen} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl },
  intro: { alignItems: 'center', gap: SPACING.md },
});
