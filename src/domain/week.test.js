import { getWeekRange } from './week';

it.each([
  [0, { startDate: '2027-01-02', endDate: '2027-01-08' }],
  [1, { startDate: '2026-12-26', endDate: '2027-01-01' }],
])('covers seven days at the week offset %i', (weekOffset, expected) => {
  expect(getWeekRange('2027-01-08', weekOffset)).toEqual(expected);
});
