import { screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../../../test/builders/buildChild';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, pressButton, switchChild } from '../../../test/userActions';

it('shows the tip for the age of the child', async () => {
  await renderApp({ children: [buildChild()] });

  expect(screen.getByText(/^Copy the small sounds you hear/)).toBeOnTheScreen();
});

it.each([
  'The first weeks, 30 Oct – 10 Dec 2026, Past',
  'Discovering hands, 29 Jan – 25 Feb, In 21 days',
])('lists "%s"', async (expectedName) => {
  await renderApp({ children: [buildChild()] });

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('opens the current milestone of a three-year-old from the age card', async () => {
  await renderApp({ children: [buildSibling()] });

  await pressButton('Now: Friends and fantasy');

  expect(screen.getByRole('heading', { name: 'Milestone 13 of 14' })).toBeOnTheScreen();
});

it('replaces the tip with a closing message from week 260', async () => {
  await renderApp({ children: [buildChild({ birthDate: '2022-01-14' })] });

  expect(screen.getByText('All milestones reached')).toBeOnTheScreen();
  expect(screen.queryByText('This week’s tip')).toBeNull();
});

it('shows both ages for a child born early', async () => {
  await renderApp({ children: [buildChild({ expectedBirthDate: '2026-12-18' })] });

  expect(screen.getByText('10 weeks, 0 days')).toBeOnTheScreen();
  expect(screen.getByText('Corrected age: 3 weeks, 0 days')).toBeOnTheScreen();
});

it('updates the age at midnight while open', async () => {
  await renderApp({ now: '2027-01-08T23:59', children: [buildChild()] });

  await advanceTime(60_000);

  expect(screen.getByText('10 weeks, 1 day')).toBeOnTheScreen();
});

it('shows age 0 when the clock is set to before the birth', async () => {
  const { resumeApp } = await renderApp({ children: [buildChild()] });

  await resumeApp('2026-10-29T23:00');

  expect(screen.getByText('0 weeks, 0 days')).toBeOnTheScreen();
});

it('follows the date of a new time zone', async () => {
  const { restartApp } = await renderApp({ now: '2027-01-08T20:00', children: [buildChild()] });

  setTimeZone('Asia/Bangkok');
  await restartApp();

  expect(screen.getByText('10 weeks, 1 day')).toBeOnTheScreen();
});

it('keeps the active child after a restart', async () => {
  const { restartApp } = await renderApp({ children: [buildChild(), buildSibling()] });
  await switchChild('Emil');

  await restartApp();

  expect(screen.getByText('Emil is')).toBeOnTheScreen();
});

it('falls back to the first child when the stored active child is missing', async () => {
  await renderApp({
    children: [buildChild(), buildSibling()],
    settings: { activeChildId: 'missing' },
  });

  expect(screen.getByText('Nora is')).toBeOnTheScreen();
});
