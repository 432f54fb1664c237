import milestones from '../data/milestones.json';
import weeklyTips from '../data/weeklyTips.json';
import { addCalendarDays, countDaysBetween, getLatestDate } from '../utils/calendarDate';
import { getAgeWeeks } from './age';
import { getTimelineOriginDate, getTimelineWeekDate } from './correctedAge';

export const MILESTONE_COUNT = milestones.length;

export function getMilestone(milestoneId) {
  return milestones.find((milestone) => milestone.id === milestoneId);
}

export function getSkill(skillId) {
  return milestones.flatMap((milestone) => milestone.skills).find((skill) => skill.id === skillId);
}

/** Returns the first and the last date of the milestone's period for `child`. */
export function getMilestoneWindow(child, milestone) {
  return {
    startDate: getTimelineWeekDate(child, milestone.startWeek),
    endDate: addCalendarDays(getTimelineWeekDate(child, milestone.endWeek), -1),
  };
}

function getPeriodState(startDate, endDate, date) {
  if (date > endDate) {
    return 'past';
  }
  return date >= startDate ? 'current' : 'upcoming';
}

/** Returns one period for each milestone. `daysLeft` includes today. */
export function buildTimeline(child, today) {
  // Travel across time zones can put the birth date after today.
  const date = getLatestDate([today, child.birthDate]);

  return milestones.map((milestone) => {
    const { startDate, endDate } = getMilestoneWindow(child, milestone);
    return {
      milestone,
      startDate,
      endDate,
      state: getPeriodState(startDate, endDate, date),
      daysUntil: countDaysBetween(date, startDate),
      daysLeft: countDaysBetween(date, endDate) + 1,
      dayCount: countDaysBetween(startDate, endDate) + 1,
    };
  });
}

/** Returns the ids of the milestones that start today or earlier, in order. */
export function listStartedMilestoneIds(child, today) {
  return buildTimeline(child, today)
    .filter((period) => period.state !== 'upcoming')
    .map((period) => period.milestone.id);
}

/** Returns the tip for the child's age, or null from week 260. */
export function getWeeklyTip(child, today) {
  const ageWeeks = getAgeWeeks(getTimelineOriginDate(child, today), today);
  return weeklyTips.find((tip) => tip.ageWeekFrom <= ageWeeks && ageWeeks < tip.ageWeekTo) ?? null;
}
