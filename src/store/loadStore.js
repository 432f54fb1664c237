import { connectDatabase } from '../database/connectDatabase';
import { applyLocale } from '../i18n/applyLocale';
import { logError } from '../utils/logError';
import { childApi } from './childEndpoints';
import { completePendingDeletions } from './completePendingDeletions';
import { createStore } from './createStore';
import { recoverPickedPhotos } from './recoverPickedPhotos';
import { readSettings } from './settingsSlice';

/** Opens storage and returns a store that holds what the first screen needs. */
export async function loadStore(services) {
  const dependencies = { ...services, database: await connectDatabase(services.openDatabase) };
  // The order matters: a pending deletion can clear the picker's cache and the settings.
  await recoverPickedPhotos(dependencies);
  await completePendingDeletions(dependencies);
  // The app that received a shared PDF may read it late, so exports stay until the next start.
  services.pdfExporter.deleteExports().catch((error) => logError('deleteExports', error));

  const settings = await readSettings(services.settingsStorage);
  applyLocale(settings.locale);

  const store = createStore(dependencies, settings);
  await store.dispatch(childApi.endpoints.getChildren.initiate(undefined, { subscribe: false }));
  return store;
}
