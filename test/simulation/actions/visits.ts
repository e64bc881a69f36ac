import assert from 'node:assert/strict';

import { addDays, getLaterDay, MAX_DAY } from '../../../src/diary/time/day';
import {
  clearAwaitedAnswer,
  readPlanShortfall,
  savePlanContinuation,
} from '../../../src/store/inr/visit';

export const visitActions = {
  answerSameAsBefore: {
    weight: 2,
    prepare: ({ app }) => ({
      keepsRecords: true,
      run: () => clearAwaitedAnswer(app.store),
      check: ({ after }) => assert.equal(after.overview.awaitedReading, undefined),
    }),
  },
  continuePlan: {
    weight: 4,
    async prepare({ app }) {
      const shortfall = await readPlanShortfall(app.store);
      if (!shortfall?.canContinue) return null;
      const from = getLaterDay(addDays(shortfall.lastDay, 1), app.store.now().day);
      return {
        namedDays: [{ from, to: shortfall.continuedEndDate ?? MAX_DAY }],
        run: () => savePlanContinuation(app.store),
      };
    },
  },
};
