/** Deletes an expo-file-system File or Directory, whose own `delete` throws for a missing path. */
export function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}
