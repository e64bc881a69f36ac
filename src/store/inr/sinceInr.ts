import { selectDayRecords, selectFirstDay } from '../../db/dayQueries';
import { selectNotes } from '../../db/noteQueries';
import { selectReadingDateBefore, selectReadings } from '../../db/queries';
import { DAYS_PER_WEEK, MAX_CYCLE_LENGTH } from '../../diary/plan/schedule';
import { addDays, type Day } from '../../diary/time/day';
import {
  buildSinceInr,
  getSummarySpan,
  isRecentReading,
  type SinceInr,
} from '../../diary/trends/sinceInr';
import type { ActionContext, AppStore } from '../state';

async function selectStartDate({ db }: ActionContext, lastDay: Day, visitDate?: Day) {
  if (visitDate) return selectReadingDateBefore(db, visitDate);
  const lastDate = await selectReadingDateBefore(db, addDays(lastDay, 1));
  return lastDate && isRecentReading(lastDate, lastDay)
    ? selectReadingDateBefore(db, lastDate)
    : lastDate;
}

/** With `visitDate`, the summary starts at the reading before that date, however old it is. */
export async function querySinceInr(
  context: ActionContext,
  lastDay: Day,
  visitDate?: Day,
): Promise<SinceInr> {
  const { db, now } = context;
  const span = getSummarySpan(
    await selectStartDate(context, lastDay, visitDate),
    (await selectFirstDay(db)) ?? lastDay,
    lastDay,
  );
  // The later days hold the pattern of a plan that is still in its first days.
  const recordSpan = {
    from: addDays(span.from, -DAYS_PER_WEEK),
    to: addDays(span.to, MAX_CYCLE_LENGTH),
  };
  const records = await selectDayRecords(db, recordSpan);
  const notes = await selectNotes(db, span);
  const readings = await selectReadings(db, span);
  return buildSinceInr({ span, records, notes, readings }, now.day);
}

export const readSinceInr = (store: AppStore, visitDate?: Day) =>
  store.read((context) => querySinceInr(context, context.now.day, visitDate));
