import { openDatabaseAsync } from 'expo-sqlite';

export function openDatabaseFile(databaseName) {
  // On Android, a cached connection can be invalid after the JavaScript runtime restarts.
  return openDatabaseAsync(databaseName, { useNewConnection: true });
}
