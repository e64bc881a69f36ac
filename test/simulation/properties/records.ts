import assert from 'node:assert/strict';

import { listDays } from '../../../src/diary/time/day';
import { openApp } from '../../support/patient';
import { createBackupText, restoreText } from '../../support/transfer';
import {
  assertEqual,
  assertSameRecords,
  formatDay,
  formatDose,
  includesDay,
  isAnswered,
  isDue,
  takeSnapshot,
} from '../snapshot';

export const recordProperties = {
  'a rejected action changes nothing': {
    check({ rejectionReason, before, after }) {
      if (!rejectionReason) return;
      assertSameRecords(after, before);
      assert.deepEqual(after.deviceState.undo, before.deviceState.undo);
    },
  },
  'viewing, time passing and a reverted action change no record': {
    check({ action, before, after }) {
      if (action.keepsRecords) assertSameRecords(after, before);
    },
  },
  'an action changes only the days that it names': {
    check({ action: { namedDays = [] }, before, after, changedDays }) {
      for (const date of changedDays.filter((day) => !includesDay(namedDays, day))) {
        assertEqual(formatDay(after.days.get(date)), formatDay(before.days.get(date)), date);
      }
    },
  },
  'an answered dose never changes unasked': {
    check({ action, before, after, changedDays }) {
      if (action.mayChangeAnswered) return;
      for (const date of changedDays.filter((day) => isAnswered(before.days.get(day)))) {
        assertEqual(formatDose(after.days.get(date)), formatDose(before.days.get(date)), date);
      }
    },
  },
  'no due dose lies in a pause': {
    check({ after }) {
      for (const { startDate, endDate } of after.diary.pauses) {
        for (const date of listDays({ from: startDate, to: endDate })) {
          assert.ok(!isDue(after.days.get(date)), `${date} is due`);
        }
      }
    },
  },
  'no unexpected error occurs': {
    check({ app }) {
      assert.ifError(app.device.loggedErrors[0]);
      assert.equal(app.state.phase, 'open');
    },
  },
  'a backup restores every record on a new phone': {
    interval: 25,
    async check({ app, after }) {
      const newPhone = await openApp({ now: after.now.instant, zone: after.now.zone });
      await restoreText(newPhone, await createBackupText(app));
      assertSameRecords(await takeSnapshot(newPhone, after), after);
    },
  },
};
