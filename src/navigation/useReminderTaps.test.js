import { screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../../test/builders/buildChild';
import { renderApp } from '../../test/renderApp';
import { pressButton, tapReminder, typeText } from '../../test/userActions';

let app;

async function tapReminderByTitle(title) {
  const { reminderScheduler } = app.services;
  const { id } = reminderScheduler.listScheduled().find((reminder) => reminder.title === title);
  await tapReminder(app, id);
}

describe('while the app runs', () => {
  beforeEach(async () => {
    app = await renderApp({
      children: [buildChild(), buildSibling()],
      settings: { milestoneReminders: true, checkupReminders: true },
      seed: ({ services }) => services.reminderScheduler.requestPermission(),
    });
  });

  it.each([
    ['A new period for Emil', 'A wider world'],
    ['Health centre: Emil', '4-year visit'],
  ])('a tap on "%s" opens "%s"', async (title, expectedHeading) => {
    await tapReminderByTitle(title);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('a tap makes the child of the reminder active', async () => {
    await tapReminderByTitle('A new period for Emil');

    await pressButton('Back');

    expect(screen.getByText('Emil is')).toBeOnTheScreen();
  });

  it('a tap keeps the input of an open form', async () => {
    await pressButton(/^Switch child/);
    await pressButton('Add child');
    await typeText('Name', 'Iver');

    await tapReminderByTitle('A new period for Emil');
    await pressButton('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Iver');
  });

  it('an open sheet does not cover the screen that a tap opens', async () => {
    await pressButton(/^Switch child/);

    await tapReminderByTitle('A new period for Emil');

    expect(screen.queryByText('Your children')).toBeNull();
  });
});

it.each([
  ['opens the milestone', 'milestone:emil:14:lead', 'A wider world'],
  ['is ignored for a deleted child', 'milestone:deleted:14:lead', 'Timeline'],
])('a tap that starts the app %s', async (title, reminderId, expectedHeading) => {
  await renderApp({
    children: [buildChild(), buildSibling()],
    seed: ({ services }) => services.reminderScheduler.simulateTap(reminderId),
  });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
