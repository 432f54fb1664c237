import { screen } from '@testing-library/react-native';

import { renderLogApp } from '../drivers/logDriver';

async function resumeInNewYork({ resumeApp }) {
  setTimeZone('America/New_York');
  await resumeApp();
}

it('moves a feed to its day and time in the new time zone', async () => {
  const app = await renderLogApp({ segment: 'Food', feeds: [{ start: '2027-01-08T03:00' }] });

  await resumeInNewYork(app);

  expect(screen.getByRole('button', { name: /21:00 · Bottle \(7 Jan\)/ })).toBeOnTheScreen();
});

it('recounts the feeds of today', async () => {
  const app = await renderLogApp({ segment: 'Food', feeds: [{ start: '2027-01-08T03:00' }] });

  await resumeInNewYork(app);

  expect(screen.getByLabelText('Feeds today: 0')).toBeOnTheScreen();
});

it('shows the clock times of a sleep in the new time zone', async () => {
  const sleeps = [{ start: '2027-01-08T09:00', end: '2027-01-08T10:00' }];
  const app = await renderLogApp({ segment: 'Sleep', sleeps });

  await resumeInNewYork(app);

  expect(screen.getByText('03:00 – 04:00')).toBeOnTheScreen();
});

it('reschedules reminders for 09:00 in the new time zone', async () => {
  const app = await renderLogApp({
    settings: { checkupReminders: true },
    seed: ({ services }) => services.reminderScheduler.requestPermission(),
  });

  await resumeInNewYork(app);

  const [firstReminder] = app.services.reminderScheduler.listScheduled();
  expect(firstReminder.fireDate).toEqual(new Date('2027-01-27T09:00-05:00'));
});
