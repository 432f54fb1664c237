/** A feed log is `{ id, childId, kind, start, durationMin, amountMl, note, isRunning }`. */
import { MS_PER_MINUTE } from '../constants/time';

export const FEED_TYPES = ['breast', 'bottle', 'solids'];
export const BREAST_KINDS = ['breast_l', 'breast_r', 'breast_both'];

export const DURATION_RANGE_MIN = { min: 1, max: 240, step: 1 };
export const AMOUNT_RANGE_ML = { min: 1, max: 1000, step: 5 };
export const DURATION_PRESETS_MIN = [5, 10, 15, 20, 30];

const DEFAULT_AMOUNT_PRESETS_ML = [120, 90, 150, 60, 180];
const OPPOSITE_BREAST_KINDS = { breast_l: 'breast_r', breast_r: 'breast_l' };

/** Returns the item of FEED_TYPES that `kind` belongs to. */
export function getFeedType(kind) {
  return BREAST_KINDS.includes(kind) ? 'breast' : kind;
}

/** A timer is stale once it has run longer than a feed can last, so its end is unknown. */
export function isStaleFeedTimer({ start, isRunning }, now) {
  return isRunning && now - start > DURATION_RANGE_MIN.max * MS_PER_MINUTE;
}

/** Returns `feedLog` with its timer stopped at `end`, at least one minute long. */
export function finishFeed(feedLog, end) {
  const minutes = Math.round((end - feedLog.start) / MS_PER_MINUTE);
  return { ...feedLog, isRunning: false, durationMin: Math.max(DURATION_RANGE_MIN.min, minutes) };
}

/** Returns the other side than `lastBreastKind`, or null if that was both sides or is absent. */
export function suggestBreastKind(lastBreastKind) {
  return OPPOSITE_BREAST_KINDS[lastBreastKind] ?? null;
}

/** Returns five ascending amounts: the first distinct `recentAmountsMl`, filled up with defaults. */
export function listAmountPresets(recentAmountsMl) {
  return [...new Set([...recentAmountsMl, ...DEFAULT_AMOUNT_PRESETS_ML])]
    .slice(0, DEFAULT_AMOUNT_PRESETS_ML.length)
    .sort((first, second) => first - second);
}

/** Returns the next multiple of `step` above `quantity`, at most `max`. */
export function incrementQuantity(quantity, { max, step }) {
  return Math.min(max, (Math.floor(quantity / step) + 1) * step);
}

/** Returns the next multiple of `step` below `quantity`, at most `max`, or null below `min`. */
export function decrementQuantity(quantity, { min, max, step }) {
  const result = Math.min(max, (Math.ceil(quantity / step) - 1) * step);
  return result < min ? null : result;
}
