import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An inline error, which screen readers announce when it appears. */
export function ErrorText({ message }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.row}>
      <Icon name="information-outline" color="error" size={18} />
      <AppText role="alert" variant="label" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
});
