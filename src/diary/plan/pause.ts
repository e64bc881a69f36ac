import { getMedicine } from '../amounts/amount';
import type { Change, DayRecords, Pause, RuleContext } from '../model';
import { trimToNull } from '../text';
import { type Day, daysBetween, groupConsecutiveDays, isWithin, type Span } from '../time/day';
import { hasOverlap, toPeriod, toSpan } from '../time/period';
import { assertSupportedDay, assertValid } from '../validation';

export const MAX_PAUSE_DAYS = 366;

export type PauseEdit = Span & {
  /** The pause being edited, or null for a new one. */
  id: string | null;
  reason: string | null;
};

export const isPauseTooLong = ({ from, to }: Span): boolean =>
  daysBetween(from, to) >= MAX_PAUSE_DAYS;

export const findOverlappingPause = (
  edit: Omit<PauseEdit, 'reason'>,
  pauses: readonly Pause[],
): Pause | undefined =>
  pauses.find((pause) => pause.id !== edit.id && hasOverlap(pause, toPeriod(edit)));

/** `pauses` must hold the edited pause and every pause within the edit's span. */
export function editPause(edit: PauseEdit, pauses: readonly Pause[], context: RuleContext): Change {
  const { now, profile } = context;
  assertValid(edit.from <= edit.to, 'endBeforeStart');
  assertValid(!isPauseTooLong(edit), 'pauseTooLong');
  assertSupportedDay(edit.from, now.day);
  assertSupportedDay(edit.to, now.day);
  const original = pauses.find(({ id }) => id === edit.id);
  assertValid(edit.id === null || original, 'noPause');
  assertValid(!findOverlappingPause(edit, pauses), 'pauseOverlaps');

  const pause: Pause = {
    ...(original ?? { ...getMedicine(profile), id: context.newId(), createdAt: now.instant }),
    startDate: edit.from,
    endDate: edit.to,
    reason: trimToNull(edit.reason),
    updatedAt: now.instant,
  };
  return { pauses: [pause] };
}

/** A pause, or with a null `id` a run of Skips entered by hand, as format 1 stored its pauses. */
export type PauseEntry = Span & { id: string | null; reason: string | null };

export const toPauseEntry = (pause: Pause): PauseEntry => ({
  ...toSpan(pause),
  id: pause.id,
  reason: pause.reason,
});

/** Returns the entries in date order. */
export function listPauses({
  pauses,
  overrides,
}: Pick<DayRecords, 'pauses' | 'overrides'>): PauseEntry[] {
  const skipDates = overrides.filter(({ amount }) => amount === 0).map(({ date }) => date);
  return [
    ...pauses.map(toPauseEntry),
    ...groupConsecutiveDays(skipDates).map((span) => ({ ...span, id: null, reason: null })),
  ].sort((a, b) => daysBetween(b.from, a.from));
}

export const listUpcomingPauses = (records: DayRecords, today: Day): PauseEntry[] =>
  listPauses(records).filter(({ to }) => to >= today);

export function removePause(entry: PauseEntry, { overrides }: DayRecords): Change {
  if (entry.id !== null) return { removedPauses: [entry.id] };
  const skips = overrides.filter(({ amount, date }) => amount === 0 && isWithin(date, entry));
  return { removedOverrides: skips.map(({ date }) => date) };
}
