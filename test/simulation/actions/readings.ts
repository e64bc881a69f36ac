import * as fc from 'fast-check';

import { deleteReading, saveReading, setNextCheck } from '../../../src/store/inr/readings';
import { formatDay } from '../model/calendar';
import * as expected from '../model/readings';
import { dayOffset, index, makeOptional, note, recentDayOffset, selectItem, time } from './inputs';

const readingFields = {
  dayOffset: recentDayOffset,
  time: makeOptional(time),
  value: fc.constantFrom(250, 304, 180, 360, 800, 50, 1000, 49, 1001),
  sign: fc.constantFrom(null, null, '>', '<'),
  comment: note,
  nextCheckOffset: makeOptional(fc.integer({ min: -1, max: 14 })),
};

function prepareSave({ model, store }, id, day, input) {
  const { value, sign, comment, nextCheckOffset } = input;
  const fields = { value, sign, comment, time: input.time };
  const nextCheckDay = nextCheckOffset === null ? null : model.now.day + nextCheckOffset;
  return {
    run: () =>
      saveReading(store, {
        ...fields,
        id,
        date: formatDay(day),
        nextCheck: formatDay(nextCheckDay),
      }),
    updateModel: (change) =>
      expected.saveReading(model, {
        ...fields,
        id: id ?? change?.readings[0].id,
        day,
        nextCheckDay,
      }),
  };
}

export const readingActions = {
  addReading: {
    weight: 5,
    input: readingFields,
    prepare: (context, input) => prepareSave(context, null, context.day, input),
  },
  editReading: {
    weight: 3,
    input: { ...readingFields, index, keepsDay: fc.boolean(), keepsTime: fc.boolean() },
    prepare(context, input) {
      const reading = selectItem(context.model.diary.readings, input.index);
      if (!reading) return null;
      const day = input.keepsDay ? reading.day : context.day;
      const editedTime = input.keepsTime ? (reading.measuredAt?.time ?? null) : input.time;
      return prepareSave(context, reading.id, day, { ...input, time: editedTime });
    },
  },
  deleteReading: {
    weight: 2,
    input: { index },
    prepare({ model, store }, input) {
      const reading = selectItem(model.diary.readings, input.index);
      if (!reading) return null;
      return {
        run: () => deleteReading(store, reading.id),
        updateModel: () => expected.deleteReading(model, reading.id),
      };
    },
  },
  setNextCheck: {
    weight: 3,
    input: { dayOffset: fc.option(dayOffset) },
    prepare({ model, store, day }, input) {
      const checkDay = input.dayOffset === null ? null : day;
      return {
        run: () => setNextCheck(store, formatDay(checkDay)),
        updateModel: () => expected.setNextCheck(model, checkDay),
      };
    },
  },
};
