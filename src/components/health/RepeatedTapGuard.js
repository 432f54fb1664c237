import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export const REPEATED_TAP_INTERVAL_MS = 400;

/**
 * Ignores taps briefly after `layoutKey` changes. When the first tap of a double tap removes a
 * card, the second would otherwise mark the visit that moves up under the finger.
 */
export function RepeatedTapGuard({ layoutKey, style, children }) {
  const stableKey = useDebouncedValue(layoutKey, REPEATED_TAP_INTERVAL_MS);

  return (
    <View collapsable={false} style={[style, stableKey !== layoutKey && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});
