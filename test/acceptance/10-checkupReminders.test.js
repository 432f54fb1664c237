import { buildChild } from '../builders/buildChild';
import { renderApp } from '../renderApp';
import { pressButton, pressCheckbox, pressSwitch, pressTab } from '../userActions';

let reminderScheduler;

function listVisitFireDates() {
  return reminderScheduler
    .listScheduled()
    .filter((reminder) => reminder.body.startsWith('3-month visit'))
    .map((reminder) => reminder.fireDate);
}

// The 3-month visit is due on 2027-01-29, five days later.
beforeEach(async () => {
  const { services } = await renderApp({ now: '2027-01-24T12:00', children: [buildChild()] });
  reminderScheduler = services.reminderScheduler;
  await pressTab('Settings');
  await pressSwitch('Health-centre visit');
  await pressTab('Health');
});

it('schedules a reminder for three days from now at 09:00', () => {
  expect(listVisitFireDates()).toEqual([new Date('2027-01-27T09:00')]);
});

it('cancels the reminder when the check-up is marked done', async () => {
  await pressCheckbox('3-month visit');

  expect(listVisitFireDates()).toEqual([]);
});

it('restores the reminder on undo', async () => {
  await pressCheckbox('3-month visit');

  await pressButton('Undo');

  expect(listVisitFireDates()).toEqual([new Date('2027-01-27T09:00')]);
});
