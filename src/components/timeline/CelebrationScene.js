import { LinearGradient } from 'expo-linear-gradient';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SPACING, SWATCHES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useEntranceAnimation } from '../../hooks/useEntranceAnimation';
import { Illustration } from '../illustrations/Illustration';
import { Landscape } from '../illustrations/Landscape';
import { Logo } from '../illustrations/Logo';
import { Stone } from '../illustrations/Stone';

const DURATION_MS = 2400;
const LOGO_SIZE = 160;

/** The progress at which the top stone's animation ends and that of the dots starts. */
const MIDDLE_KEYFRAME_PROGRESS = 0.55;

const DOTS = [
  { cx: 58, cy: 74, r: 5, fill: SWATCHES.pink },
  { cx: 96, cy: 36, r: 3, fill: SWATCHES.blue },
  { cx: 34, cy: 128, r: 3, fill: SWATCHES.purple },
  { cx: 216, cy: 40, r: 5, fill: SWATCHES.purple },
  { cx: 250, cy: 88, r: 4, fill: SWATCHES.yellow },
  { cx: 272, cy: 46, r: 3, fill: SWATCHES.green },
];

/** Translates the top stone onto the logo, then fades in and scales up the dots. */
export function CelebrationScene() {
  const { colors } = useTheme();
  const progress = useEntranceAnimation(DURATION_MS);
  const interpolateKeyframes = (outputRange) =>
    progress.interpolate({ inputRange: [0, MIDDLE_KEYFRAME_PROGRESS, 1], outputRange });

  const dotsStyle = {
    opacity: interpolateKeyframes([0, 0, 1]),
    transform: [{ scale: interpolateKeyframes([0.5, 0.5, 1]) }],
  };
  const topStoneStyle = {
    opacity: interpolateKeyframes([0, 1, 1]),
    transform: [{ translateY: interpolateKeyframes([-44, 0, 0]) }],
  };

  return (
    <LinearGradient
      aria-hidden
      colors={[colors.gradientStart, colors.surface]}
      style={styles.scene}
    >
      <Landscape />
      <Animated.View style={[StyleSheet.absoluteFill, dotsStyle]}>
        <Svg width="100%" height="100%" viewBox="0 0 300 200">
          {DOTS.map((dot) => (
            <Circle key={dot.cx} {...dot} />
          ))}
        </Svg>
      </Animated.View>
      <View>
        <Logo size={LOGO_SIZE} hasTopStone={false} />
        <Animated.View
          testID="celebration-top-stone"
          style={[StyleSheet.absoluteFill, topStoneStyle]}
        >
          <Illustration size={LOGO_SIZE} hasShadow={false}>
            <Stone level={3} />
          </Illustration>
        </Animated.View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', paddingTop: 44, paddingBottom: SPACING.xs },
});
