import { selectDayRecords } from '../db/dayQueries';
import { selectNotes } from '../db/noteQueries';
import { hasDose, isUpcoming } from '../diary/plan/dose';
import { resolveSpan } from '../diary/plan/resolveDay';
import { DAYS_PER_WEEK } from '../diary/plan/schedule';
import { addDays, type Day, getLaterDay } from '../diary/time/day';
import { reachesDay } from '../diary/time/period';
import type { AppStore } from './state';
import { queryTabletContext } from './supply/combinations';

const DOSE_SHEET_DAYS = 4 * DAYS_PER_WEEK;

/** It never starts before today, because a past day's empty box would invite a late dose. */
export const readDoseSheetData = (store: AppStore, firstDay?: Day) =>
  store.read(async (context) => {
    const { db, now } = context;
    const from = getLaterDay(firstDay ?? now.day, now.day);
    const span = { from, to: addDays(from, DOSE_SHEET_DAYS - 1) };
    const records = await selectDayRecords(db, span);
    const doses = resolveSpan(records, span);
    return {
      ...(await queryTabletContext(context)),
      span,
      doses,
      hasPlan: doses.some((dose) => hasDose(dose) && isUpcoming(dose, now.day)),
      notes: await selectNotes(db, span),
      pauses: records.pauses.filter((pause) => reachesDay(pause, from)),
      check: store.state.getState().overview.appointment,
    };
  });
