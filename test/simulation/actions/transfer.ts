import assert from 'node:assert/strict';

import * as fc from 'fast-check';
import Papa from 'papaparse';

import { dismissPlanPrompt } from '../../../src/store/maintenance';
import { saveBackup } from '../../../src/store/transfer/exportFiles';
import { undoTransfer } from '../../../src/store/transfer/restore';
import { writeWeeklyCopyIfDue } from '../../../src/store/transfer/safetyCopies';
import { importCsv, restoreText } from '../../support/transfer';
import { formatDay, parseDate } from '../model/calendar';
import { ONE } from '../model/state';
import * as expected from '../model/transfer';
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
} from './inputs';

const STATUS_CELLS = { taken: 'taken', notTaken: 'not taken', unconfirmed: 'planned' };

const csvRow = createRecord({
  dayOffset,
  amount: fc.option(amount),
  unit,
  inr: makeOptional(fc.constantFrom(250, 304)),
  comment: note,
  outcome: makeOptional(fc.constantFrom(...Object.keys(STATUS_CELLS))),
}).filter((row) => row.amount !== null || row.inr !== null || row.comment !== null);

const formatRow = (row) => ({
  date: formatDay(row.day),
  dose: row.amount && row.amount / ONE,
  unit: row.unit,
  inr: row.inr && row.inr / 100,
  comment: row.comment,
  status: STATUS_CELLS[row.outcome] ?? '',
});

export const transferActions = {
  importCsv: {
    weight: 5,
    input: {
      rows: fc.uniqueArray(csvRow, {
        selector: (row) => row.dayOffset,
        minLength: 1,
        maxLength: 5,
      }),
      markPastTaken: fc.boolean(),
      includeUpcoming: fc.boolean(),
      overwriteDuplicates: fc.boolean(),
      strength,
    },
    prepare({ model, app, day }, { rows: relativeRows, ...options }) {
      const rows = relativeRows.map((row) => ({ ...row, day: day + row.dayOffset }));
      const answers = { strength: options.strength };
      return {
        keepsUndo: true,
        run: () => importCsv(app, Papa.unparse(rows.map(formatRow)), { ...options, answers }),
        updateModel(change) {
          const readingIds = new Map(change?.readings.map(({ date, id }) => [parseDate(date), id]));
          expected.importRows(model, rows, options, readingIds);
        },
      };
    },
  },
  saveBackup: {
    weight: 2,
    prepare: ({ model, store }) => ({
      keepsUndo: true,
      run: () => saveBackup(store),
      updateModel() {
        const { text } = store.device.files.saved.at(-1);
        model.backups.push({ text, diary: expected.createBackup(model) });
      },
    }),
  },
  restoreBackup: {
    weight: 3,
    mayRemoveTaken: true,
    runsBeforeSetup: true,
    input: { index, keepRecentDoses: fc.boolean() },
    prepare({ model, app }, input) {
      const backup = selectItem(model.backups, input.index);
      if (!backup) return null;
      return {
        keepsUndo: true,
        run: () => restoreText(app, backup.text, input.keepRecentDoses),
        updateModel: () => expected.restoreBackup(model, backup.diary, input.keepRecentDoses),
      };
    },
  },
  undoTransfer: {
    weight: 5,
    mayRemoveTaken: true,
    prepare: ({ model, store }) => ({
      run: () => undoTransfer(store),
      updateModel: () => expected.undoTransfer(model),
    }),
  },
  dismissPlanPrompt: {
    weight: 1,
    prepare: ({ app, store }) => ({
      keepsUndo: true,
      async run() {
        await dismissPlanPrompt(store);
        assert.equal(app.state.deviceState.askIfPlanCurrent, false);
      },
    }),
  },
  writeWeeklyCopy: {
    weight: 1,
    prepare: ({ app, store }) => ({
      keepsUndo: true,
      async run() {
        await writeWeeklyCopyIfDue(store);
        assert.equal(app.state.hasSafetyCopyFailed, false);
      },
    }),
  },
};
