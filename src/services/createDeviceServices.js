import DateTimePicker from '@react-native-community/datetimepicker';
import { randomUUID } from 'expo-crypto';
import { Appearance, Linking } from 'react-native';

import { HtmlPreview } from './HtmlPreview';
import { openDatabaseFile } from './openDatabaseFile';
import { createPdfExporter } from './pdfExporter';
import { createPhotoPicker } from './photoPicker';
import { createPhotoStorage } from './photoStorage';
import { createReminderScheduler } from './reminderScheduler';
import { createSettingsStorage } from './settingsStorage';
import { DEFAULT_STORAGE_NAMES } from './storageNames';

/** Returns the `services` prop of App, backed by the phone's native modules. */
export function createDeviceServices({
  databaseName,
  settingsKey,
  photoDirectoryName,
} = DEFAULT_STORAGE_NAMES) {
  return {
    openDatabase: () => openDatabaseFile(databaseName),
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
