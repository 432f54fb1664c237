import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { MS_PER_MINUTE } from '../../constants/time';
import { getMinLogDate } from '../../domain/logFieldSchemas';
import { floorToMinute } from '../../domain/logTime';
import { useToday } from '../../hooks/useToday';
import { formatTimeAgo } from '../../i18n/formatLog';
import { getLatestDate, toCalendarDate } from '../../utils/calendarDate';
import { ChoiceButton } from '../ChoiceButton';
import { ChoiceRow } from '../ChoiceRow';
import { DateTimeInput } from '../form/DateTimeInput';
import { FormField } from '../form/FormField';

const SHORTCUT_OFFSETS_MIN = [0, 15, 30];

function InstantShortcuts({ onPick }) {
  const { t } = useTranslation();

  return (
    <ChoiceRow>
      {SHORTCUT_OFFSETS_MIN.map((minutes) => (
        <ChoiceButton
          key={minutes}
          label={minutes === 0 ? t('log.now') : formatTimeAgo(minutes)}
          onPress={() => onPick(floorToMinute(Date.now()) - minutes * MS_PER_MINUTE)}
        />
      ))}
    </ChoiceRow>
  );
}

/**
 * Edits the instant `name` of a log. Each callback receives the picked instant and sets the form's
 * values, so that it can infer dates. Without `onPickShortcut` there are no shortcuts.
 */
export function InstantField({ name, label, child, onPickDate, onPickTime, onPickShortcut }) {
  const today = useToday();

  function handleChange(instant, previousInstant) {
    const isSameDate = toCalendarDate(instant) === toCalendarDate(previousInstant);
    return isSameDate ? onPickTime(instant) : onPickDate(instant);
  }

  return (
    <View style={styles.field}>
      <FormField name={name} label={label}>
        {({ value, hasError }) => (
          <DateTimeInput
            label={label}
            value={value}
            minDate={getMinLogDate(child.birthDate, today)}
            maxDate={getLatestDate([today, toCalendarDate(value)])}
            hasError={hasError}
            onChange={(instant) => handleChange(instant, value)}
          />
        )}
      </FormField>
      {onPickShortcut && <InstantShortcuts onPick={onPickShortcut} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
