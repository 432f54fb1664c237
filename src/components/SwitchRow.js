import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { ListRow } from './ListRow';

/** The whole row is the switch, which gives a larger target than the native control. */
export function SwitchRow({ leading, title, value, onChange }) {
  const { colors } = useTheme();
  const trackStyle = value
    ? { backgroundColor: colors.primary, alignItems: 'flex-end' }
    : { backgroundColor: colors.outline, alignItems: 'flex-start' };

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      leading={leading}
      title={title}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
