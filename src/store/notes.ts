import { selectLatestNotes, selectNoteById, selectNotes } from '../db/noteQueries';
import { editNote, type NoteEdit } from '../diary/notes/note';
import type { Day } from '../diary/time/day';
import type { AppStore } from './state';

export const readLatestNotes = (store: AppStore, limit: number) =>
  store.read(({ db }) => selectLatestNotes(db, limit));

export const readDayNotes = (store: AppStore, day: Day) =>
  store.read(({ db }) => selectNotes(db, { from: day, to: day }));

export const saveNote = (store: AppStore, edit: NoteEdit) =>
  store.write(async (context) => {
    const original = edit.id === null ? undefined : await selectNoteById(context.db, edit.id);
    return editNote(edit, original, context);
  });

export const deleteNote = (store: AppStore, id: string) =>
  store.write(() => ({ removedNotes: [id] }));
