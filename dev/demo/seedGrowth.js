import { upsertGrowthEntry } from '../../src/database/growthEntryRepository';
import { getAgeDays } from '../../src/domain/age';
import { calculateValueAtPercentile } from '../../src/domain/growthPercentile';
import { MAX_REFERENCE_AGE_DAYS } from '../../src/domain/growthReference';
import { addCalendarDays, countDaysBetween, toCalendarDate } from '../../src/utils/calendarDate';
import { clampNumber } from '../../src/utils/clampNumber';

const VISIT_AGES_DAYS = [0, 9, 28, 42, 91, 122, 152, 183, 243, 304, 365, 456, 548, 735, 1100, 1461];
const LATEST_ENTRY_DAYS_AGO = 2;
const LAST_HEAD_AGE_DAYS = 365;
const BASE_PERCENTILES = { weight: 50, length: 58, head: 64 };
const PERCENTILE_VARIATION = 5;
/** Approximate relative growth a day, for ages that the reference does not cover. */
const PRETERM_GROWTH_RATES = { weight: 0.012, length: 0.0033, head: 0.003 };
const LATE_GROWTH_RATE = 0.0002;

function estimateValue(child, measure, date, percentileOffset) {
  const ageDays = countDaysBetween(child.expectedBirthDate ?? child.birthDate, date);
  const referenceAgeDays = clampNumber(ageDays, 0, MAX_REFERENCE_AGE_DAYS);
  const referenceValue = calculateValueAtPercentile({
    measure,
    sex: child.sex === 'boy' ? 'boy' : 'girl',
    ageDays: referenceAgeDays,
    percentile: BASE_PERCENTILES[measure] + percentileOffset,
  });
  const growthRate = ageDays < 0 ? PRETERM_GROWTH_RATES[measure] : LATE_GROWTH_RATE;
  const value = referenceValue * Math.exp(growthRate * (ageDays - referenceAgeDays));
  return Number(value.toFixed(measure === 'weight' ? 2 : 1));
}

/** With `entryCount`, the ages are evenly spaced; otherwise they follow the health-centre visits. */
function listEntryAges(child, today, entryCount) {
  const lastAgeDays = Math.max(0, getAgeDays(child.birthDate, today) - LATEST_ENTRY_DAYS_AGO);
  if (entryCount) {
    return Array.from({ length: entryCount }, (_, index) =>
      Math.round(((index + 1) * lastAgeDays) / entryCount),
    );
  }
  return [...VISIT_AGES_DAYS.filter((ageDays) => ageDays < lastAgeDays), lastAgeDays];
}

async function seedChildGrowth(database, child, now, entryCount) {
  for (const [index, ageDays] of listEntryAges(child, toCalendarDate(now), entryCount).entries()) {
    const date = addCalendarDays(child.birthDate, ageDays);
    const percentileOffset = PERCENTILE_VARIATION * Math.sin(Math.sqrt(ageDays));
    const getValue = (measure) => estimateValue(child, measure, date, percentileOffset);
    await upsertGrowthEntry(database, {
      id: `${child.id}-growth-${index}`,
      childId: child.id,
      date,
      weightKg: getValue('weight'),
      lengthCm: getValue('length'),
      headCm: ageDays <= LAST_HEAD_AGE_DAYS ? getValue('head') : null,
      createdAt: now,
    });
  }
}

/** Browser tests set `demoOptions.growthEntryCount` for a baby who is measured often. */
export async function seedGrowth({ database, baby, sibling, now }) {
  await seedChildGrowth(database, baby, now, globalThis.demoOptions?.growthEntryCount);
  await seedChildGrowth(database, sibling, now);
}
