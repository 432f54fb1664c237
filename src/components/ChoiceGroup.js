import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { ChoiceButton } from './ChoiceButton';

/** Selects one of `options`, which is `[{ value, label }]`. */
export function ChoiceGroup({ label, options, value, accent, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <ChoiceButton
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          isSelected={option.value === value}
          label={option.label}
          accent={accent}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
});
