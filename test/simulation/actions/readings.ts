import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { addDays } from '../../../src/diary/time/day';
import { deleteReading, setNextCheck } from '../../../src/store/inr/readings';
import { dayOffset, index, makeOptional, note, recentDayOffset, selectItem, time } from '../inputs';

const readingFields = {
  dayOffset: recentDayOffset,
  time: makeOptional(time),
  value: fc.constantFrom(2.5, 3.04, 1.8, 3.6, 8, 0.5, 10, 10.01),
  sign: fc.constantFrom(null, null, '>', '<'),
  comment: note,
  nextCheckOffset: makeOptional(fc.integer({ min: -1, max: 14 })),
  isEarlyResult: fc.boolean(),
  replacesAppointment: fc.boolean(),
};

function prepareReading({ app, day }, input, id = null) {
  const { value, sign, comment, nextCheckOffset, isEarlyResult, replacesAppointment } = input;
  const nextCheck = nextCheckOffset === null ? null : addDays(day, nextCheckOffset);
  return {
    run: () =>
      app.addInr(day, value, {
        id,
        time: input.time,
        sign,
        comment,
        nextCheck,
        isEarlyResult,
        replacesAppointment,
      }),
    check({ before, after, result: change }) {
      const saved = after.diary.readings.find((reading) => reading.id === change.readings[0].id);
      assert.deepEqual(
        [
          saved.date,
          saved.measuredAt?.slice(11, 16) ?? null,
          saved.value / 100,
          saved.sign,
          saved.comment,
        ],
        [day, input.time, value, sign, comment],
      );
      assert.equal(after.diary.readings.length, before.diary.readings.length + (id ? 0 : 1));
    },
  };
}

export const readingActions = {
  addReading: { weight: 4, input: readingFields, prepare: prepareReading },
  editReading: {
    weight: 2,
    input: { ...readingFields, index },
    prepare(context, input) {
      const reading = selectItem(context.before.diary.readings, input.index);
      return reading && prepareReading(context, input, reading.id);
    },
  },
  deleteReading: {
    weight: 2,
    input: { index },
    prepare({ app, before }, input) {
      const reading = selectItem(before.diary.readings, input.index);
      if (!reading) return null;
      const expected = before.diary.readings.filter((other) => other !== reading);
      return {
        run: () => deleteReading(app.store, reading.id),
        check: ({ after }) => assert.deepEqual([...after.diary.readings], [...expected]),
      };
    },
  },
  addThenDeleteReading: {
    weight: 2,
    prepare: ({ app, before, day }) => ({
      keepsRecords: true,
      async run() {
        const { readings } = await app.addInr(day, 2.5);
        await deleteReading(app.store, readings[0].id);
      },
      check: ({ after }) =>
        assert.equal(after.overview.appointment?.date, before.overview.appointment?.date),
    }),
  },
  setAppointment: {
    weight: 2,
    input: { dayOffset: fc.option(dayOffset), time: makeOptional(time), location: note },
    prepare({ app, day }, input) {
      const date = input.dayOffset === null ? null : day;
      return {
        run: () => setNextCheck(app.store, date, { time: input.time, location: input.location }),
        check({ after }) {
          assert.equal(after.overview.appointment?.date ?? null, date);
        },
      };
    },
  },
};
