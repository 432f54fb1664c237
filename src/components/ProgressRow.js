import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/theme';
import { AppText } from './AppText';

const BAR_HEIGHT = 6;

/** A bar with its `label` beside it. `progress` is from 0 to 1. */
export function ProgressRow({ progress, label }) {
  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <ProgressBar
          aria-label={label}
          animatedValue={progress}
          progress={progress}
          style={styles.bar}
        />
      </View>
      <AppText variant="captionStrong" color="primary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1, minWidth: '40%', height: BAR_HEIGHT },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.pill },
});
