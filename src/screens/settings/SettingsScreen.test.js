import { screen } from '@testing-library/react-native';

import { buildChild } from '../../../test/builders/buildChild';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressRadio, pressTab } from '../../../test/userActions';

async function openSettings(settings) {
  const app = await renderApp({ children: [buildChild()], settings });
  await pressTab('Settings');
  return app;
}

it('keeps the dark theme after a restart', async () => {
  const { restartApp } = await openSettings();
  await pressRadio('Dark');

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Timeline' })).toHaveStyle({ color: '#E9ECF6' });
});

it('passes the theme on to native views', async () => {
  const { services } = await openSettings();

  await pressRadio('Dark');

  expect(services.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('changes the language of the content on other tabs', async () => {
  await openSettings();

  await pressButton(/^Language/);
  await pressRadio('Norsk bokmål');
  await pressTab('Tidslinje');

  expect(screen.getByRole('button', { name: 'Nå: De første smilene' })).toBeOnTheScreen();
});

it('says so when a setting cannot be stored', async () => {
  const { services } = await openSettings();
  jest
    .spyOn(services.settingsStorage, 'write')
    .mockRejectedValueOnce(new Error('Simulated failure'));

  await pressRadio('Dark');

  expect(screen.getByText(/^Your choice could not be saved/)).toBeOnTheScreen();
});

it('stores a setting on a retry after a failed write', async () => {
  const { services } = await openSettings();
  jest
    .spyOn(services.settingsStorage, 'write')
    .mockRejectedValueOnce(new Error('Simulated failure'));
  await pressRadio('Dark');

  await pressRadio('Dark');

  expect(JSON.parse(await services.settingsStorage.read()).theme).toBe('dark');
});

it.each([
  [0, 'Decrease'],
  [14, 'Increase'],
])('stops the lead time at %i days', async (checkupLeadDays, direction) => {
  await openSettings({ checkupReminders: true, checkupLeadDays });

  expect(
    screen.getByRole('button', { name: `${direction}: Health-centre visit, days before` }),
  ).toBeDisabled();
});

it.each([/^Version 1\.0\.0$/, /^Compiled on 8 January 2027/, /does not replace the health centre/])(
  'About states %s',
  async (expectedText) => {
    await openSettings();

    await pressButton(/^About Varde/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
