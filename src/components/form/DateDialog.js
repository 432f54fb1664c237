import { getLatestDate, toCalendarDate, toInstant } from '../../utils/calendarDate';
import { DateTimeDialog } from './DateTimeDialog';

/** Android keeps the time of day of the value, and noon exists on every date. */
const NOON_HOUR = 12;

/** Picks a calendar date. `minDate` and `maxDate` are optional and inclusive. */
export function DateDialog({ title, initialDate, minDate, maxDate, onChange, onClose }) {
  // The picker throws if its minimum is after its maximum, which a clock set back can cause.
  const lastDate = maxDate && getLatestDate([minDate, maxDate]);

  return (
    <DateTimeDialog
      mode="date"
      title={title}
      initialValue={new Date(toInstant(initialDate, NOON_HOUR))}
      minimumDate={minDate ? new Date(toInstant(minDate)) : undefined}
      maximumDate={lastDate ? new Date(toInstant(lastDate, 23, 59)) : undefined}
      onChange={(value) => onChange(toCalendarDate(value))}
      onClose={onClose}
    />
  );
}
