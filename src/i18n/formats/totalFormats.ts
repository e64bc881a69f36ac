import { showTotal } from '../../diary/amounts/shownAmount';
import type { Medicine } from '../../diary/model';
import { DAYS_PER_WEEK } from '../../diary/plan/schedule';
import { isSameSubstance } from '../../diary/tablets/drugs';
import type { WeekTotal } from '../../diary/trends/weekTotal';
import type { Localization } from '../localization';

/** "35 mg", or "20 mg Warfarin" and "4 mg Sintrom" if any of it is not the `current` drug. */
export function listWeekSums(
  { groups }: WeekTotal,
  current: Medicine,
  { f }: Localization,
): string[] {
  if (groups.length === 0) return ['–'];
  const namesDrugs = groups.some(([{ drug }]) => !isSameSubstance(drug, current.drug));
  return groups.flatMap((group) => {
    const total = showTotal(group, current);
    if (!total) return [];
    return namesDrugs ? `${f.formatMeasure(total)} ${group[0].drug}` : f.formatMeasure(total);
  });
}

/** Counts the days that the sum leaves out, so that it is not mistaken for a full week's. */
export function formatWeekTotal(
  total: WeekTotal,
  current: Medicine,
  localization: Localization,
): string {
  const messages = localization.t.report;
  const { unconfirmedDayCount, emptyDayCount } = total;
  const gaps = [
    unconfirmedDayCount > 0 && messages.unconfirmedDays(unconfirmedDayCount),
    emptyDayCount > 0 && emptyDayCount < DAYS_PER_WEEK && messages.daysWithoutEntry(emptyDayCount),
  ].filter(Boolean);
  const sum = listWeekSums(total, current, localization).join('; ');
  return gaps.length > 0 ? `${sum} (${gaps.join(', ')})` : sum;
}
