import { DAYS_PER_WEEK } from '../constants/time';
import { addCalendarDays } from '../utils/calendarDate';

/** Returns the seven days that end `weekOffset` weeks before `today`. */
export function getWeekRange(today, weekOffset = 0) {
  const endDate = addCalendarDays(today, -weekOffset * DAYS_PER_WEEK);
  return { startDate: addCalendarDays(endDate, 1 - DAYS_PER_WEEK), endDate };
}

/** Returns the seven consecutive dates that begin with `startDate`. */
export function listWeekDates(startDate) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(startDate, index));
}
