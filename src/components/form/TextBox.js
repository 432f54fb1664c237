import { useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';
import { TrackFocusedInputContext } from '../../context/ScrollContext';
import { useTheme } from '../../context/ThemeContext';
import { useFieldStyle } from '../../hooks/useFieldStyle';

/** About this share of the window is left above the keyboard. Longer text scrolls in the input. */
const MAX_HEIGHT_RATIO = 1 / 3;

/** A themed TextInput. */
export function TextBox({ label, hasError, multiline, onBlur, style, ...textInputProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const trackFocusedInput = useContext(TrackFocusedInputContext);
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const fieldStyle = useFieldStyle({ hasError, isFocused });

  function handleFocus() {
    setIsFocused(true);
    trackFocusedInput(inputRef);
  }

  function handleLayout() {
    // A multiline input grows with its text.
    if (isFocused) {
      trackFocusedInput(inputRef);
    }
  }

  function handleBlur() {
    setIsFocused(false);
    trackFocusedInput(null);
    onBlur?.();
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      multiline={multiline}
      returnKeyType={multiline ? undefined : 'done'}
      // The button above a numeric keypad on iOS, whose default label is always English.
      inputAccessoryViewButtonLabel={t('common.done')}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      onFocus={handleFocus}
      onLayout={handleLayout}
      onBlur={handleBlur}
      style={[
        fieldStyle,
        TYPOGRAPHY.input,
        { color: colors.text },
        multiline && [styles.multiline, { maxHeight }],
        style,
      ]}
      {...textInputProps}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
