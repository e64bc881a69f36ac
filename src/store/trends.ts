import { selectDoseByDate, selectFirstDay } from '../db/dayQueries';
import { selectNotes } from '../db/noteQueries';
import * as query from '../db/queries';
import { selectAdjacentEntryDays, selectDoseAggregates } from '../db/trendQueries';
import { clipRangeHistory } from '../diary/inr/targetRange';
import { MAX_INTERPOLATED_DAYS } from '../diary/inr/timeInRange';
import { addDays, type Day, daysBetween, isWithin, type Span } from '../diary/time/day';
import {
  buildTrends,
  findLastIncomparableDate,
  getChartSpan,
  selectGrouping,
  type Trends,
} from '../diary/trends/trends';
import type { ActionContext, AppStore } from './state';

export async function queryTrends(
  { db, now, profile }: ActionContext,
  span: Span,
  firstWeekday: number,
): Promise<Trends> {
  const grouping = selectGrouping(span);
  const options = { grouping, firstWeekday, today: now.day };
  const aggregates = await selectDoseAggregates(db, span, options);
  const incomparableThrough = findLastIncomparableDate(aggregates);
  const comparableAggregates = incomparableThrough
    ? await selectDoseAggregates(
        db,
        { from: addDays(incomparableThrough, 1), to: span.to },
        options,
      )
    : aggregates;
  const nearbyReadings = await query.selectReadings(db, {
    from: addDays(span.from, -MAX_INTERPOLATED_DAYS),
    to: addDays(span.to, MAX_INTERPOLATED_DAYS),
  });
  return buildTrends({
    span,
    range: clipRangeHistory(profile, span),
    currentMedicine: profile,
    grouping,
    incomparableThrough,
    aggregates,
    comparableAggregates,
    nearbyReadings,
    notes: await selectNotes(db, span),
  });
}

/** A null `monthCount` means all time. Returns null if the diary has no entry through today. */
export const readTrends = (store: AppStore, monthCount: number | null) =>
  store.read(async (context) => {
    const today = context.now.day;
    const firstDay = await selectFirstDay(context.db);
    if (!firstDay || firstDay > today) return null;
    return queryTrends(
      context,
      getChartSpan(monthCount, firstDay, today),
      store.state.getState().localization.f.firstWeekday,
    );
  });

async function queryDayDetails({ db }: ActionContext, day: Day, span: Span) {
  const { previousDay, nextDay } = await selectAdjacentEntryDays(db, day);
  return {
    day,
    dose: await selectDoseByDate(db, day),
    readings: await query.selectReadings(db, { from: day, to: day }),
    notes: await selectNotes(db, { from: day, to: day }),
    previousDay: previousDay && isWithin(previousDay, span) ? previousDay : null,
    nextDay: nextDay && isWithin(nextDay, span) ? nextDay : null,
  };
}

export type DayDetails = Awaited<ReturnType<typeof queryDayDetails>>;

/** Reads the date within `span` that has an entry and is nearest to `day`. */
export const readNearestDay = (store: AppStore, { day, span }: { day: Day; span: Span }) =>
  store.read(async (context) => {
    const details = await queryDayDetails(context, day, span);
    if (details.dose || details.readings.length > 0 || details.notes.length > 0) return details;
    const { previousDay, nextDay } = details;
    const isNextNearer =
      nextDay && (!previousDay || daysBetween(day, nextDay) < daysBetween(previousDay, day));
    const nearestDay = isNextNearer ? nextDay : previousDay;
    return nearestDay ? queryDayDetails(context, nearestDay, span) : details;
  });
