import { confirmDose } from '../../src/store/intake/intakes';
import { saveRestore, undoTransfer } from '../../src/store/transfer/restore';
import { createPatientWithPlan } from '../support/patient';
import { recordStatements } from '../support/queryCosts';
import { createBackupText, previewRestoreText } from '../support/transfer';

const TODAY = '2027-03-04';

async function previewOwnBackup() {
  const app = await createPatientWithPlan();
  return { app, preview: await previewRestoreText(app, await createBackupText(app)) };
}

test('a dose confirmed between the preview and the restore is kept', async () => {
  const { app, preview } = await previewOwnBackup();
  await confirmDose(app.store, TODAY);
  await saveRestore(app.store, preview);
  expect(await app.readDose(TODAY)).toMatchObject({ outcome: 'taken' });
});

test('undo brings back an INR entered between the preview and the restore', async () => {
  const { app, preview } = await previewOwnBackup();
  await app.addInr(TODAY, 2.5);
  await saveRestore(app.store, preview);
  await undoTransfer(app.store);
  expect((await app.readDiary()).readings).toMatchObject([{ value: 250 }]);
});

test('a restore does not read an unchanged diary again', async () => {
  const app = await createPatientWithPlan();
  const text = await createBackupText(app);
  await app.store.reminders.waitUntilIdle();
  const statements = await recordStatements(app.device.database, async () =>
    saveRestore(app.store, await previewRestoreText(app, text)),
  );
  expect(statements.filter(({ sql }) => sql.startsWith('select * from "presets"'))).toHaveLength(1);
});
