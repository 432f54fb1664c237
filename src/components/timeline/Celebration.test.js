import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildChild } from '../../../test/builders/buildChild';
import { renderApp } from '../../../test/renderApp';
import { pressButton, switchChild } from '../../../test/userActions';
import { listCelebratedMilestoneIds } from '../../database/milestoneStatusRepository';

const CHILD = buildChild({ birthDate: '2026-03-01' });
const TWIN = { ...CHILD, id: 'twin', name: 'Iver' };
const WEEK_6 = '2026-04-12T08:00';

function renderTwins() {
  return renderApp({ now: '2026-03-20T12:00', children: [CHILD, TWIN] });
}

it('names the age when the app is resumed across daylight saving time', async () => {
  const { resumeApp } = await renderTwins();

  await resumeApp(WEEK_6);

  expect(screen.getByText('6 weeks old')).toBeOnTheScreen();
});

it.each([
  ['2026-09-20', 0],
  ['2026-09-21', 1],
])('on %s, a child who was due on 10 August gets %i celebration', async (date, expectedCount) => {
  const child = buildChild({ birthDate: '2026-06-01', expectedBirthDate: '2026-08-10' });
  const { resumeApp } = await renderApp({ now: '2026-06-20T12:00', children: [child] });

  await resumeApp(`${date}T08:00`);

  expect(screen.queryAllByRole('button', { name: 'Read about it' })).toHaveLength(expectedCount);
});

it('opens the milestone from "Read about it"', async () => {
  const { resumeApp } = await renderTwins();
  await resumeApp(WEEK_6);

  await pressButton('Read about it');

  expect(screen.getByRole('heading', { name: 'Milestone 2 of 14' })).toBeOnTheScreen();
});

it('plays for a sibling after the switch', async () => {
  const { resumeApp } = await renderTwins();
  await resumeApp(WEEK_6);
  await pressButton('Close');

  await switchChild('Iver');

  expect(screen.getByText('A new period begins for Iver')).toBeOnTheScreen();
});

it('plays only the latest milestone after a long absence', async () => {
  const { restartApp } = await renderTwins();

  await restartApp('2026-07-01T12:00');

  expect(screen.getByRole('heading')).toHaveTextContent('Reaching out');
});

it('marks the earlier milestones too when dismissed after a long absence', async () => {
  const { database, restartApp } = await renderTwins();
  await restartApp('2026-07-01T12:00');

  await pressButton('Close');

  expect(await listCelebratedMilestoneIds(database, CHILD.id)).toEqual([1, 2, 3, 4]);
});

it('closes even if the write fails', async () => {
  const { resumeApp, failDatabaseWrites } = await renderTwins();
  await resumeApp(WEEK_6);
  failDatabaseWrites();

  await pressButton('Close');

  expect(screen.getByText('Nora is')).toBeOnTheScreen();
});

it('shows the final frame at once under reduce-motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const { resumeApp } = await renderTwins();

  await resumeApp(WEEK_6);

  const topStone = screen.getByTestId('celebration-top-stone', { includeHiddenElements: true });
  expect(topStone).toHaveStyle({ opacity: 1, transform: [{ translateY: 0 }] });
});
