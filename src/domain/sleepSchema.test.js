import { buildChild, buildSibling } from '../../test/builders/buildChild';
import { buildSleepLog } from '../../test/builders/buildSleepLog';
import { createSleepSchema } from './sleepSchema';

const NAP = { start: '2027-01-08T09:00', end: '2027-01-08T10:00' };

function validateSleep(sleep, context) {
  const sleepLog = buildSleepLog({ childId: 'emil', ...sleep });
  return createSleepSchema({
    children: [buildChild(), buildSibling()],
    runningLogs: [],
    storedLog: null,
    now: Date.parse('2027-01-08T12:00'),
    ...context,
  }).validateSync({ ...sleepLog, end: sleepLog.end ?? 0, isRunning: sleepLog.end === null });
}

it.each([
  ['24 hours over the start of DST', { start: '2026-03-28T12:00', end: '2026-03-29T13:00' }],
  ['an end at this minute', { ...NAP, end: '2027-01-08T12:00' }],
  ['a start on the date of birth', { start: '2023-09-12T00:00', end: '2023-09-12T01:00' }],
  ['a note of 500 emoji', { ...NAP, note: '👶'.repeat(500) }],
])('accepts %s', (title, sleep) => {
  expect(() => validateSleep(sleep)).not.toThrow();
});

it.each([
  ['sleep.errors.tooLong', { start: '2026-10-24T12:00', end: '2026-10-25T11:30' }],
  ['sleep.errors.tooLong', { start: '2027-01-07T11:59' }],
  ['sleep.errors.endBeforeStart', { ...NAP, end: NAP.start }],
  ['log.errors.timeInFuture', { ...NAP, end: '2027-01-08T12:01' }],
  ['log.errors.timeInFuture', { start: '2027-01-08T12:01' }],
  ['errors.dateBeforeBirth', { start: '2023-09-11T23:59', end: '2023-09-12T01:00' }],
])('reports %s for %j', (expected, sleep) => {
  expect(() => validateSleep(sleep)).toThrow(expected);
});

it('refuses a note of 501 characters', () => {
  expect(() => validateSleep({ ...NAP, note: 'a'.repeat(501) })).toThrow('errors.noteTooLong');
});

it('refuses a move to a sibling who was not born yet', () => {
  const sleep = { start: '2026-06-01T12:00', end: '2026-06-01T13:00' };
  const storedLog = buildSleepLog({ ...sleep, childId: 'emil' });

  expect(() => validateSleep({ ...sleep, childId: 'nora' }, { storedLog })).toThrow(
    'errors.dateBeforeBirth',
  );
});

it('accepts the stored times after the clock was set back', () => {
  const storedLog = buildSleepLog({ ...NAP, childId: 'emil' });
  const now = Date.parse('2027-01-07T12:00');

  expect(() => validateSleep(NAP, { storedLog, now })).not.toThrow();
});

it('accepts a sleep today when travel puts the date of birth one day ahead', () => {
  const children = [buildSibling({ birthDate: '2027-01-09' })];

  expect(() => validateSleep(NAP, { children })).not.toThrow();
});
