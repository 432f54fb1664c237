import { screen } from '@testing-library/react-native';

import { buildChild } from '../builders/buildChild';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

const CELEBRATION_TEXT = 'A new period begins for Nora';

function renderDayBeforeWeekSix() {
  return renderApp({
    now: '2026-06-11T12:00',
    children: [buildChild({ birthDate: '2026-05-01' })],
  });
}

it('does not celebrate on the day before a milestone starts', async () => {
  await renderDayBeforeWeekSix();

  expect(screen.queryByText(CELEBRATION_TEXT)).toBeNull();
});

it('celebrates when the app opens on the start date', async () => {
  const { restartApp } = await renderDayBeforeWeekSix();

  await restartApp('2026-06-12T12:00');

  expect(screen.getByText(CELEBRATION_TEXT)).toBeOnTheScreen();
});

it('does not celebrate again after it was dismissed', async () => {
  const { restartApp } = await renderDayBeforeWeekSix();
  await restartApp('2026-06-12T12:00');
  await pressButton('Close');

  await restartApp();

  expect(screen.queryByText(CELEBRATION_TEXT)).toBeNull();
});
