import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';
import { joinWithComma } from '../../utils/text';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconBadge } from '../IconBadge';
import { StopwatchText } from './StopwatchText';

/** Three tiles fit across 320 points. With larger text they need more, and the row wraps. */
const MIN_TILE_WIDTH = 88;

/**
 * A quick action on the home screen. Screen readers hear `actionLabel`, then `status`.
 * With `timerStart`, an instant, the tile is outlined and a stopwatch replaces `title`.
 */
export function HomeTile({
  icon,
  accent,
  title,
  timerStart,
  status,
  actionIcon = 'plus-circle',
  actionLabel,
  onPress,
}) {
  const flexBasis = MIN_TILE_WIDTH * useFontScale();

  return (
    <Card
      aria-label={joinWithComma([actionLabel, status])}
      // The border is always there, so that starting a timer does not shift the content.
      borderAccent={timerStart ? accent : 'surface'}
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis }]}
    >
      <View style={styles.icons}>
        <IconBadge icon={icon} accent={accent} size={34} />
        <Icon name={actionIcon} color={accent} size={28} />
      </View>
      {timerStart ? (
        <StopwatchText start={timerStart} variant="bodyStrong" color={accent} />
      ) : (
        <AppText variant="bodyStrong">{title}</AppText>
      )}
      <AppText variant="caption" color="textMuted">
        {status}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 'auto',
    gap: 0,
    paddingVertical: 10,
    paddingHorizontal: SPACING.sm,
  },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.xs,
  },
});
