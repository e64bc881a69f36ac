import {
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import type { Database, SqlValue } from '../device';
import { type Db, DECODERS } from './schema';

/** The file's contents are not a valid diary. */
export class DamagedDatabaseError extends Error {}

function decodeRows(rows: Record<string, unknown>[]) {
  for (const column of Object.keys(rows[0] ?? {})) {
    const decoder = DECODERS[column];
    if (!decoder) continue;
    try {
      for (const row of rows) row[column] = decoder(row[column]);
    } catch (cause) {
      throw new DamagedDatabaseError(`Column ${column} cannot be decoded`, { cause });
    }
  }
  return rows;
}

/** Kysely queues the use of the one connection, so transactions never interleave. */
export function createConnection(database: Database): Db {
  const executeStatement = async (statement: string) =>
    void (await database.execute(statement, []));
  const resolveVoid = () => Promise.resolve();
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const rows = await database.execute(sql, parameters as SqlValue[]);
      return { rows: decodeRows(rows as Record<string, unknown>[]) as Row[] };
    },
    streamQuery() {
      throw new Error('The device cannot stream rows');
    },
  };
  const driver: Driver = {
    init: resolveVoid,
    destroy: resolveVoid,
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: resolveVoid,
    async beginTransaction() {
      await executeStatement('pragma query_only = off');
      await executeStatement('begin immediate');
    },
    async commitTransaction() {
      // Set before the commit, so that no statement can fail after the change is saved.
      await executeStatement('pragma query_only = on');
      await executeStatement('commit');
    },
    // On a full disk SQLite has rolled back by itself, and that first error is the one to report.
    async rollbackTransaction() {
      await executeStatement('rollback').catch(resolveVoid);
      await executeStatement('pragma query_only = on').catch(resolveVoid);
    },
  };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

/** Also matches SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
export const isCorruptionError = (error: unknown): boolean =>
  error instanceof DamagedDatabaseError ||
  /disk image is malformed|malformed database schema|file is not a database/.test(String(error));

/** The tables or rows are not those of the file's `user_version`, so opening it again cannot help. */
export const isSchemaError = (error: unknown): boolean =>
  /no such (table|column)|(table|index) \S+ already exists|constraint failed/.test(String(error));
