import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { TabList } from './TabList';
import { Touchable } from './Touchable';

/** Switches between views. `segments` is `[{ value, label, accent, icon? }]`. */
export function SegmentedCard({ segments, value, onChange }) {
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <TabList style={styles.row}>
        {segments.map((segment) => {
          const isSelected = segment.value === value;
          const color = isSelected ? segment.accent : 'textMuted';
          return (
            <Touchable
              key={segment.value}
              role="tab"
              aria-label={segment.label}
              aria-selected={isSelected}
              onPress={() => onChange(segment.value)}
              style={[styles.segment, isSelected && { backgroundColor: colors[`${color}Tint`] }]}
            >
              {segment.icon && <Icon name={segment.icon} color={color} size={18} />}
              <AppText variant="labelStrong" color={color}>
                {segment.label}
              </AppText>
            </Touchable>
          );
        })}
      </TabList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, borderRadius: RADIUS.button },
  // Yoga resolves a segment's minWidth against the row's parent, so the row must have no padding.
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minWidth: '33%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field,
  },
});
