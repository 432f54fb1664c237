/** Returns the `records` of `buildVisitSummary`, empty by default. */
export function buildSummaryRecords(overrides) {
  return {
    checkupRecords: [],
    growthEntries: [],
    skillObservations: [],
    sleepLogs: [],
    feedLogs: [],
    ...overrides,
  };
}
