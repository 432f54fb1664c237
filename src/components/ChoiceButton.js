import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** An outlined option or shortcut in a ChoiceRow. */
export function ChoiceButton({ label, isSelected = false, accent = 'primary', ...touchableProps }) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { borderColor: colors[accent], backgroundColor: colors[`${accent}Tint`] }
    : { borderColor: colors.divider };

  return (
    <Touchable aria-label={label} style={[styles.button, colorStyle]} {...touchableProps}>
      <AppText variant="labelStrong" color={isSelected ? accent : 'textMuted'} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
