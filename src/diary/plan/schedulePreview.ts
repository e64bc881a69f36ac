import type { DayRecords, Dose } from '../model';
import { addDays, type Day, indexByDate, listDays } from '../time/day';
import { hasDose } from './dose';
import { createDayResolver } from './resolveDay';

const PREVIEW_DAY_COUNT = 14;

type PreviewDay = {
  day: Day;
  dose: Dose | undefined;
  /** What takes precedence over the schedule on an unanswered day. A deleted day is an 'override'. */
  exception: 'pause' | 'override' | null;
};

/** Resolves 14 days from `startDate`, without the empty days at their end. */
export function listPreviewDays(records: DayRecords, startDate: Day): PreviewDay[] {
  const resolveDose = createDayResolver(records);
  const overridesByDate = indexByDate(records.overrides);
  const span = { from: startDate, to: addDays(startDate, PREVIEW_DAY_COUNT - 1) };
  const days = listDays(span).map((day): PreviewDay => {
    const dose = resolveDose(day);
    if (dose?.source === 'intake') return { day, dose, exception: null };
    if (dose?.source === 'pause') return { day, dose, exception: 'pause' };
    return { day, dose, exception: overridesByDate.has(day) ? 'override' : null };
  });
  return days.slice(0, days.findLastIndex(({ dose, exception }) => exception ?? hasDose(dose)) + 1);
}
