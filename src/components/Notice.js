import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { TextLink } from './TextLink';

/** A tinted explanation or warning that blocks nothing, with an optional action. */
export function Notice({
  message,
  icon = 'information-outline',
  accent = 'primary',
  actionLabel,
  onAction,
}) {
  const { colors } = useTheme();

  return (
    <LiveRegion
      message={message}
      style={[styles.notice, { backgroundColor: colors[`${accent}Tint`] }]}
    >
      <Icon name={icon} color={accent} size={20} />
      <View style={styles.content}>
        <AppText variant="label">{message}</AppText>
        {onAction && (
          <TextLink label={actionLabel} hasChevron onPress={onAction} style={styles.action} />
        )}
      </View>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
  },
  content: { flex: 1 },
  action: { marginBottom: -SPACING.md },
});
