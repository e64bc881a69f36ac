import { AMOUNT_SCALE, parseAmount } from '../amounts/amount';
import type { Change, Dose, RuleContext, StockEntry } from '../model';
import { isDue } from '../plan/dose';
import { assertValid, type ValidationReason } from '../validation';
import { findUsedTablets, type TabletContext } from './dayTablets';
import { hasStrength } from './strengths';

const MAX_TABLET_COUNT = 2000 * AMOUNT_SCALE;
const EIGHTH = AMOUNT_SCALE / 8;

export type StockEdit = Pick<StockEntry, 'kind' | 'strength' | 'tabletCount'> & {
  /** Whether a count was made after today's dose. Required if `needsDoseTiming` is true. */
  isAfterDose?: boolean;
};

export function isValidTabletCount({ kind, tabletCount }: Omit<StockEdit, 'strength'>): boolean {
  const minCount = kind === 'count' ? 0 : EIGHTH;
  return tabletCount >= minCount && tabletCount <= MAX_TABLET_COUNT && tabletCount % EIGHTH === 0;
}

export function parseTabletCount(
  text: string,
  kind: StockEntry['kind'],
): number | ValidationReason {
  const tabletCount = parseAmount(text);
  const isValid = typeof tabletCount === 'number' && isValidTabletCount({ kind, tabletCount });
  return isValid ? tabletCount : 'tabletCountInvalid';
}

/** True if the diary cannot tell whether `todaysDose` has left the stock of `strength` yet. */
export function needsDoseTiming(
  todaysDose: Dose | undefined,
  strength: number | null,
  context: TabletContext,
): boolean {
  if (!todaysDose || !isDue(todaysDose)) return false;
  const parts = findUsedTablets(todaysDose, context);
  return parts === null || parts.some((part) => part.strength === strength);
}

type StockState = {
  /** The stored entries of the edited strength. */
  entries: readonly StockEntry[];
  todaysDose: Dose | undefined;
  tabletContext: TabletContext;
};

function getDoseTiming(edit: StockEdit, state: StockState): StockEntry['doseTiming'] {
  if (state.todaysDose?.outcome === 'taken') return 'afterConfirmation';
  if (!needsDoseTiming(state.todaysDose, edit.strength, state.tabletContext)) return 'beforeDose';
  assertValid(edit.isAfterDose !== undefined, 'doseTimingUnanswered');
  return edit.isAfterDose ? 'afterDose' : 'beforeDose';
}

/** A count replaces the previous count and its refills, so no entry depends on the clock's order. */
export function addStockEntry(
  edit: StockEdit,
  state: StockState,
  { profile, now, newId }: RuleContext,
): Change {
  const { kind, strength, tabletCount } = edit;
  assertValid(hasStrength(profile, strength), 'medicineChanged');
  assertValid(isValidTabletCount(edit), 'tabletCountInvalid');
  const entry = { id: newId(), kind, strength, tabletCount, createdAt: now.instant };
  if (kind === 'refill') {
    assertValid(state.entries.length > 0, 'stockNotCounted');
    return { stockEntries: [{ ...entry, doseTiming: null }] };
  }
  return {
    removedStockEntries: state.entries.map(({ id }) => id),
    stockEntries: [{ ...entry, doseTiming: getDoseTiming(edit, state) }],
  };
}

/** Refills mean nothing without their count, so they are removed with it. */
export function removeStockEntry(entry: StockEntry, entries: readonly StockEntry[]): Change {
  return { removedStockEntries: (entry.kind === 'count' ? entries : [entry]).map(({ id }) => id) };
}
