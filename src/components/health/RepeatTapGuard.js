import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const REPEAT_TAP_INTERVAL_MS = 400;

/**
 * Ignores taps briefly after `layoutKey` changes. When the first tap of a double tap removes a
 * card, the second would otherwise mark the visit that moves up under the finger.
 */
export function RepeatTapGuard({ layoutKey, style, children }) {
  const [stableKey, setStableKey] = useState(layoutKey);

  useEffect(() => {
    const timeout = setTimeout(() => setStableKey(layoutKey), REPEAT_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [layoutKey]);

  return (
    <View collapsable={false} style={[style, stableKey !== layoutKey && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});
