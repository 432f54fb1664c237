import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../App';
import { connectDatabase } from '../src/database/connectDatabase';
import { saveChild } from '../src/store/saveChild';
import { createTestServices } from './createTestServices';
import { waitForIdle } from './userActions';

function mockAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState) => act(() => listeners.forEach((listener) => listener(appState)));
}

/**
 * Starts the whole app on real SQLite and in-memory fakes.
 * `now` is a local date-time string; `seed({ database, services })` prepares storage first.
 */
export async function renderApp({ now, children = [], settings, seed } = {}) {
  if (now) {
    jest.setSystemTime(new Date(now));
  }
  const emitAppState = mockAppState();
  const services = await createTestServices();
  const connection = await services.openDatabase();
  const database = await connectDatabase(services.openDatabase);
  for (const child of children) {
    await saveChild(database, child, Date.now());
  }
  if (settings) {
    await services.settingsStorage.write(JSON.stringify(settings));
  }
  await seed?.({ database, services });

  async function startApp() {
    render(<App services={services} />);
    await waitForIdle();
  }
  await startApp();

  return {
    services,
    database,
    /** Kills the app and starts it again on the same storage, optionally at the time `newNow`. */
    async restartApp(newNow = Date.now()) {
      screen.unmount();
      jest.setSystemTime(new Date(newNow));
      await startApp();
    },
    /** Sends the app to the background and brings it back, optionally at the time `newNow`. */
    async resumeApp(newNow = Date.now()) {
      emitAppState('background');
      jest.setSystemTime(new Date(newNow));
      emitAppState('active');
      await waitForIdle();
    },
    /** Makes every database write fail until the returned function is called. */
    failDatabaseWrites() {
      const spy = jest
        .spyOn(connection, 'runAsync')
        .mockRejectedValue(new Error('database or disk is full'));
      return () => spy.mockRestore();
    },
    /** Makes every database read fail until the returned function is called. */
    failDatabaseReads() {
      const spies = ['getAllAsync', 'getFirstAsync'].map((methodName) =>
        jest.spyOn(connection, methodName).mockRejectedValue(new Error('disk I/O error')),
      );
      return () => spies.forEach((spy) => spy.mockRestore());
    },
  };
}
