import { randomUUID } from 'expo-crypto';

import { openDatabaseFile } from '../../src/services/openDatabaseFile';
import { createPhotoPicker } from '../../src/services/photoPicker';
import { createSettingsStorage } from '../../src/services/settingsStorage';
import { createMemoryReminderScheduler } from '../memoryReminderScheduler';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserHtmlPreview } from './BrowserHtmlPreview';
import { createBrowserPdfExporter } from './browserPdfExporter';
import { createBrowserPhotoStorage } from './browserPhotoStorage';

/** Sets the colours of scrollbars and other controls that the browser draws. */
function setColorScheme(theme) {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}

/** The database, ids, settings and photo picker are the device adapters, which run in a browser. */
export async function createBrowserServices({ databaseName, settingsKey, photoDirectoryName }) {
  const photoPicker = createPhotoPicker();

  return {
    openDatabase: () => openDatabaseFile(databaseName),
    createId: () => randomUUID(),
    setColorScheme,
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
    settingsStorage: createSettingsStorage(settingsKey),
    // Otherwise every reload would look like a withdrawn permission.
    reminderScheduler: createMemoryReminderScheduler({ isInitiallyGranted: true }),
    photoPicker: {
      ...photoPicker,
      // The browser's file chooser has no selection limit.
      pickFromLibrary: async (maxCount) =>
        (await photoPicker.pickFromLibrary(maxCount)).slice(0, maxCount),
    },
    photoStorage: await createBrowserPhotoStorage(photoDirectoryName),
    pdfExporter: createBrowserPdfExporter(),
    DateTimePicker: BrowserDateTimePicker,
    HtmlPreview: BrowserHtmlPreview,
  };
}
