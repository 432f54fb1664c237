import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, Linking } from 'react-native';

import { createTestServices } from '../../test/createTestServices';
import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => jest.fn());
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const services = createDeviceServices();

function listFunctionNames(serviceObject) {
  return Object.entries(serviceObject).flatMap(([name, service]) =>
    typeof service === 'function' ? name : Object.keys(service).map((key) => `${name}.${key}`),
  );
}

it('has a test fake for every function', async () => {
  const fakeFunctionNames = listFunctionNames(await createTestServices());

  expect(fakeFunctionNames).toEqual(expect.arrayContaining(listFunctionNames(services)));
});

it('opens varde.db on a new connection', async () => {
  await services.openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('varde.db', { useNewConnection: true });
});

it('keeps photos in the document directory', () => {
  expect(services.photoStorage.getUri('nora/1.jpg')).toBe(
    'file:///mock/document/photos/nora/1.jpg',
  );
});

it('creates UUIDs as ids', () => {
  randomUUID.mockReturnValue('0b0e7b0c-51a3-4d0e-9f0a-6a1c2f3d4e5f');

  expect(services.createId()).toBe('0b0e7b0c-51a3-4d0e-9f0a-6a1c2f3d4e5f');
});

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('maps theme %s to colour scheme %s', (theme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  services.setColorScheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});

it('opens the system settings', async () => {
  await services.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('settingsStorage', () => {
  beforeEach(() => AsyncStorage.clear());

  it('reads null before the first write', async () => {
    expect(await services.settingsStorage.read()).toBeNull();
  });

  it('reads the text that was written', async () => {
    await services.settingsStorage.write('{"theme":"dark"}');

    expect(await services.settingsStorage.read()).toBe('{"theme":"dark"}');
  });

  it('clears only its own key', async () => {
    await AsyncStorage.setItem('varde.settings', '{}');
    await AsyncStorage.setItem('other', '{}');

    await services.settingsStorage.clear();

    expect(await AsyncStorage.getAllKeys()).toEqual(['other']);
  });
});
