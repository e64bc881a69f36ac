import * as fc from 'fast-check';

import { getTargetRange, listRangePeriods } from '../../../src/diary/inr/targetRange';
import { addDays, isWithin, listDays, MAX_DAY, MIN_DAY } from '../../../src/diary/time/day';
import { deleteTargetRange, saveTargetRange } from '../../../src/store/inr/targetRange';
import { index, recentDayOffset, selectItem } from '../inputs';
import { assertEqual } from '../snapshot';

const formatRange = ({ targetLow, targetHigh }) => `${targetLow}–${targetHigh}`;

const formatDayRange = ({ profile }, day) => formatRange(getTargetRange(profile, day));

const listRecentDays = (today) => listDays({ from: addDays(today, -30), to: addDays(today, 1) });

export const targetRangeActions = {
  changeTargetRange: {
    weight: 2,
    input: {
      dayOffset: recentDayOffset,
      targetLow: fc.constantFrom(200, 250, 300),
      correctsAll: fc.boolean(),
    },
    prepare({ app, before, day }, { targetLow, correctsAll }) {
      const range = { targetLow, targetHigh: targetLow + 100 };
      const span = { from: correctsAll ? MIN_DAY : day, to: MAX_DAY };
      return {
        run: () => saveTargetRange(app.store, { ...range, from: correctsAll ? null : day }),
        check({ after }) {
          for (const date of listRecentDays(after.today)) {
            const expected = isWithin(date, span)
              ? formatRange(range)
              : formatDayRange(before, date);
            assertEqual(formatDayRange(after, date), expected, date);
          }
        },
      };
    },
  },
  removeTargetRange: {
    weight: 6,
    input: { index },
    prepare({ app, before }, input) {
      if (before.profile.formerRanges.length === 0) return null;
      const period = selectItem(listRangePeriods(before.profile), input.index);
      return {
        run: () => deleteTargetRange(app.store, period),
        check({ after }) {
          for (const date of listRecentDays(after.today)) {
            const hasChanged = formatDayRange(after, date) !== formatDayRange(before, date);
            assertEqual(hasChanged, isWithin(date, period), date);
          }
        },
      };
    },
  },
};
