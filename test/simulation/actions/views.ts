import * as fc from 'fast-check';

import { readMonth } from '../../../src/store/plan/doses';
import { previewPause } from '../../../src/store/plan/pause';
import { previewSchedule } from '../../../src/store/plan/schedules';
import { previewMedicineSwitch } from '../../../src/store/profile';
import { checkDose, checkShownAmount } from '../invariants/diary';
import { formatDay, listDays, parseDate } from '../model/calendar';
import { dayOffset, medicine } from './inputs';

// Reading generates a plan's doses ahead. None of that may show in the diary.
export const viewActions = {
  viewMonth: {
    weight: 3,
    input: { dayOffset: fc.integer({ min: -40, max: 240 }) },
    prepare: ({ model, app, store, day }) => ({
      keepsUndo: true,
      async run() {
        const { month, doses } = await readMonth(store, formatDay(day));
        const dosesByDay = new Map(doses.map((dose) => [parseDate(dose.date), dose]));
        for (const shownDay of listDays(parseDate(month.from), parseDate(month.to))) {
          checkDose(model, shownDay, dosesByDay.get(shownDay));
        }
        for (const dose of doses) checkShownAmount(model, app, dose);
      },
    }),
  },
  cancelPreviews: {
    weight: 1,
    input: { dayOffset, next: medicine },
    prepare: ({ app, store, day }, { next }) => ({
      keepsUndo: true,
      async run() {
        await previewSchedule(store, app.draft([1], formatDay(day)), 'replace');
        await previewPause(store, { from: formatDay(day), to: formatDay(day + 3) });
        await previewMedicineSwitch(store, next);
      },
    }),
  },
};
