import { File } from 'expo-file-system';

/** Creates a file, and its directories, in the in-memory file system that jest-expo provides. */
export function createFakeFile(uri, content = '') {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}
