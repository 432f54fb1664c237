import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFieldStyle } from './useFieldStyle';

/** A themed TextInput. */
export function TextBox({ label, hasError, multiline, onBlur, style, ...textInputProps }) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldStyle = useFieldStyle({ hasError, isFocused });

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      // On iOS, returnKeyType also adds a Done bar to the numeric keypads.
      returnKeyType={multiline ? undefined : 'done'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      style={[
        fieldStyle,
        TYPOGRAPHY.input,
        { color: colors.text },
        multiline && styles.multiline,
        style,
      ]}
      {...textInputProps}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
