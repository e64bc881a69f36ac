import { selectDosesOnDays } from '../../db/dayQueries';
import * as query from '../../db/queries';
import { mergeChanges } from '../../diary/change';
import {
  type AppointmentDetails,
  clearEarlyResults,
  replaceAppointment,
} from '../../diary/inr/appointment';
import { isVisitDate, startsVisit } from '../../diary/inr/clinicAnswer';
import { enterReading, type ReadingEntry } from '../../diary/inr/reading';
import { type Day, indexByDate, MIN_DAY } from '../../diary/time/day';
import { computeWeekTotal, listWeekBefore } from '../../diary/trends/weekTotal';
import { assertValid } from '../../diary/validation';
import type { AppStore } from '../state';

/** Returns readings newest first, each with the total of the seven days before it. */
export const readLatestReadings = (store: AppStore, limit: number) =>
  store.read(async ({ db }) => {
    const entries = (await query.selectLatestReadings(db, limit)).map((reading) => ({
      reading,
      days: listWeekBefore(reading.date),
    }));
    const dosesByDate = indexByDate(
      await selectDosesOnDays(
        db,
        entries.flatMap(({ days }) => days),
      ),
    );
    return entries.map(({ reading, days }) => ({
      reading,
      weekTotal: computeWeekTotal(days.map((day) => dosesByDate.get(day))),
    }));
  });

export const readLastLocation = (store: AppStore) =>
  store.read(async ({ db }) => (await query.selectLastLocation(db))?.location);

const getLastReadingDate = ({ state }: AppStore) =>
  state.getState().overview.lastReadings[0]?.date ?? MIN_DAY;

export const saveReading = (store: AppStore, entry: ReadingEntry) =>
  store.write(async (context) => {
    const original =
      entry.id === null ? undefined : await query.selectReadingById(context.db, entry.id);
    const openAppointments = await query.selectOpenAppointments(context.db, context.now.day);
    const lastReadingDate = getLastReadingDate(store);
    const answered = original ? await query.selectAppointmentsAnsweredBy(context.db, original) : [];
    const change = mergeChanges([
      clearEarlyResults(answered, entry.date),
      enterReading(entry, original, { openAppointments, lastReadingDate }, context),
    ]);
    const { awaitedReadingIds: ids } = store.state.getState().deviceState;
    const savedIds = (change.readings ?? []).map(({ id }) => id);
    // Saved with the reading, so that closing the app at the question leaves the answer awaited.
    if (!original && startsVisit(entry.date, lastReadingDate, context.now.day)) {
      return { ...change, deviceState: { awaitedReadingIds: [...ids, ...savedIds] } };
    }
    if (original && !isVisitDate(entry.date, context.now.day)) {
      const awaitedReadingIds = ids.filter((id) => id !== original.id);
      return { ...change, deviceState: { awaitedReadingIds } };
    }
    return change;
  });

export const deleteReading = (store: AppStore, id: string) =>
  store.write(async ({ db }) => {
    const reading = await query.selectReadingById(db, id);
    const answered = reading ? await query.selectAppointmentsAnsweredBy(db, reading) : [];
    return { ...clearEarlyResults(answered, null), removedReadings: [id] };
  });

export const setNextCheck = (store: AppStore, day: Day | null, details: AppointmentDetails = {}) =>
  store.write(async (context) => {
    // An appointment on or before a reading's date would be done at once.
    assertValid(
      day === null || day < context.now.day || day > getLastReadingDate(store),
      'checkNotAfterReading',
    );
    return replaceAppointment(
      await query.selectOpenAppointments(context.db, context.now.day),
      day,
      details,
      context,
    );
  });
