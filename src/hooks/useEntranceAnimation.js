import { useEffect, useMemo } from 'react';
import { Animated, Easing } from 'react-native';

import { useTheme } from '../context/ThemeContext';

/** Returns an animated value that goes from 0 to 1 on mount. Under reduce-motion it stays at 1. */
export function useEntranceAnimation(durationMs) {
  const { isMotionReduced } = useTheme();
  const progress = useMemo(() => new Animated.Value(isMotionReduced ? 1 : 0), [isMotionReduced]);

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [durationMs, isMotionReduced, progress]);

  return progress;
}
