import { del, get, set } from 'idb-keyval';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '../../src/device';

const FILE = 'database';
const ARCHIVED_FILE = 'archived database';

let databasePromise: Promise<SqlJsDatabase> | undefined;
let isDirty = false;
const pragmas = new Set<string>();

export const loadDatabase = (): Promise<SqlJsDatabase> =>
  (databasePromise ??= initSqlJs({ locateFile: () => wasmUrl }).then(
    async (sqlite) => new sqlite.Database(await get<Uint8Array>(FILE)),
  ));

export async function eraseDatabase(): Promise<void> {
  (await databasePromise)?.close();
  databasePromise = undefined;
  await del(FILE);
}

async function persistDatabase(db: SqlJsDatabase) {
  isDirty = false;
  const bytes = db.export();
  // Exporting reopens the database.
  for (const pragma of pragmas) db.run(pragma);
  await set(FILE, bytes);
}

export const database: Database = {
  async execute(sql, parameters) {
    const db = await loadDatabase();
    const statement = db.prepare(sql, [...parameters]);
    const rows = [];
    try {
      while (statement.step()) rows.push(statement.getAsObject());
    } finally {
      statement.free();
    }
    if (/^pragma \w+ = (on|memory)/.test(sql)) pragmas.add(sql);
    isDirty ||= /^\s*(insert|update|delete|create)/.test(sql);
    if (sql === 'commit' && isDirty) await persistDatabase(db);
    return rows;
  },
  async archiveFile() {
    await set(ARCHIVED_FILE, await get(FILE));
    await eraseDatabase();
  },
  deleteArchivedFiles: () => del(ARCHIVED_FILE),
};
