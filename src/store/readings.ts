import * as query from '../db/queries';
import { replaceCheck } from '../diary/check';
import type { Day } from '../diary/day';
import { enterReading, type ReadingEntry } from '../diary/reading';
import type { AppStore } from './state';

export const readLatestReadings = (store: AppStore, limit: number) =>
  store.read(({ db }) => query.latestReadings(db, limit));

export const saveReading = (store: AppStore, entry: ReadingEntry) =>
  store.write(async (turn) => {
    const original = entry.id === null ? undefined : await query.readingWithId(turn.db, entry.id);
    return enterReading(entry, original, await query.openChecks(turn.db), turn);
  });

export const deleteReading = (store: AppStore, id: string) =>
  store.write(() => ({ removedReadings: [id] }));

export const setNextCheck = (store: AppStore, day: Day | null, readingId: string | null = null) =>
  store.write(async (turn) => replaceCheck(await query.openChecks(turn.db), day, readingId, turn));
