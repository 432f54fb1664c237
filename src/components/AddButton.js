import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { SnackbarHeightContext } from '../context/SnackbarContext';
import { useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** The padding that a list needs below its last row to clear the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

export function AddButton({ label, onPress }) {
  const { colors } = useTheme();
  const bottom = SPACING.lg + useContext(SnackbarHeightContext);
  const boxShadow = `0px 4px 12px ${colors.shadow}`;

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom, boxShadow, backgroundColor: colors.primary }]}
    >
      <Icon name="plus" color="onPrimary" size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
