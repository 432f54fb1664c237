/** The default entry belongs to the default child, who is then 68 days old. */
export function buildGrowthEntry(overrides) {
  return {
    id: 'growth-1',
    childId: 'nora',
    date: '2027-01-06',
    weightKg: 5.35,
    lengthCm: null,
    headCm: null,
    createdAt: 1,
    ...overrides,
  };
}

/** Returns an entry for each item of `overridesList`, with distinct ids in creation order. */
export function buildGrowthEntries(overridesList) {
  return overridesList.map((overrides, index) =>
    buildGrowthEntry({ id: `growth-${index + 1}`, createdAt: index + 1, ...overrides }),
  );
}
