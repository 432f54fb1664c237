import { File } from 'expo-file-system';

/** Creates a file, and its directories, in the in-memory file system that jest-expo provides. */
export function createFakeFile(uri, text = '') {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}
