import { isDeepStrictEqual } from 'node:util';

import { connectDatabase } from '../../src/database/connectDatabase';
import { loadStore } from '../../src/store/loadStore';
import { createTestServices } from '../createTestServices';

const STORAGE_SERVICE_NAMES = ['settingsStorage', 'photoStorage', 'pdfExporter'];

/** Returns a copy of `services` whose storage calls hang forever after `allowedCallCount` calls. */
async function createKillableServices(services, allowedCallCount, onKill) {
  let callCount = 0;

  function limitCalls(service) {
    const entries = Object.entries(service).map(([methodName, method]) => [
      methodName,
      (...parameters) => {
        callCount += 1;
        return callCount > allowedCallCount ? new Promise(() => onKill()) : method(...parameters);
      },
    ]);
    return Object.fromEntries(entries);
  }

  const connection = limitCalls(await services.openDatabase());
  const storageEntries = STORAGE_SERVICE_NAMES.map((name) => [name, limitCalls(services[name])]);
  return {
    ...services,
    ...Object.fromEntries(storageEntries),
    openDatabase: async () => connection,
  };
}

async function restartOnStorage(services) {
  const connection = await services.openDatabase();
  await connection.closeAsync();
  await loadStore(services);
  return { services, database: await connectDatabase(services.openDatabase) };
}

/**
 * Kills `runOperation(services)` before its first storage call, then before its second, and so on
 * until it completes. Returns the distinct results of `readState(storage)` after each restart.
 */
export async function listStatesAfterKill({ seed, runOperation, readState }) {
  const states = [];
  let wasKilled = true;
  for (let allowedCallCount = 0; wasKilled; allowedCallCount += 1) {
    const services = await createTestServices();
    if (seed) {
      await seed({ services, database: await connectDatabase(services.openDatabase) });
    }
    wasKilled = await new Promise((resolve, reject) => {
      createKillableServices(services, allowedCallCount, () => resolve(true))
        .then(runOperation)
        .then(() => resolve(false), reject);
    });

    const state = await readState(await restartOnStorage(services));
    if (!isDeepStrictEqual(state, states.at(-1))) {
      states.push(state);
    }
  }
  return states;
}
