import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

/** Two hills along the bottom of the parent view. */
export function Landscape() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.hills}>
      <Svg width="100%" height="100%" viewBox="0 0 360 76" preserveAspectRatio="none">
        <Path d="M0 62C90 60 170 50 230 24 280 2 325-6 360 16V72H0Z" fill={colors.sleepTint} />
        <Path d="M0 62C80 64 150 54 220 48 275 44 320 48 360 56V76H0Z" fill={colors.growthTint} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The extra point at the bottom covers the seam to a following view of the same colour.
  hills: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 76 },
});
