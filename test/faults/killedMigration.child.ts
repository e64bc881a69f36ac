// Usage: killedMigration.child.ts <databasePath> <killStatement>
import { createTestDevice } from '../stubs/device';
import { openApp } from '../support/patient';

const [path, killStatement] = process.argv.slice(2);

const device = createTestDevice({ path });
// A small cache makes SQLite write uncommitted pages into the database file.
device.database.open().exec('pragma cache_size = 1');
device.database.before = (sql) => {
  if (sql.startsWith(killStatement)) process.kill(process.pid, 'SIGKILL');
};
openApp({ device });
