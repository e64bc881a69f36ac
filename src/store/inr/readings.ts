import * as query from '../../db/queries';
import { replaceAppointment } from '../../diary/inr/appointment';
import { enterReading, type ReadingEntry } from '../../diary/inr/reading';
import type { Day } from '../../diary/time/day';
import type { AppStore } from '../state';

export const readLatestReadings = (store: AppStore, limit: number) =>
  store.read(({ db }) => query.selectLatestReadings(db, limit));

export const saveReading = (store: AppStore, entry: ReadingEntry) =>
  store.write(async (context) => {
    const original =
      entry.id === null ? undefined : await query.selectReadingById(context.db, entry.id);
    return enterReading(
      entry,
      original,
      await query.selectOpenAppointments(context.db, context.now.day),
      context,
    );
  });

export const deleteReading = (store: AppStore, id: string) =>
  store.write(() => ({ removedReadings: [id] }));

export const setNextCheck = (store: AppStore, day: Day | null, readingId: string | null = null) =>
  store.write(async (context) =>
    replaceAppointment(
      await query.selectOpenAppointments(context.db, context.now.day),
      day,
      readingId,
      context,
    ),
  );
