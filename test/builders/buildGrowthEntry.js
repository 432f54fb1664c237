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
