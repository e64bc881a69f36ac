import * as fc from 'fast-check';

import { RECORD_LISTS } from '../../../src/diary/change';
import { acknowledgeFutureIntake, acknowledgeZoneChanges } from '../../../src/store/intake/intakes';
import { saveLock } from '../../../src/store/lock';
import {
  dismissMissingEntries,
  dismissPlanPrompt,
  eraseAllData,
  postponeBackup,
  startNewDiary,
} from '../../../src/store/maintenance';
import { completeSetup } from '../../../src/store/profile';
import { sendTestReminder } from '../../../src/store/reminders/actions';
import { saveReportOptions } from '../../../src/store/report';
import { stopDirectoryBackups } from '../../../src/store/transfer/directoryBackup';
import { recordBackupTime } from '../../../src/store/transfer/exportFiles';
import { medicine, note } from '../inputs';
import { ALL_DAYS, assertEqual, isAnswered } from '../snapshot';

const DEVICE_STATE_WRITES = {
  acknowledgeZoneChanges,
  dismissMissingEntries,
  dismissPlanPrompt,
  postponeBackup,
  recordBackupTime,
  sendTestReminder,
  stopDirectoryBackups,
  enableLock: (store) => saveLock(store, { showsAlertCard: false }),
  disableLock: (store) => saveLock(store, null),
};

export const maintenanceActions = {
  writeDeviceState: {
    weight: 4,
    input: { name: fc.constantFrom(...Object.keys(DEVICE_STATE_WRITES)) },
    prepare: ({ app }, { name }) => ({
      keepsRecords: true,
      run: () => DEVICE_STATE_WRITES[name](app.store),
    }),
  },
  acknowledgeFutureIntake: {
    weight: 2,
    prepare({ app, before, day }) {
      const dose = before.days.get(day);
      return (
        isAnswered(dose) && {
          keepsRecords: true,
          run: () => acknowledgeFutureIntake(app.store, dose),
        }
      );
    },
  },
  saveReportOptions: {
    weight: 1,
    input: { periodDays: fc.constantFrom(30, 90), headerName: note },
    prepare: ({ app }, input) => ({
      run: () => saveReportOptions(app.store, { ...input, periodEnd: null, sections: ['doses'] }),
      check: ({ after }) =>
        assertEqual(after.diary.presets.at(-1).periodDays, input.periodDays, 'periodDays'),
    }),
  },
  eraseAndSetUp: {
    weight: 1,
    // Null skips the action, so that most scenarios keep one diary to their end.
    input: { next: medicine, archivesFile: fc.constantFrom(false, true, null, null, null) },
    prepare: ({ app, memory }, { next, archivesFile }) =>
      archivesFile !== null && {
        namedDays: [ALL_DAYS],
        mayChangeAnswered: true,
        async run() {
          await (archivesFile ? startNewDiary : eraseAllData)(app.store);
          const remaining = [...(await app.listPending()), ...app.device.reminders.tray.values()];
          // The new diary cannot know what the old one reminded of.
          memory.remindedDates = new Set();
          await completeSetup(app.store, next);
          return remaining;
        },
        check({ after, result: remaining }) {
          assertEqual(remaining.length, 0, 'Notifications after erasing');
          for (const { name } of RECORD_LISTS) assertEqual(after.diary[name].length, 0, name);
        },
      },
  },
};
