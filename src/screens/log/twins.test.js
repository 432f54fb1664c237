import { screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../../../test/builders/buildChild';
import { renderLogApp } from '../../../test/drivers/logDriver';
import { pressButton } from '../../../test/userActions';

const TWINS = [buildChild(), buildChild({ id: 'iver', name: 'Iver', createdAt: 2 })];
const TIMER = { childId: 'iver', start: '2027-01-08T11:50' };

it('starts the timers of both twins in three quick taps', async () => {
  const { listSleeps } = await renderLogApp({ children: TWINS });

  await pressButton(/^Start sleep timer/);
  await pressButton('Switch to Iver');
  await pressButton(/^Start sleep timer/);

  expect(await listSleeps()).toMatchObject([{ childId: 'nora' }, { childId: 'iver' }]);
});

it.each([
  ['asleep now', { sleeps: [TIMER] }],
  ['feeding now', { feeds: [{ ...TIMER, kind: 'breast_l', isRunning: true }] }],
])('shows on the avatar that the twin is %s', async (expected, logs) => {
  await renderLogApp({ children: TWINS, ...logs });

  expect(screen.getByRole('button', { name: `Switch to Iver, ${expected}` })).toBeOnTheScreen();
});

it('shows no avatar for an older sibling', async () => {
  await renderLogApp({ children: [buildChild(), buildSibling()] });

  expect(screen.queryByRole('button', { name: /^Switch to/ })).toBeNull();
});
