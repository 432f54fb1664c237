import { Text } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

export const FIXED_SIZE_PROPS = { allowFontScaling: false, testID: 'fixed-size-text' };

/**
 * `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colours.
 * `isFixedSize` opts out of the system text size, for text inside a shape that cannot grow.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isFixedSize,
  style,
  ...textProps
}) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...(isFixedSize && FIXED_SIZE_PROPS)}
      {...textProps}
    />
  );
}
