/** Installed apps hold their data under these names. Changing one orphans that data. */
export const DEFAULT_STORAGE_NAMES = {
  databaseName: 'varde.db',
  settingsKey: 'varde.settings',
  photoDirectoryName: 'photos',
};
