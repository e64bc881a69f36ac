import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { excludeFromBackup } from '../../modules/backup-exclusion';

const APP_CACHE_NAME = 'Transfer';

/** expo-print and expo-document-picker never delete the files that they write here. */
const LIBRARY_CACHE_NAMES = ['Print', 'DocumentPicker'];

type PrivateDirectoryName = 'database' | 'archived-databases' | 'safety-copies' | 'partial-writes';

function ensureDirectory(parent: Directory, ...segments: string[]): Directory {
  const directory = new Directory(parent, ...segments);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

/** Returns a persistent directory that system backups skip. On Android the manifest excludes it. */
export function ensurePrivateDirectory(name: PrivateDirectoryName): Directory {
  const root = ensureDirectory(Paths.document, 'private');
  if (Platform.OS === 'ios') excludeFromBackup(root.uri);
  return ensureDirectory(root, name);
}

/** The path is unique, because another app may still be reading a file of the same name. */
export function createCacheDirectory(): Directory {
  return ensureDirectory(Paths.cache, APP_CACHE_NAME, randomUUID());
}

export function deleteTemporaryDirectories(): void {
  for (const name of [APP_CACHE_NAME, ...LIBRARY_CACHE_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  ensurePrivateDirectory('partial-writes').delete();
}
