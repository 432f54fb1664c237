/** The default child is exactly 10 weeks old at the default test time, 2027-01-08 12:00. */
export function buildChild(overrides) {
  return {
    id: 'nora',
    name: 'Nora',
    birthDate: '2026-10-30',
    expectedBirthDate: null,
    sex: 'girl',
    color: 'pink',
    createdAt: 1,
    ...overrides,
  };
}

export function buildSibling(overrides) {
  return buildChild({
    id: 'emil',
    name: 'Emil',
    birthDate: '2023-09-12',
    sex: 'boy',
    color: 'blue',
    createdAt: 2,
    ...overrides,
  });
}
