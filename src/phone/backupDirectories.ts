import { Directory, File } from 'expo-file-system';

import type { BackupDirectories } from '../device';
import { pickDirectory } from './saveToDirectory';

/** Android only. The directory picker takes a persistable permission for the URI that it returns. */
export const backupDirectories: BackupDirectories = {
  async pick() {
    const directory = await pickDirectory();
    // `name` is the end of the document id, which may start with a volume: "primary:Backups".
    return directory && { uri: directory.uri, name: directory.name.replace(/^[^:]*:(?=.)/, '') };
  },
  createFile: async (directoryUri, { name, mimeType }) =>
    new Directory(directoryUri).createFile(name, mimeType).uri,
  async writeFile(uri, text) {
    const file = new File(uri);
    await file.write(text);
    return file.bytes();
  },
  async removeFile(uri) {
    const file = new File(uri);
    // `delete` throws for a missing file, and would delete a directory with all that it holds.
    if (file.exists) file.delete();
  },
};
