import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/**
 * A view whose changes screen readers announce. iOS has no live regions, so there it announces
 * `message`, the text of its children, each time that changes.
 */
export function LiveRegion({ message, ...viewProps }) {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (Platform.OS === 'ios' && message && message !== previousMessageRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [message]);

  // A flattened view has no native children, so Android would see no change inside it.
  return <View aria-live="polite" collapsable={false} {...viewProps} />;
}
