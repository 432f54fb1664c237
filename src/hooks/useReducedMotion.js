import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns the system's reduce-motion setting; true until the asynchronous query has answered. */
export function useReducedMotion() {
  const [isMotionReduced, setIsMotionReduced] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}
