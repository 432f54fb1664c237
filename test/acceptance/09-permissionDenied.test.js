import { screen } from '@testing-library/react-native';

import { buildChild } from '../builders/buildChild';
import { renderApp } from '../renderApp';
import { pressButton, pressSwitch, pressTab } from '../userActions';

async function enableWithPermissionDenied() {
  const app = await renderApp({ children: [buildChild()] });
  app.services.reminderScheduler.setPermission('denied');
  await pressTab('Settings');
  await pressSwitch('New milestone');
  return app;
}

it('shows the system-settings notice when permission is denied', async () => {
  await enableWithPermissionDenied();

  expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
});

it('links from the notice to the system settings', async () => {
  const { services } = await enableWithPermissionDenied();

  await pressButton('Open system settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});
