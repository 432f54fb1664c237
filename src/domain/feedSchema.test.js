import { buildChild } from '../../test/builders/buildChild';
import { createFeedSchema, getNewFeedFormValues, toFeedLog } from './feedSchema';

const NOW = Date.parse('2027-01-08T12:00');
const EMPTY_STATUS = { lastLog: null, lastBreastKind: null, recentAmountsMl: [] };

function submitFeed(changes) {
  const schema = createFeedSchema({ children: [buildChild()], runningLogs: [], now: NOW });
  const values = getNewFeedFormValues({ childId: 'nora', status: EMPTY_STATUS, now: NOW });
  return toFeedLog(schema.validateSync({ ...values, ...changes }));
}

it.each([
  ['', null],
  ['  ', null],
  ['1', 1],
  [' 120 ', 120],
  ['090', 90],
  ['1000', 1000],
  ['1 000', 1000],
])('reads the amount "%s" as %s', (amountText, expected) => {
  expect(submitFeed({ type: 'bottle', amountText }).amountMl).toBe(expected);
});

it.each([
  '0',
  '1001',
  '1,000',
  '1.000',
  '1\uff0c000',
  '12\u066b5',
  '12,5',
  '-5',
  '1e2',
  '1 2',
  '120 ml',
])('refuses the amount "%s"', (amountText) => {
  expect(() => submitFeed({ type: 'bottle', amountText })).toThrow('food.errors.amount');
});

it.each([
  ['', null],
  ['1', 1],
  ['240', 240],
])('reads the duration "%s" as %s', (durationText, expected) => {
  expect(submitFeed({ type: 'breast', durationText }).durationMin).toBe(expected);
});

it.each(['0', '241', '1:30', '7,5'])('refuses the duration "%s"', (durationText) => {
  expect(() => submitFeed({ type: 'breast', durationText })).toThrow('food.errors.duration');
});

it('ignores the hidden fields of other feed types', () => {
  const feedLog = submitFeed({ type: 'solids', durationText: 'x', amountText: '120' });

  expect(feedLog).toMatchObject({ kind: 'solids', durationMin: null, amountMl: null });
});

it('keeps the part of a note after a pasted null character', () => {
  expect(submitFeed({ note: 'Before\0 after' }).note).toBe('Before after');
});
