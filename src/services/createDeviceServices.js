import DateTimePicker from '@react-native-community/datetimepicker';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, Linking } from 'react-native';

import { HtmlPreview } from './HtmlPreview';
import { createPdfExporter } from './pdfExporter';
import { createPhotoPicker } from './photoPicker';
import { createPhotoStorage } from './photoStorage';
import { createReminderScheduler } from './reminderScheduler';
import { createSettingsStorage } from './settingsStorage';

/** Installed apps hold their data under these names. Changing one orphans that data. */
export const DEFAULT_STORAGE_NAMES = {
  databaseName: 'varde.db',
  settingsKey: 'varde.settings',
  photoDirectoryName: 'photos',
};

/** Returns the `services` prop of App, backed by the phone's native modules. */
export function createDeviceServices({
  databaseName,
  settingsKey,
  photoDirectoryName,
} = DEFAULT_STORAGE_NAMES) {
  return {
    // On Android, a cached connection can be invalid after the JavaScript runtime restarts.
    openDatabase: () => openDatabaseAsync(databaseName, { useNewConnection: true }),
    createId: () => randomUUID(),
    setColorScheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    openSystemSettings: () => Linking.openSettings(),
    settingsStorage: createSettingsStorage(settingsKey),
    reminderScheduler: createReminderScheduler(),
    photoPicker: createPhotoPicker(),
    photoStorage: createPhotoStorage(photoDirectoryName),
    pdfExporter: createPdfExporter(),
    DateTimePicker,
    HtmlPreview,
  };
}
