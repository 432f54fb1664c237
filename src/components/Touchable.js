import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/theme';

/** The base of every control: a role, a minimum touch target size and press feedback. */
export function Touchable({ role = 'button', disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
