import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';

it('opens on the form for the first child', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Welcome to Varde' })).toBeVisible();
  expect(screen.getByLabelText('Name')).toBeVisible();
});

it('offers no way to another screen', async () => {
  await renderApp();

  expect(screen.queryByRole('tab')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
