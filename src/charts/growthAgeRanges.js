/** The age ranges that a growth chart can show. Each starts at birth and includes `endAgeDays`. */
import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '../constants/time';
import { getAgeDays } from '../domain/age';
import { addCalendarDays, getLatestDate } from '../utils/calendarDate';

const DAYS_PER_YEAR = 365.25;
const DAYS_PER_UNIT = {
  weeks: DAYS_PER_WEEK,
  months: DAYS_PER_YEAR / MONTHS_PER_YEAR,
  years: DAYS_PER_YEAR,
};
const REFERENCE_YEAR_COUNT = 5;
const MAX_TICK_INTERVAL_COUNT = 5;
/** For a child born early, the default range shows at least this much of the curves. */
const MIN_CURVE_DAYS = 21;

const FIXED_RANGES = [
  { id: 'threeMonths', unit: 'months', count: 3, endAgeDays: 92, tickUnit: 'weeks', tickStep: 4 },
  { id: 'oneYear', unit: 'years', count: 1, endAgeDays: 366, tickUnit: 'months', tickStep: 3 },
  { id: 'twoYears', unit: 'years', count: 2, endAgeDays: 730, tickUnit: 'months', tickStep: 6 },
];

/** `entries` are oldest first. The last range covers five years, or more to include every entry. */
export function listAgeRanges(child, entries) {
  const lastAgeDays = getAgeDays(child.birthDate, entries.at(-1)?.date ?? child.birthDate);
  const yearCount = Math.max(REFERENCE_YEAR_COUNT, Math.ceil(lastAgeDays / DAYS_PER_YEAR));
  const fullRange = {
    id: 'full',
    unit: 'years',
    count: yearCount,
    endAgeDays: Math.floor(yearCount * DAYS_PER_YEAR),
    tickUnit: 'years',
    tickStep: Math.ceil(yearCount / MAX_TICK_INTERVAL_COUNT),
  };
  return [...FIXED_RANGES, fullRange];
}

/** Returns the shortest of `ageRanges` that includes `ageDays`, or else the longest. */
export function findAgeRange(ageRanges, ageDays) {
  return ageRanges.find(({ endAgeDays }) => ageDays <= endAgeDays) ?? ageRanges.at(-1);
}

/** Returns the shortest range that includes `today`, every entry and the start of the curves. */
export function getDefaultAgeRange(child, entries, today) {
  const lastDate = getLatestDate([
    today,
    entries.at(-1)?.date,
    child.expectedBirthDate && addCalendarDays(child.expectedBirthDate, MIN_CURVE_DAYS),
  ]);
  return findAgeRange(listAgeRanges(child, entries), getAgeDays(child.birthDate, lastDate));
}

/** Returns `{ ageDays, unit, count }` for each tick of the age axis, starting at birth. */
export function listAgeTicks({ endAgeDays, tickUnit, tickStep }) {
  const toAgeDays = (count) => Math.floor(count * DAYS_PER_UNIT[tickUnit]);
  const ticks = [];
  for (let count = 0; toAgeDays(count) <= endAgeDays; count += tickStep) {
    ticks.push({ ageDays: toAgeDays(count), unit: tickUnit, count });
  }
  return ticks;
}
