import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pickDate, pressButton, typeText } from '../userActions';

beforeEach(async () => {
  await renderApp({ now: '2026-07-10T12:00' });
  await typeText('Name', 'Nora');
  await pickDate('Date of birth', '2026-05-01');
  await pressButton('See the timeline');
});

it('shows the age of a child added at 10 weeks', () => {
  expect(screen.getByText('10 weeks, 0 days')).toBeOnTheScreen();
});

it('lists 14 milestones', () => {
  expect(screen.getAllByHintText('Opens the milestone')).toHaveLength(14);
});

it('marks the milestone that contains week 10 as current, with its date window', () => {
  const expectedName = 'First smiles, 12 Jun – 30 Jul, Now, 21 days left';

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});
