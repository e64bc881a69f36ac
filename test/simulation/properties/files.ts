import assert from 'node:assert/strict';

import { createCsvFile } from '../../../src/store/transfer/exportFiles';
import { readBackupFile } from '../../../src/store/transfer/restore';
import { createPickedFile } from '../../stubs/files';
import { createBackupText, readCsv } from '../../support/transfer';

/** No import takes an entry in the future, or an upcoming dose over the limit. */
const EXPECTED_ROW_PROBLEMS = ['futureDay', 'futureTime', 'amountOverLimit'];

export const fileProperties = {
  'the backup reads back as the same diary': {
    interval: 10,
    async check({ app, after }) {
      const { diary } = await readBackupFile(
        app.store,
        createPickedFile(await createBackupText(app)),
      );
      assert.deepEqual(JSON.parse(JSON.stringify(diary)), JSON.parse(after.diaryJson));
    },
  },
  'the export reads back with no question and no unreadable row': {
    interval: 20,
    async check({ app }) {
      const { text } = await createCsvFile(app.store);
      const hasRows = text.trim().includes('\n');
      if (!hasRows) return;
      const { question, entries } = await readCsv(app, text);
      assert.equal(question, undefined);
      const problems = entries.skippedRows.filter(
        ({ reason }) => !EXPECTED_ROW_PROBLEMS.includes(reason),
      );
      assert.equal(JSON.stringify(problems), '[]');
    },
  },
};
