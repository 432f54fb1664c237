import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useDismissKeyboard } from '../../hooks/useDismissKeyboard';
import { logError } from '../../utils/logError';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';

/** On iOS the locale, not `is24Hour`, selects the 24-hour clock and the day-first order. */
const PICKER_LOCALES = { en: 'en-GB', nb: 'nb-NO' };

/** Android's picker is a system dialog that opens on mount. */
function SystemDialog({ initialValue, pickerProps, onConfirm, onClose }) {
  const { DateTimePicker } = useServices();

  // The dialog discards the user's selection whenever one of these props changes identity.
  const [stableProps] = useState({
    value: initialValue,
    onValueChange: (event, value) => onConfirm(value),
    onDismiss: onClose,
    onError: (error) => {
      logError('DateTimePicker', error);
      onClose();
    },
  });

  useDismissKeyboard();

  return <DateTimePicker is24Hour {...pickerProps} {...stableProps} />;
}

/** The iOS picker is an inline view, so it needs a sheet and a button. */
function PickerSheet({ title, initialValue, pickerProps, onConfirm, onClose }) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const [value, setValue] = useState(initialValue);

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.picker}>
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          locale={PICKER_LOCALES[i18n.language]}
          themeVariant={colorScheme}
          value={value}
          onValueChange={(event, newValue) => setValue(newValue)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

/** The native picker, open while mounted. `mode` is 'date' or 'time'; all values are Date objects. */
export function DateTimeDialog({ title, initialValue, onChange, onClose, ...pickerProps }) {
  const PlatformDialog = Platform.OS === 'android' ? SystemDialog : PickerSheet;

  function confirmValue(value) {
    onClose();
    onChange(value);
  }

  return (
    <PlatformDialog
      title={title}
      initialValue={initialValue}
      pickerProps={pickerProps}
      onConfirm={confirmValue}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
