import { RECORD_LISTS } from '../../src/diary/change';

/** Old presets and pill box days are replaced, so those two tables stay small. */
const GROWING_TABLES = [...RECORD_LISTS.map(({ name }) => name), 'stockCheckpoints'].filter(
  (name) => name !== 'presets' && name !== 'pillBoxDays',
);

/** Returns the statements that read or change rows while `action` runs. */
export async function recordStatements(database, action) {
  const execute = jest.spyOn(database, 'execute');
  await action();
  const statements = execute.mock.calls.map(([sql, parameters]) => ({
    sql: sql.trim().replace(/\s+/g, ' '),
    parameters,
  }));
  execute.mockRestore();
  return statements.filter(({ sql }) => /^(select|with|insert|update|delete)/.test(sql));
}

/** A scan in index order that a final `limit` ends is left to `countVisitedRows`. */
export function listTableScans(connection, { sql, parameters }) {
  const steps = connection
    .prepare(`explain query plan ${sql}`)
    .all(...parameters)
    .map(({ detail }) => detail);
  const stopsEarly = sql.endsWith('limit ?') && !steps.includes('USE TEMP B-TREE FOR ORDER BY');
  return steps
    .filter((step) => GROWING_TABLES.includes(/^SCAN (\w+)/.exec(step)?.[1]))
    .filter((step) => !(stopsEarly && step.includes('INDEX')))
    .map((step) => `${step} in: ${sql}`);
}

/**
 * A query plan does not show where a range or a scan ends. This runs each query again, through
 * temporary views that shadow the tables and count the rows visited. Returns the counts by SQL text.
 */
export function countVisitedRows(connection, statements) {
  let visitCount = 0;
  connection.function('countVisit', () => ++visitCount);
  connection.exec('pragma query_only = off');
  for (const table of GROWING_TABLES) {
    const { wr: isWithoutRowid } = connection.prepare(`pragma table_list(${table})`).get();
    const columns = isWithoutRowid ? '*' : '*, rowid as rowid';
    connection.exec(
      `create temp view ${table} as select ${columns} from main.${table} where countVisit()`,
    );
  }
  const countsBySql = {};
  for (const { sql, parameters } of statements.filter(({ sql }) => /^(select|with)/.test(sql))) {
    visitCount = countsBySql[sql] ?? 0;
    connection.prepare(sql).all(...parameters);
    countsBySql[sql] = visitCount;
  }
  for (const table of GROWING_TABLES) connection.exec(`drop view temp.${table}`);
  return countsBySql;
}
