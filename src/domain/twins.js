import { countDaysBetween } from '../utils/calendarDate';

/** Twins can be born on either side of midnight. */
const MAX_TWIN_GAP_DAYS = 1;

/** Returns the twins of `child` in cyclic order, so that always taking the first visits them all. */
export function listTwins(child, children) {
  const index = children.findIndex(({ id }) => id === child.id);
  return [...children.slice(index + 1), ...children.slice(0, index)].filter(
    ({ birthDate }) => Math.abs(countDaysBetween(birthDate, child.birthDate)) <= MAX_TWIN_GAP_DAYS,
  );
}
