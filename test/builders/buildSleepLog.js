/** `start` and `end` are date-time strings, local unless they end in Z. No `end` means running. */
export function buildSleepLog({ start, end = null, childId = 'nora', ...overrides }) {
  return {
    id: `sleep-${childId}-${start}`,
    childId,
    start: Date.parse(start),
    end: end && Date.parse(end),
    note: null,
    ...overrides,
  };
}
