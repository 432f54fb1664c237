import AsyncStorage from '@react-native-async-storage/async-storage';

/** Stores one string under `settingsKey`. `read` resolves to null if none is stored. */
export function createSettingsStorage(settingsKey) {
  return {
    read: () => AsyncStorage.getItem(settingsKey),
    write: (text) => AsyncStorage.setItem(settingsKey, text),
    clear: () => AsyncStorage.removeItem(settingsKey),
  };
}
