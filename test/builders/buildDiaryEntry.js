export function buildDiaryEntry(overrides) {
  return {
    id: 'entry-1',
    childId: 'nora',
    date: '2027-01-05',
    milestoneId: null,
    createdAt: 1,
    updatedAt: 1,
    title: 'A real smile',
    body: 'Right after the morning feed.',
    photos: [],
    ...overrides,
  };
}

export function buildDiaryPhoto({ id = 'photo-1', childId = 'nora', ...overrides } = {}) {
  return {
    id,
    path: `${childId}/${id}.jpg`,
    thumbnailPath: `${childId}/${id}-thumbnail.jpg`,
    width: 2048,
    height: 1536,
    ...overrides,
  };
}
