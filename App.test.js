import { screen } from '@testing-library/react-native';

import * as timeline from './src/domain/timeline';
import { buildChild } from './test/builders/buildChild';
import { createSqliteConnection } from './test/helpers/createSqliteConnection';
import { renderApp } from './test/renderApp';
import { pressButton } from './test/userActions';

describe('with a corrupt database', () => {
  let corruptConnection;

  async function restartOnCorruptDatabase(settings) {
    const { services, restartApp } = await renderApp({ children: [buildChild()], settings });
    corruptConnection = await createSqliteConnection(Buffer.alloc(4096, 'not a database'));
    jest.spyOn(corruptConnection, 'execAsync');
    jest.spyOn(services, 'openDatabase').mockResolvedValueOnce(corruptConnection);
    await restartApp();
  }

  it('shows the startup error in the chosen language', async () => {
    await restartOnCorruptDatabase({ locale: 'nb' });

    expect(screen.getByRole('heading', { name: 'Varde kunne ikke åpnes' })).toBeOnTheScreen();
  });

  it('runs no migration on the file', async () => {
    await restartOnCorruptDatabase();

    expect(corruptConnection.execAsync).not.toHaveBeenCalled();
  });

  it('starts on a retry once the database opens', async () => {
    await restartOnCorruptDatabase();

    await pressButton('Try again');

    expect(screen.getByText('Nora is')).toBeOnTheScreen();
  });
});

it('asks for an update when the database is from a newer version', async () => {
  await renderApp({ seed: ({ database }) => database.run('PRAGMA user_version = 99') });

  expect(screen.getByRole('heading', { name: 'Varde needs an update' })).toBeOnTheScreen();
});

describe('when a screen throws while rendering', () => {
  beforeEach(async () => {
    // React reports each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    const getWeeklyTipSpy = jest.spyOn(timeline, 'getWeeklyTip').mockImplementation(() => {
      throw new Error('Simulated failure');
    });
    await renderApp({ children: [buildChild()] });
    getWeeklyTipSpy.mockRestore();
    consoleSpy.mockRestore();
  });

  it('shows the crash screen', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('recovers on a retry', async () => {
    await pressButton('Try again');

    expect(screen.getByText('Nora is')).toBeOnTheScreen();
  });
});
