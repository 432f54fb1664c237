import { buildFeedLog } from '../../test/builders/buildFeedLog';
import {
  AMOUNT_RANGE_ML,
  decrementQuantity,
  finishFeed,
  incrementQuantity,
  isStaleFeedTimer,
  listAmountPresets,
  suggestBreastKind,
} from './feedLog';

const RUNNING_LOG = buildFeedLog({ kind: 'breast_l', start: '2027-01-08T12:00', isRunning: true });

it.each([
  ['12:00:05', 1],
  ['12:14:20', 14],
  ['12:14:40', 15],
  ['11:00:00', 1],
])('a timer from 12:00 that stops at %s lasts %i min', (time, expected) => {
  expect(finishFeed(RUNNING_LOG, Date.parse(`2027-01-08T${time}`)).durationMin).toBe(expected);
});

it.each([
  ['16:00:00', false],
  ['16:00:01', true],
])('at %s, a timer from 12:00 is stale: %s', (time, expected) => {
  expect(isStaleFeedTimer(RUNNING_LOG, Date.parse(`2027-01-08T${time}`))).toBe(expected);
});

it.each([
  ['breast_l', 'breast_r'],
  ['breast_r', 'breast_l'],
  ['breast_both', null],
  [null, null],
])('after %s, suggests %s', (lastBreastKind, expected) => {
  expect(suggestBreastKind(lastBreastKind)).toBe(expected);
});

it.each([
  { recentAmountsMl: [], expected: [60, 90, 120, 150, 180] },
  { recentAmountsMl: [35, 35, 120], expected: [35, 60, 90, 120, 150] },
  { recentAmountsMl: [50, 45, 40, 35, 30, 25], expected: [30, 35, 40, 45, 50] },
])('offers $expected after the amounts $recentAmountsMl', ({ recentAmountsMl, expected }) => {
  expect(listAmountPresets(recentAmountsMl)).toEqual(expected);
});

it.each([
  [0, 5],
  [120, 125],
  [122, 125],
  [1000, 1000],
])('increments %i ml to %i ml', (amountMl, expected) => {
  expect(incrementQuantity(amountMl, AMOUNT_RANGE_ML)).toBe(expected);
});

it.each([
  [120, 115],
  [122, 120],
  [5000, 1000],
  [5, null],
])('decrements %i ml to %s', (amountMl, expected) => {
  expect(decrementQuantity(amountMl, AMOUNT_RANGE_ML)).toBe(expected);
});
