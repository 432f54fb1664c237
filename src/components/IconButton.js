import { StyleSheet } from 'react-native';

import { RADIUS } from '../constants/theme';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `isRaised` gives the round surface used on the gradient; without it, only the icon shows. */
export function IconButton({
  icon,
  label,
  color,
  isRaised = false,
  onPress,
  style,
  ...touchableProps
}) {
  const surfaceStyle = useSurfaceStyle();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isRaised && surfaceStyle, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
