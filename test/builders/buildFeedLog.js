/** `start` is a date-time string, local unless it ends in Z. */
export function buildFeedLog({ start, childId = 'nora', ...overrides }) {
  return {
    id: `feed-${childId}-${start}`,
    childId,
    kind: 'bottle',
    start: Date.parse(start),
    durationMin: null,
    amountMl: null,
    note: null,
    isRunning: false,
    ...overrides,
  };
}
