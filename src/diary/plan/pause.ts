import { getMedicine } from '../amounts/amount';
import type { Change, DayRecords, Pause, RuleContext } from '../model';
import { textOrNull } from '../text';
import { type Day, daysBetween, groupConsecutiveDays, isWithin, type Span } from '../time/day';
import { hasOverlap, toSpan } from '../time/period';
import { assertSupportedDay, assertValid } from '../validation';

export const MAX_PAUSE_DAYS = 366;

export type PauseEdit = Span & {
  /** The pause being edited, or null for a new one. */
  id: string | null;
  reason: string | null;
};

/** `pauses` must hold the edited pause and every pause within the edit's span. */
export function editPause(edit: PauseEdit, pauses: readonly Pause[], context: RuleContext): Change {
  const { now, profile } = context;
  assertValid(edit.from <= edit.to, 'endBeforeStart');
  assertValid(daysBetween(edit.from, edit.to) < MAX_PAUSE_DAYS, 'pauseTooLong');
  assertSupportedDay(edit.from, now.day);
  assertSupportedDay(edit.to, now.day);
  const original = pauses.find(({ id }) => id === edit.id);
  assertValid(edit.id === null || original, 'noPause');

  const pause: Pause = {
    ...(original ?? { ...getMedicine(profile), id: context.newId(), createdAt: now.instant }),
    startDate: edit.from,
    endDate: edit.to,
    reason: textOrNull(edit.reason),
    updatedAt: now.instant,
  };
  const overlapsAnother = pauses.some((other) => other !== original && hasOverlap(other, pause));
  assertValid(!overlapsAnother, 'pauseOverlaps');
  return { pauses: [pause] };
}

/** A pause, or with a null `id` a run of Skips entered by hand, as format 1 stored its pauses. */
export type PauseEntry = Span & { id: string | null; reason: string | null };

/** Returns the entries that reach `today`, in date order. */
export function listUpcomingPauses({ pauses, overrides }: DayRecords, today: Day): PauseEntry[] {
  const skipDates = overrides.filter(({ amount }) => amount === 0).map(({ date }) => date);
  return [
    ...pauses.map((pause) => ({ ...toSpan(pause), id: pause.id, reason: pause.reason })),
    ...groupConsecutiveDays(skipDates).map((span) => ({ ...span, id: null, reason: null })),
  ]
    .filter(({ to }) => to >= today)
    .sort((a, b) => daysBetween(b.from, a.from));
}

export function removePause(entry: PauseEntry, { overrides }: DayRecords): Change {
  if (entry.id !== null) return { removedPauses: [entry.id] };
  const skips = overrides.filter(({ amount, date }) => amount === 0 && isWithin(date, entry));
  return { removedOverrides: skips.map(({ date }) => date) };
}
