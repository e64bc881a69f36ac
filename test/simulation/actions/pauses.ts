import * as fc from 'fast-check';

import { addDays, listDays } from '../../../src/diary/time/day';
import { deletePause, readPauses, savePause } from '../../../src/store/plan/pause';
import { answerQuestions } from '../../support/intakeQuestions';
import { dayOffset, duration, index, note, selectItem } from '../inputs';
import { assertEqual, formatPlanned, isAnswered } from '../snapshot';

const pauseFields = { dayOffset, duration, reason: note, pastTaken: fc.boolean() };

/** Exactly the past days that get a dose back are taken, and only if the patient said so. */
function assertPastDaysAnswered({ after: { days, today }, changedDays }, pastTaken) {
  for (const date of changedDays) {
    const isExpected = !!pastTaken && date < today && days.get(date)?.amount > 0;
    assertEqual(isAnswered(days.get(date)), isExpected, `${date} is answered`);
  }
}

function preparePause({ app, day }, input, original) {
  const span = { from: day, to: addDays(day, input.duration) };
  const edit = { ...span, id: original?.id ?? null, reason: input.reason };
  const { pastTaken } = input;
  return {
    namedDays: [span, original ?? span],
    run: () => answerQuestions((answers) => savePause(app.store, edit, { ...answers, pastTaken })),
    check(step) {
      assertPastDaysAnswered(step, pastTaken);
      const { days, diary } = step.after;
      const pause = diary.pauses.find(({ startDate }) => startDate === span.from);
      assertEqual(pause?.endDate, span.to, 'endDate');
      for (const date of listDays(span)) {
        if (!isAnswered(days.get(date))) assertEqual(formatPlanned(days.get(date)), 'skip', date);
      }
    },
  };
}

export const pauseActions = {
  addPause: { weight: 2, input: pauseFields, prepare: preparePause },
  editPause: {
    weight: 2,
    input: { ...pauseFields, index },
    prepare(context, input) {
      const original = selectItem(context.before.diary.pauses, input.index);
      return original && preparePause(context, input, original);
    },
  },
  removePause: {
    weight: 4,
    input: { index, pastTaken: fc.boolean() },
    async prepare({ app }, { pastTaken, ...input }) {
      const entry = selectItem(await readPauses(app.store), input.index);
      return (
        entry && {
          namedDays: [entry],
          run: () =>
            answerQuestions((answers) => deletePause(app.store, entry, { ...answers, pastTaken })),
          check: (step) => assertPastDaysAnswered(step, pastTaken),
        }
      );
    },
  },
  pauseThenRemove: {
    weight: 3,
    input: pauseFields,
    prepare: ({ app, day }, input) => ({
      keepsRecords: true,
      async run() {
        const to = addDays(day, input.duration);
        const { pauses } = await app.addPause(day, to, input.reason);
        await deletePause(app.store, { id: pauses[0].id, from: day, to, reason: input.reason });
      },
    }),
  },
};
