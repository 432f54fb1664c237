import { FakeDateTimePicker, FakeHtmlPreview } from './fakeNativeViews';
import { createFakePdfExporter } from './fakePdfExporter';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakePhotoStorage } from './fakePhotoStorage';
import { createFakeReminderScheduler } from './fakeReminderScheduler';
import { createFakeSettingsStorage } from './fakeSettingsStorage';
import { createSqliteConnection } from './helpers/createSqliteConnection';

const ID_DIGIT_COUNT = 6;

/**
 * Returns the `services` prop of App: real SQLite and in-memory fakes. Rendering App again with the
 * same services simulates a restart. Ids are "id-000001", "id-000002" and so on.
 */
export async function createTestServices() {
  const connection = await createSqliteConnection();
  const sourceSizesByUri = new Map();
  let idCount = 0;

  return {
    openDatabase: async () => connection,
    createId() {
      idCount += 1;
      return `id-${String(idCount).padStart(ID_DIGIT_COUNT, '0')}`;
    },
    setColorScheme: jest.fn(),
    openSystemSettings: jest.fn(async () => {}),
    settingsStorage: createFakeSettingsStorage(),
    reminderScheduler: createFakeReminderScheduler(),
    photoPicker: createFakePhotoPicker(sourceSizesByUri),
    photoStorage: createFakePhotoStorage(sourceSizesByUri),
    pdfExporter: createFakePdfExporter(),
    DateTimePicker: FakeDateTimePicker,
    HtmlPreview: FakeHtmlPreview,
  };
}
