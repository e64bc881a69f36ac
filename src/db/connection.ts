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

function decode(rows: Record<string, unknown>[]) {
  for (const column of Object.keys(rows[0] ?? {})) {
    const decoder = DECODERS[column];
    if (decoder) for (const row of rows) row[column] = decoder(row[column]);
  }
  return rows;
}

/** Kysely queues the use of the one connection, so transactions never interleave. */
export function connect(database: Database): Db {
  const run = async (statement: string) => void (await database.execute(statement, []));
  const nothing = () => Promise.resolve();
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const rows = await database.execute(sql, parameters as SqlValue[]);
      return { rows: decode(rows as Record<string, unknown>[]) as Row[] };
    },
    streamQuery() {
      throw new Error('The device cannot stream rows');
    },
  };
  const driver: Driver = {
    init: nothing,
    destroy: nothing,
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: nothing,
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has rolled back by itself, and that first error is the one to report.
    rollbackTransaction: () => run('rollback').catch(nothing),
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

/** Matches SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
export const isCorruptionError = (error: unknown): boolean =>
  /disk image is malformed|file is not a database/.test(String(error));
