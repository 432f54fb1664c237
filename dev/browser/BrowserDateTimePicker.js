import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { COLORS, RADIUS, SPACING, TYPOGRAPHY } from '../../src/constants/theme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_LABELS = {
  en: { date: 'Choose a date', time: 'Choose a time' },
  nb: { date: 'Velg dato', time: 'Velg klokkeslett' },
};

/** Without a maximum, a date input accepts six-digit years. */
const DEFAULT_MAXIMUM_DATE = new Date(9999, 11, 31);

/** Stands in for @react-native-community/datetimepicker, which renders nothing in a browser. */
export function BrowserDateTimePicker({
  value,
  mode = 'date',
  minimumDate,
  maximumDate,
  locale,
  themeVariant = 'light',
  onValueChange,
}) {
  const language = locale?.startsWith('nb') ? 'nb' : 'en';
  const dateBounds = mode === 'date' && {
    min: minimumDate && format(minimumDate, INPUT_FORMATS.date),
    max: format(maximumDate ?? DEFAULT_MAXIMUM_DATE, INPUT_FORMATS.date),
  };

  function handleChange(event) {
    // The input's value is empty while it is partly filled in.
    if (event.target.value) {
      const { date, time } = {
        date: format(value, INPUT_FORMATS.date),
        time: format(value, INPUT_FORMATS.time),
        [mode]: event.target.value,
      };
      onValueChange(event, parseISO(`${date}T${time}`));
    }
  }

  return (
    <input
      key={mode}
      type={mode}
      data-testid="date-time-picker"
      aria-label={INPUT_LABELS[language][mode]}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      {...dateBounds}
      onChange={handleChange}
      style={getInputStyle(themeVariant)}
    />
  );
}

function getInputStyle(colorScheme) {
  const colors = COLORS[colorScheme];
  return {
    colorScheme,
    boxSizing: 'border-box',
    width: '100%',
    padding: SPACING.lg,
    border: `1px solid ${colors.outline}`,
    borderRadius: RADIUS.field,
    outlineColor: colors.primary,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: TYPOGRAPHY.headline.fontFamily,
    fontSize: TYPOGRAPHY.headline.fontSize,
  };
}
