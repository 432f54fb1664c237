import { MS_PER_MINUTE } from '../../src/constants/time';
import { upsertFeedLog } from '../../src/database/feedLogRepository';
import { upsertSleepLog } from '../../src/database/sleepLogRepository';
import { addCalendarDays, toCalendarDate, toInstant } from '../../src/utils/calendarDate';

const BABY_DAY_COUNT = 15;
const SIBLING_DAY_COUNT = 4;

/** Shifts each item so that no two days look alike. The spread is less than any gap in a routine. */
const JITTER_MINUTES = [0, 7, -5, 3, -8, 6, -2, 8, -6, 1, -4];
const DAY_OFFSET_MINUTES = [0, 24, -18, 37, -6, 15, -31, 9];

const BABY_SLEEPS = [
  { hour: 3, minute: 25, durationMin: 185 },
  { hour: 8, minute: 5, durationMin: 75, note: 'In the pram' },
  { hour: 10, minute: 25, durationMin: 45 },
  { hour: 12, minute: 50, durationMin: 110 },
  { hour: 16, minute: 40, durationMin: 55 },
  { hour: 20, minute: 15, durationMin: 375 },
];

const BABY_FEEDS = [
  { hour: 2, minute: 47, kind: 'breast_l', durationMin: 14 },
  { hour: 6, minute: 47, kind: 'breast_both', durationMin: 22 },
  { hour: 9, minute: 37, kind: 'bottle', amountMl: 90 },
  { hour: 11, minute: 27, kind: 'breast_l', durationMin: 15 },
  { hour: 14, minute: 57, kind: 'breast_r', durationMin: 17 },
  { hour: 17, minute: 52, kind: 'breast_both', durationMin: 24 },
  { hour: 19, minute: 40, kind: 'bottle', amountMl: 120, note: 'Expressed milk' },
];

const SIBLING_SLEEPS = [{ hour: 19, minute: 30, durationMin: 660 }];

const SIBLING_FEEDS = [
  { hour: 7, minute: 30, kind: 'solids', note: 'Porridge with blueberries' },
  { hour: 16, minute: 45, kind: 'solids' },
];

function pickCyclic(values, index) {
  return values[index % values.length];
}

/** Repeats `routine` over the last `dayCount` days. Returns the items between birth and `now`. */
function repeatRoutine(routine, { child, dayCount, now }) {
  const days = Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addCalendarDays(toCalendarDate(now), -dayIndex);
    return routine.map(({ hour, minute, durationMin = 0, ...details }, itemIndex) => {
      const index = dayIndex * routine.length + itemIndex;
      const startMinute = minute + pickCyclic(DAY_OFFSET_MINUTES, dayIndex);
      const endMinute = startMinute + durationMin;
      return {
        id: `${child.id}-${index}`,
        childId: child.id,
        start: toInstant(date, hour, startMinute + pickCyclic(JITTER_MINUTES, index)),
        end: toInstant(date, hour, endMinute + pickCyclic(JITTER_MINUTES, index + 2)),
        note: null,
        ...details,
      };
    });
  });
  const birth = toInstant(child.birthDate);
  return days.flat().filter(({ start, end }) => start >= birth && Math.max(start, end) <= now);
}

function toFeedLog({ end, amountMl = null, ...item }) {
  const durationMin = item.kind.startsWith('breast') ? (end - item.start) / MS_PER_MINUTE : null;
  // The night on which DST starts can put the end of the night feed before its start.
  return { ...item, amountMl, durationMin: durationMin > 0 ? durationMin : null, isRunning: false };
}

async function seedRoutine(database, { sleeps, feeds, ...period }) {
  for (const sleepLog of repeatRoutine(sleeps, period)) {
    await upsertSleepLog(database, sleepLog);
  }
  for (const item of repeatRoutine(feeds, period)) {
    await upsertFeedLog(database, toFeedLog(item));
  }
}

export async function seedLogs({ database, baby, sibling, now }) {
  await seedRoutine(database, {
    sleeps: BABY_SLEEPS,
    feeds: BABY_FEEDS,
    child: baby,
    dayCount: BABY_DAY_COUNT,
    now,
  });
  await seedRoutine(database, {
    sleeps: SIBLING_SLEEPS,
    feeds: SIBLING_FEEDS,
    child: sibling,
    dayCount: SIBLING_DAY_COUNT,
    now,
  });
}
