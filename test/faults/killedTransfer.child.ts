// Usage: killedTransfer.child.ts <databasePath> <inputPath> <import|restore> <killPoint>
import { readFileSync } from 'node:fs';

import { openApp } from '../support/patient';
import { importCsv, restoreText } from '../support/transfer';

const [databasePath, inputPath, transferKind, killPoint] = process.argv.slice(2);

/** Each is given the statement that has just run and the one that is about to. */
const KILL_POINTS = {
  midWrite: (previousSql) => /insert into "?intakes/.test(previousSql),
  beforeCommit: (_previousSql, sql) => sql === 'commit',
  afterCommit: (previousSql) => previousSql === 'commit',
};

async function runTransfer() {
  const app = await openApp({ path: databasePath, now: '2027-03-04T13:00Z' });
  await app.store.reminders.waitUntilIdle();
  const { database } = app.device;
  // A small cache makes SQLite write uncommitted pages into the database file.
  database.open().exec('pragma cache_size = 10');
  let previousSql = '';
  database.before = (sql) => {
    if (KILL_POINTS[killPoint](previousSql, sql)) process.kill(process.pid, 'SIGKILL');
    previousSql = sql;
  };
  await (transferKind === 'import' ? importCsv : restoreText)(app, readFileSync(inputPath, 'utf8'));
}

runTransfer();
