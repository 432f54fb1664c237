import { getHours } from 'date-fns/getHours';
import { getMinutes } from 'date-fns/getMinutes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { setClockTime } from '../../domain/logTime';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate, formatTime } from '../../i18n/formatDate';
import { toCalendarDate, toInstant } from '../../utils/calendarDate';
import { DateInput } from './DateInput';
import { DateTimeDialog } from './DateTimeDialog';
import { PickerButton } from './PickerButton';

/** Edits the instant `value` with a date picker and a time picker; Android has no combined one. */
export function DateTimeInput({ label, value, minDate, maxDate, hasError, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isTimeOpen, setIsTimeOpen] = useState(false);
  const date = toCalendarDate(value);
  const timeLabel = t('common.timeOf', { label });

  // An unchanged selection keeps the exact instant, including its seconds.
  function changeDate(newDate) {
    if (newDate !== date) {
      onChange(toInstant(newDate, getHours(value), getMinutes(value)));
    }
  }

  function changeTime(newTime) {
    if (formatTime(newTime) !== formatTime(value)) {
      onChange(setClockTime(value, getHours(newTime), getMinutes(newTime)));
    }
  }

  return (
    <View style={styles.row}>
      <DateInput
        label={t('common.dateOf', { label })}
        text={formatRelativeDate(date, today)}
        initialDate={date}
        minDate={minDate}
        maxDate={maxDate}
        hasError={hasError}
        onChange={changeDate}
      />
      <PickerButton
        label={timeLabel}
        icon="clock-outline"
        text={formatTime(value)}
        hasError={hasError}
        onPress={() => setIsTimeOpen(true)}
      />
      {isTimeOpen && (
        <DateTimeDialog
          mode="time"
          title={timeLabel}
          initialValue={new Date(value)}
          onChange={changeTime}
          onClose={() => setIsTimeOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
