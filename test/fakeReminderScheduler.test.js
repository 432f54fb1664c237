import { createFakeReminderScheduler } from './fakeReminderScheduler';

const MONDAY = new Date(2027, 0, 11, 9);
const TUESDAY = new Date(2027, 0, 12, 9);

let scheduler;

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 0, 8, 12));
  scheduler = createFakeReminderScheduler();
});

it('has no permission before it is requested', async () => {
  expect(await scheduler.hasPermission()).toBe(false);
});

it.each([
  ['granted', true],
  ['denied', false],
])('resolves a %s permission request to %s', async (permission, expected) => {
  scheduler.setPermission(permission);

  expect(await scheduler.requestPermission()).toBe(expected);
});

it('fires only the reminders that the clock passes', async () => {
  await scheduler.requestPermission();
  await scheduler.schedule('first', MONDAY, 'Title', 'Body');
  await scheduler.schedule('second', TUESDAY, 'Title', 'Body');

  const firedReminders = scheduler.advanceClockTo(MONDAY);

  expect(firedReminders).toEqual([{ id: 'first', fireDate: MONDAY, title: 'Title', body: 'Body' }]);
  expect(scheduler.listScheduled()).toMatchObject([{ id: 'second' }]);
});

it('fires nothing after permission is withdrawn', async () => {
  await scheduler.requestPermission();
  await scheduler.schedule('first', MONDAY, 'Title', 'Body');

  scheduler.setPermission('denied');

  expect(scheduler.advanceClockTo(MONDAY)).toEqual([]);
});

it('rejects a date in the past', async () => {
  scheduler.advanceClockTo(TUESDAY);

  await expect(scheduler.schedule('first', MONDAY, 'Title', 'Body')).rejects.toThrow('future');
});

it('rejects the 65th reminder', async () => {
  for (let index = 0; index < 64; index += 1) {
    await scheduler.schedule(`reminder-${index}`, MONDAY, 'Title', 'Body');
  }

  await expect(scheduler.schedule('last', MONDAY, 'Title', 'Body')).rejects.toThrow('64');
});

it('passes a cold-start tap to the first subscriber only', () => {
  const firstListener = jest.fn();
  const secondListener = jest.fn();
  scheduler.simulateTap('first');

  scheduler.subscribeToTaps(firstListener);
  scheduler.subscribeToTaps(secondListener);

  expect(firstListener.mock.calls).toEqual([['first']]);
  expect(secondListener).not.toHaveBeenCalled();
});
