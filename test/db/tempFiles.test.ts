import { readdirSync, statSync } from 'node:fs';

import { undoTransfer } from '../../src/store/transfer/restore';
import { createPatient } from '../support/patient';
import { setUpTempDirectory } from '../support/tempDirectory';
import { createBackupText, restoreText } from '../support/transfer';

const resolveTempPath = setUpTempDirectory();

/** A temporary file of SQLite has no directory entry, and stays open until the commit. */
const countOpenUnlinkedFiles = () =>
  readdirSync('/dev/fd')
    .map((descriptor) => statSync(`/dev/fd/${descriptor}`, { throwIfNoEntry: false }))
    .filter((stats) => stats?.isFile() && stats.nlink === 0).length;

async function createsTempFile(app, action) {
  const initialCount = countOpenUnlinkedFiles();
  let hasTempFile = false;
  app.device.database.before = () => (hasTempFile ||= countOpenUnlinkedFiles() > initialCount);
  await action();
  return hasTempFile;
}

async function createPatientWithHistory() {
  const app = await createPatient({ path: resolveTempPath('diary.sqlite') });
  await app.savePlan([1], { from: '2025-03-01', pastTaken: true });
  return app;
}

test('a restore over two years of diary needs no temporary directory', async () => {
  const app = await createPatientWithHistory();
  const backupText = await createBackupText(app);
  expect(await createsTempFile(app, () => restoreText(app, backupText))).toBe(false);
});

test('undoing a transfer needs no temporary directory', async () => {
  const app = await createPatientWithHistory();
  await restoreText(app, await createBackupText(app));
  expect(await createsTempFile(app, () => undoTransfer(app.store))).toBe(false);
});
