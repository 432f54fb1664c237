import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is 'filled', 'tonal' or 'text'. While `isBusy`, it shows progress and ignores taps. */
export function Button({
  label,
  icon,
  variant = 'filled',
  accent = 'primary',
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const backgroundColor = { filled: colors[accent], tonal: colors[`${accent}Tint`] }[variant];
  const contentColor = variant === 'filled' ? 'onPrimary' : accent;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, variant === 'filled' && styles.filled, { backgroundColor }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && <Icon name={icon} color={contentColor} />}
      <AppText variant="bodyStrong" color={contentColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 46,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  filled: { minHeight: 52 },
  label: { flexShrink: 1 },
});
