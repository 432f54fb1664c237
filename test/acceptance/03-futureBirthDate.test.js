import { screen } from '@testing-library/react-native';

import { listChildren } from '../../src/database/childRepository';
import { renderApp } from '../renderApp';
import { pickDate, pressButton, typeText } from '../userActions';

it('blocks a birth date in the future with a date error', async () => {
  const { database } = await renderApp({ now: '2026-07-10T12:00' });
  await typeText('Name', 'Nora');
  await pickDate('Date of birth', '2026-07-11');

  await pressButton('See the timeline');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That date is in the future. Choose today or an earlier date.',
  );
  expect(await listChildren(database)).toEqual([]);
});
