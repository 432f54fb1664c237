import referenceRows from './growthReference.json';

it('has 440 rows', () => {
  expect(referenceRows).toHaveLength(440);
});

describe.each([
  ['weight', 'girl'],
  ['weight', 'boy'],
  ['length', 'girl'],
  ['length', 'boy'],
  ['head', 'girl'],
  ['head', 'boy'],
])('%s of a %s', (measure, sex) => {
  const ages = referenceRows
    .filter((row) => row.measure === measure && row.sex === sex)
    .map((row) => row.ageDays);

  it('covers days 0 to 1826', () => {
    expect([ages[0], ages.at(-1)]).toEqual([0, 1826]);
  });

  it('has strictly ascending ages', () => {
    expect(ages.filter((ageDays, index) => ageDays <= ages[index - 1])).toEqual([]);
  });
});
