import { screen } from '@testing-library/react-native';

import { renderLogApp } from '../../test/drivers/logDriver';
import { pressButton, typeText } from '../../test/userActions';

beforeEach(() => renderLogApp());

it('hides the Undo of an earlier action when a form opens', async () => {
  await pressButton(/^Start sleep timer/);

  await pressButton(/Add weight/);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('keeps the confirmation of a form that closes', async () => {
  await pressButton(/Add weight/);
  await typeText(/^Weight/, '5.2');

  await pressButton('Save measurement');

  expect(screen.getByText('Measurement saved')).toBeOnTheScreen();
});
