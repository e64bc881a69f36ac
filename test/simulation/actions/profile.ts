import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import {
  changeSettings,
  previewMedicineSwitch,
  saveMedicineCorrection,
  saveMedicineSwitch,
} from '../../../src/store/profile';
import { toStoredAmount } from '../../support/patient';
import { createRecord, medicine, time, unit } from '../inputs';
import { ALL_DAYS, assertEqual, isDue, listChangedDays } from '../snapshot';

const settings = createRecord(
  {
    unit,
    highestTablets: fc.constantFrom(null, toStoredAmount(6)),
    highestMg: fc.constantFrom(null, toStoredAmount(30)),
    reminderEnabled: fc.constantFrom(true, true, true, false),
    reminderTime: time,
    followUpMinutes: fc.constantFrom(null, 30, 120),
    reminderShowsAmount: fc.constantFrom(true, true, false),
    checkReminderEnabled: fc.boolean(),
    checkReminderTime: time,
  },
  { requiredKeys: [] },
);

/** All of a day that does not depend on the name or strength of its tablets. */
const formatFigures = (dose) =>
  `${dose?.amount} ${dose?.amount && dose.unit} ${dose?.takenAmount} ${dose?.outcome} ${dose?.takenAt}`;

export const profileActions = {
  changeSettings: {
    weight: 5,
    input: { settings },
    prepare: ({ app }, input) => ({ run: () => changeSettings(app.store, input.settings) }),
  },
  switchMedicine: {
    weight: 2,
    input: { next: medicine },
    async prepare({ app }, { next }) {
      const review = await previewMedicineSwitch(app.store, next);
      return {
        namedDays: [...review.obsoleteSchedules, ...review.obsoleteOverrides],
        run: () => saveMedicineSwitch(app.store, next),
        check({ after: { days, today }, changedDays }) {
          for (const date of changedDays) {
            assert.ok(date >= today, `${date} is in the past, but changed`);
            assert.ok(!isDue(days.get(date)), `${date} got an amount that was not entered`);
          }
          for (const [date, dose] of days) {
            if (date < today || !isDue(dose) || dose.unit === 'mg') continue;
            assertEqual(dose.strength, next.strength, `The strength of ${date}`);
          }
        },
      };
    },
  },
  correctMedicine: {
    weight: 1,
    input: { next: medicine },
    prepare: ({ app }, { next }) => ({
      namedDays: [ALL_DAYS],
      mayChangeAnswered: true,
      run: () => saveMedicineCorrection(app.store, next),
      check({ before, after, changedDays }) {
        assertEqual(listChangedDays(before, after, formatFigures).join(), '', 'Changed figures');
        for (const date of changedDays) {
          const { strength } = before.days.get(date);
          if (after.days.get(date).strength === strength && before.profile.strengths.length > 0)
            continue;
          assertEqual(strength, before.profile.strength, `The former strength of ${date}`);
        }
      },
    }),
  },
};
