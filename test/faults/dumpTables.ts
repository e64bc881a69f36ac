/** Returns the rows of every table as sorted JSON, bypassing the store. */
export function dumpTables({ database }) {
  const selectRows = (sql) => Array.from(database.open().prepare(sql).all());
  const tables = selectRows(`select name from sqlite_schema where type = 'table'`);
  return Object.fromEntries(
    tables.map(({ name }) => [
      name,
      selectRows(`select * from main.${name}`)
        .map((row) => JSON.stringify(row))
        .sort(),
    ]),
  );
}
