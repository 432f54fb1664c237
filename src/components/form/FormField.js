import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollToViewContext } from '../../context/ScrollContext';
import { AppText } from '../AppText';
import { ErrorText } from '../ErrorText';

/**
 * Binds a control to the form value `name`, between its label and its error or hint.
 * `children({ value, onChange, onBlur, hasError })` renders the control.
 * `errorValues` are interpolated into the error message.
 */
export function FormField({ name, label, hint, errorValues, children }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const { ref: focusRef, value, onChange, onBlur } = field;
  const { error } = fieldState;
  const scrollToView = useContext(ScrollToViewContext);
  const containerRef = useRef(null);

  // After a failed submit, react-hook-form calls focus() on the first invalid field.
  useImperativeHandle(focusRef, () => ({ focus: () => scrollToView(containerRef.current) }));

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      {Boolean(label) && (
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
      )}
      {children({ value, onChange, onBlur, hasError: Boolean(error) })}
      {error && <ErrorText message={t(error.message, errorValues)} />}
      {!error && Boolean(hint) && (
        <AppText variant="label" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
