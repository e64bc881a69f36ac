import assert from 'node:assert/strict';

import { openApp } from '../../support/patient';
import { createBackupText, restoreText } from '../../support/transfer';

/** Rows from SQLite have no prototype, which a strict comparison would count as a difference. */
const readPlainDiary = async (app) => structuredClone(await app.diary());

export async function checkBackupRoundTrip(model, app) {
  if (!model.diary.profile) return;
  const newPhone = await openApp({ now: new Date(model.epochMs).toISOString(), zone: model.zone });
  await restoreText(newPhone, await createBackupText(app));
  assert.deepEqual(await readPlainDiary(newPhone), await readPlainDiary(app));
}
