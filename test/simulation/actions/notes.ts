import assert from 'node:assert/strict';

import { addDays } from '../../../src/diary/time/day';
import { deleteNote, saveNote } from '../../../src/store/notes';
import { dayOffset, duration, index, makeOptional, note, selectItem } from '../inputs';

const noteFields = { dayOffset, duration: makeOptional(duration), text: note };

function prepareNote({ app, day }, input, original) {
  const endDate = input.duration === null ? null : addDays(day, input.duration);
  const content = { startDate: day, endDate, text: input.text ?? '' };
  return {
    namedDays: [day, original?.startDate ?? day],
    run: () => saveNote(app.store, { ...content, id: original?.id ?? null }),
    check({ before, after, result: change }) {
      const saved = after.diary.notes.find(({ id }) => id === change.notes[0].id);
      assert.deepEqual([saved.startDate, saved.endDate, saved.text], Object.values(content));
      assert.equal(after.diary.notes.length, before.diary.notes.length + (original ? 0 : 1));
    },
  };
}

export const noteActions = {
  addNote: { weight: 3, input: noteFields, prepare: prepareNote },
  editNote: {
    weight: 2,
    input: { ...noteFields, index },
    prepare(context, input) {
      const original = selectItem(context.before.diary.notes, input.index);
      return original && prepareNote(context, input, original);
    },
  },
  deleteNote: {
    weight: 2,
    input: { index },
    prepare({ app, before }, input) {
      const original = selectItem(before.diary.notes, input.index);
      return (
        original && {
          namedDays: [original.startDate],
          run: () => deleteNote(app.store, original.id),
        }
      );
    },
  },
};
