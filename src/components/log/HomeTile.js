import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconBadge } from '../IconBadge';

/**
 * A quick action on the home screen. Screen readers hear `actionLabel`, then `status`.
 * `timer` is the ticking text of a running timer; it replaces `title` and outlines the tile.
 */
export function HomeTile({
  icon,
  accent,
  title,
  timer,
  status,
  actionIcon = 'plus-circle',
  actionLabel,
  onPress,
}) {
  return (
    <Card
      aria-label={[actionLabel, status].filter(Boolean).join(', ')}
      // The border is always there, so that starting a timer moves nothing.
      borderAccent={timer ? accent : 'surface'}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <View style={styles.icons}>
        <IconBadge icon={icon} accent={accent} size={34} />
        <Icon name={actionIcon} color={accent} size={28} />
      </View>
      {timer || <AppText variant="bodyStrong">{title}</AppText>}
      <AppText variant="caption" color="textMuted">
        {status}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, padding: 10 },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.xs,
  },
});
