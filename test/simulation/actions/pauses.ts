import { addDays, listDays } from '../../../src/diary/time/day';
import { deletePause, readPauses, savePause } from '../../../src/store/plan/pause';
import { dayOffset, duration, index, note, selectItem } from '../inputs';
import { assertEqual, formatPlanned, isAnswered } from '../snapshot';

const pauseFields = { dayOffset, duration, reason: note };

function preparePause({ app, day }, input, original) {
  const span = { from: day, to: addDays(day, input.duration) };
  return {
    namedDays: [span, original ?? span],
    run: () => savePause(app.store, { ...span, id: original?.id ?? null, reason: input.reason }),
    check({ after: { days, diary } }) {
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
    input: { index },
    async prepare({ app }, input) {
      const entry = selectItem(await readPauses(app.store), input.index);
      return entry && { namedDays: [entry], run: () => deletePause(app.store, entry) };
    },
  },
  pauseThenRemove: {
    weight: 3,
    input: pauseFields,
    prepare: ({ app, day }, input) => ({
      keepsRecords: true,
      async run() {
        const to = addDays(day, input.duration);
        const { pauses } = await app.pause(day, to, input.reason);
        await deletePause(app.store, { id: pauses[0].id, from: day, to, reason: input.reason });
      },
    }),
  },
};
