/** Look-up in the WHO Child Growth Standards. docs/growth.md describes the table. */
import referenceRows from '../data/growthReference.json';
import { groupAdjacent } from '../utils/groupAdjacent';

export const MAX_REFERENCE_AGE_DAYS = 1826;
/** The reference is lying length before this age and standing height from it. */
export const STANDING_HEIGHT_AGE_DAYS = 731;

const TABLES = groupAdjacent(referenceRows, ({ measure, sex }) => `${measure}/${sex}`);

/** Returns `{ ageDays, L, M, S }` rows by ascending age; none if `sex` is 'unstated'. */
export function listReferenceRows({ measure, sex }) {
  return TABLES.find(({ key }) => key === `${measure}/${sex}`)?.items ?? [];
}

/** Returns `{ L, M, S }`, linear between adjacent rows, or null outside the reference. */
export function interpolateLms({ measure, sex, ageDays }) {
  const rows = listReferenceRows({ measure, sex });
  const upperIndex = rows.findIndex((row, index) => index > 0 && row.ageDays >= ageDays);
  if (ageDays < 0 || upperIndex === -1) {
    return null;
  }
  const lowerRow = rows[upperIndex - 1];
  const upperRow = rows[upperIndex];
  const fraction = (ageDays - lowerRow.ageDays) / (upperRow.ageDays - lowerRow.ageDays);
  const interpolateColumn = (name) => lowerRow[name] * (1 - fraction) + upperRow[name] * fraction;
  return { L: interpolateColumn('L'), M: interpolateColumn('M'), S: interpolateColumn('S') };
}
