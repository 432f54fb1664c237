import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { StopwatchText } from './StopwatchText';

/** A reading (`children`) beside the button that starts or stops the timer, above `footer`. */
export function TimerCard({ accent, isRunning, buttonLabel, onPress, footer, children }) {
  return (
    <Card borderAccent={isRunning ? accent : 'surface'} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.reading}>{children}</View>
        <Button
          accent={accent}
          variant={isRunning ? 'filled' : 'tonal'}
          icon={isRunning ? 'stop' : 'play'}
          label={buttonLabel}
          onPress={onPress}
          style={styles.button}
        />
      </View>
      {footer}
    </Card>
  );
}

/** The reading of a running timer. Pressing it opens the form, where the start can be corrected. */
export function TimerReading({ accent, caption, start, onEdit }) {
  const { t } = useTranslation();

  return (
    <Touchable aria-label={`${t('log.editTimer')}, ${caption}`} onPress={onEdit}>
      <View style={styles.captionRow}>
        <AppText variant="label" color="textMuted" style={styles.caption}>
          {caption}
        </AppText>
        <Icon name="pencil-outline" color={accent} size={16} />
      </View>
      <StopwatchText start={start} variant="display" color={accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  // The reading takes nearly all spare width; the button fills a line only after wrapping.
  reading: { flexGrow: 100, maxWidth: '100%' },
  button: { flexGrow: 1, minHeight: 52 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  caption: { flexShrink: 1 },
});
