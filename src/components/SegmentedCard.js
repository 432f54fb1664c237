import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Switches between views. `segments` is `[{ value, label, accent, icon? }]`. */
export function SegmentedCard({ segments, value, onChange }) {
  const { colors } = useTheme();

  return (
    <Card role="tablist" style={styles.card}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
  },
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
