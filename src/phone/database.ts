import { type DB, open } from '@op-engineering/op-sqlite';
import { randomUUID } from 'expo-crypto';
import { Directory } from 'expo-file-system';

import type { Database } from '../device';
import { ensurePrivateDirectory } from './directories';

let connection: DB | undefined;

function openConnection(): DB {
  // `location` is a file system path, not a URI.
  const { pathname } = new URL(ensurePrivateDirectory('database').uri);
  return open({ name: 'diary.sqlite', location: decodeURIComponent(pathname) });
}

export const database: Database = {
  async execute(sql, parameters) {
    connection ??= openConnection();
    const { rows } = await connection.execute(sql, [...parameters]);
    return rows;
  },
  async archiveFile() {
    connection?.close();
    connection = undefined;
    // Moving the directory keeps the database file and its rollback journal together.
    const destination = new Directory(ensurePrivateDirectory('archived-databases'), randomUUID());
    destination.create();
    ensurePrivateDirectory('database').moveSync(destination);
  },
  deleteArchivedFiles: async () => ensurePrivateDirectory('archived-databases').delete(),
};
