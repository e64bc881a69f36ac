import { existsSync, renameSync, rmSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

/** Real SQLite. `before` sees each statement first, and may throw to make it fail. */
export function createTestDatabase(path = ':memory:') {
  let connection;
  const database = {
    before: (_sql) => {},
    open: () => (connection ??= new DatabaseSync(path)),
    /** Runs `sql` outside the store, although the store keeps the connection read-only. */
    executeDirectly(sql) {
      database.open().exec(`pragma query_only = off; ${sql}`);
    },
    async execute(sql, parameters) {
      database.before(sql);
      return database
        .open()
        .prepare(sql)
        .all(...parameters);
    },
    async archiveFile() {
      connection?.close();
      connection = undefined;
      if (existsSync(path)) renameSync(path, `${path}.archived`);
    },
    deleteArchivedFiles: async () => rmSync(`${path}.archived`, { force: true }),
  };
  return database;
}
