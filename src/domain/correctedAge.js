/** Age correction for children born early. Without `expectedBirthDate`, age counts from birth. */
import { DAYS_PER_WEEK } from '../constants/time';
import { addCalendarDays, addCalendarMonths, countDaysBetween } from '../utils/calendarDate';

/** 22 days before the due date is the last day before gestational week 37. */
export const MIN_DAYS_EARLY = 22;
export const MAX_DAYS_EARLY = 126;

const TIMELINE_CORRECTION_END_WEEK = 104;
const GROWTH_CORRECTION_END_MONTH = 24;

/** Returns the date on which timeline week `week` starts. Week 0 always starts at birth. */
export function getTimelineWeekDate(child, week) {
  const isCorrected = child.expectedBirthDate && week > 0 && week < TIMELINE_CORRECTION_END_WEEK;
  const originDate = isCorrected ? child.expectedBirthDate : child.birthDate;
  return addCalendarDays(originDate, week * DAYS_PER_WEEK);
}

export function isTimelineCorrected(child, date) {
  return (
    Boolean(child.expectedBirthDate) &&
    date < getTimelineWeekDate(child, TIMELINE_CORRECTION_END_WEEK)
  );
}

/** Returns the date from which the timeline counts age on `date`. */
export function getTimelineOriginDate(child, date) {
  return isTimelineCorrected(child, date) ? child.expectedBirthDate : child.birthDate;
}

/** Returns the second birthday: the first date on which percentiles use age from birth. */
export function getGrowthCorrectionEndDate(child) {
  return addCalendarMonths(child.birthDate, GROWTH_CORRECTION_END_MONTH);
}

export function isGrowthCorrected(child, date) {
  return Boolean(child.expectedBirthDate) && date < getGrowthCorrectionEndDate(child);
}

/** Returns the age in days that percentiles use on `date`; negative before `expectedBirthDate`. */
export function getGrowthAgeDays(child, date) {
  const originDate = isGrowthCorrected(child, date) ? child.expectedBirthDate : child.birthDate;
  return countDaysBetween(originDate, date);
}
