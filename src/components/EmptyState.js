import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Landscape } from './illustrations/Landscape';

/** `illustration` is a drawing of the screen's subject, about 128 points high. */
export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon = 'plus',
  isBusy,
  onAction,
}) {
  return (
    <Card style={styles.card}>
      <View style={styles.scene}>
        <Landscape />
        {illustration}
      </View>
      <View style={styles.content}>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
        {onAction && (
          <Button
            label={actionLabel}
            icon={actionIcon}
            isBusy={isBusy}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  scene: { alignItems: 'center', paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.lg },
  action: { marginTop: SPACING.sm },
});
