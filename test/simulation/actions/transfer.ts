import assert from 'node:assert/strict';

import * as fc from 'fast-check';
import Papa from 'papaparse';

import { addDays, indexByDate } from '../../../src/diary/time/day';
import {
  chooseBackupDirectory,
  writeDirectoryBackupIfDue,
} from '../../../src/store/transfer/directoryBackup';
import { saveImport } from '../../../src/store/transfer/importFile';
import { undoTransfer } from '../../../src/store/transfer/restore';
import { writeWeeklyCopyIfDue } from '../../../src/store/transfer/safetyCopies';
import { createSpouse } from '../../support/couple';
import { createBackupText, previewCsv, restoreText } from '../../support/transfer';
import {
  amount,
  createRecord,
  dayOffset,
  index,
  makeOptional,
  note,
  selectItem,
  strength,
  unit,
} from '../inputs';
import { ALL_DAYS, assertEqual, formatDose, listChangedDays } from '../snapshot';

const csvRow = createRecord({
  dayOffset,
  dose: fc.oneof({ arbitrary: amount, weight: 4 }, fc.constantFrom('Pause', 'forgot')),
  unit,
  inr: makeOptional(fc.constantFrom(2.5, 3.04)),
  comment: note,
  status: makeOptional(fc.constantFrom('taken', 'not taken', 'planned')),
});

const formatCsv = (rows, today) =>
  Papa.unparse(
    rows.map(({ dayOffset: offset, ...cells }) => ({ date: addDays(today, offset), ...cells })),
  );

/** The undo of a run of restores returns to the diary from before the first. */
function rememberRestore(memory, before) {
  if (before.deviceState.undo?.of !== 'restore') memory.beforeTransfer = before;
}

export const transferActions = {
  importCsv: {
    weight: 4,
    input: {
      rows: fc.uniqueArray(csvRow, {
        selector: (row) => row.dayOffset,
        minLength: 1,
        maxLength: 4,
      }),
      markPastTaken: fc.boolean(),
      includeUpcoming: fc.boolean(),
      overwriteDuplicates: fc.boolean(),
      answers: createRecord({ strength, doseMeaning: fc.constant('day') }),
    },
    prepare: ({ app, before, memory }, { rows, ...options }) => ({
      namedDays: rows.map((row) => addDays(before.today, row.dayOffset)),
      mayChangeAnswered: options.overwriteDuplicates,
      async run() {
        memory.importPreview = await previewCsv(app, formatCsv(rows, before.today), options);
        await saveImport(app.store, memory.importPreview);
        memory.beforeTransfer = before;
      },
      check({ after, changedDays }) {
        const previewedDoses = indexByDate(memory.importPreview.doses);
        for (const [date, dose] of previewedDoses) {
          if (dose.amount !== null && date <= after.lastDay)
            assertEqual(formatDose(after.days.get(date)), formatDose(dose), date);
        }
        for (const date of changedDays) {
          assert.ok(previewedDoses.has(date), `${date} changed but was not previewed`);
          if (before.days.get(date)?.outcome !== 'taken') continue;
          assertEqual(after.days.get(date)?.outcome, 'taken', date);
        }
      },
    }),
  },
  saveBackup: {
    weight: 2,
    prepare: ({ app, before, memory }) => ({
      keepsRecords: true,
      async run() {
        memory.backups ??= [];
        memory.backups.push({ text: await createBackupText(app), snapshot: before });
      },
    }),
  },
  restoreBackup: {
    weight: 2,
    input: { index, keepRecentDoses: fc.boolean() },
    prepare({ app, before, memory }, input) {
      const backup = selectItem(memory.backups ?? [], input.index);
      if (!backup) return null;
      return {
        namedDays: [ALL_DAYS],
        mayChangeAnswered: true,
        async run() {
          await restoreText(app, backup.text, input.keepRecentDoses);
          rememberRestore(memory, before);
        },
        check({ after }) {
          for (const date of listChangedDays(backup.snapshot, after)) {
            const dose = after.days.get(date);
            assert.ok(
              input.keepRecentDoses && dose?.outcome === 'taken',
              `${date} is not restored`,
            );
            const sources = [before, memory.beforeTransfer];
            assert.ok(
              sources.some(({ days }) => formatDose(days.get(date)) === formatDose(dose)),
              `${date} is not a dose that was confirmed on this phone`,
            );
          }
        },
      };
    },
  },
  restoreSpouseThenOwnBackup: {
    weight: 1,
    prepare({ app, before, memory }) {
      // Within a run of restores, doses from before the run may rightly come back.
      if (before.deviceState.undo?.of === 'restore') return null;
      return {
        keepsRecords: true,
        async run() {
          const ownText = await createBackupText(app);
          memory.spouseText ??= await createBackupText(await createSpouse());
          await restoreText(app, memory.spouseText);
          await restoreText(app, ownText);
          rememberRestore(memory, before);
        },
      };
    },
  },
  undoTransfer: {
    weight: 8,
    prepare({ app, before, memory: { beforeTransfer } }) {
      if (!before.deviceState.undo) return null;
      return {
        namedDays: [ALL_DAYS],
        mayChangeAnswered: true,
        run: () => undoTransfer(app.store),
        check({ after }) {
          assertEqual(listChangedDays(beforeTransfer, after).join(), '', 'Days not reverted');
          assert.deepEqual(after.diary.readings, beforeTransfer.diary.readings);
        },
      };
    },
  },
  writeWeeklyCopies: {
    weight: 1,
    prepare: ({ app: { store }, before }) => ({
      keepsRecords: true,
      async run() {
        await writeWeeklyCopyIfDue(store);
        await (before.deviceState.backupDirectory
          ? writeDirectoryBackupIfDue(store)
          : chooseBackupDirectory(store));
      },
      check() {
        assertEqual(
          store.state.getState().directoryBackupFailedOn,
          null,
          'directoryBackupFailedOn',
        );
      },
    }),
  },
};
