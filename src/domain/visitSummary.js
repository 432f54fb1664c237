import { toCalendarDate } from '../utils/calendarDate';
import { sumFeedsByDay } from './feedTotals';
import { summarizeSleep } from './sleepTotals';
import { getSkill } from './timeline';
import { buildVisits, findNextVisit, sortByDate } from './visits';
import { getWeekRange, listWeekDates } from './week';

const MAX_SKILL_COUNT = 8;

function summarizeLogs({ child, sleepLogs, feedLogs, now }) {
  const range = getWeekRange(toCalendarDate(now));
  const { minutesByDay, averageMinutes } = summarizeSleep(sleepLogs, { ...range, now });
  const feedTotalsByDay = sumFeedsByDay(feedLogs);
  const days = listWeekDates(range.startDate)
    .filter((date) => date >= child.birthDate)
    .map((date) => ({ date, sleepMinutes: minutesByDay[date], ...feedTotalsByDay[date] }));

  return { days, averageSleepMinutes: averageMinutes };
}

function listGivenDoses(visits) {
  return sortByDate(visits.flatMap((visit) => visit.doses).filter(({ state }) => state === 'done'));
}

function listLatestSkills(skillObservations) {
  return skillObservations
    .slice(0, MAX_SKILL_COUNT)
    .map(({ skillId, date }) => ({ label: getSkill(skillId).text, date }));
}

/**
 * Selects what the visit summary shows from the child's `records`, each in its repository's order.
 * Without `visitId` it is for the next visit, and `visit` is null when none is left.
 */
export function buildVisitSummary({ child, visitId, records, now }) {
  const { checkupRecords, growthEntries, skillObservations, sleepLogs, feedLogs } = records;
  const today = toCalendarDate(now);
  const visits = buildVisits(child, checkupRecords);

  return {
    child,
    now,
    today,
    visit: visitId ? visits.find(({ id }) => id === visitId) : findNextVisit(visits, today),
    growthEntries,
    logs: summarizeLogs({ child, sleepLogs, feedLogs, now }),
    doses: listGivenDoses(visits),
    skills: listLatestSkills(skillObservations),
  };
}
