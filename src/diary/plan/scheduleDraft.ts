import { getMedicine, hasSameTablets } from '../amounts/amount';
import { assertValidAmount } from '../amounts/limits';
import { deriveId } from '../ids';
import type { Medicine, Period, RuleContext, Schedule } from '../model';
import { addDays } from '../time/day';
import { assertSupportedDay, assertValid } from '../validation';
import { DAYS_PER_WEEK, MAX_CYCLE_LENGTH } from './schedule';

export const MAX_FIRST_AMOUNT_COUNT = 12 * DAYS_PER_WEEK;

/** A cell that was never filled in is null. */
type DraftAmounts = readonly (number | null)[];

export type ScheduleDraft = Medicine &
  Period & {
    /** One amount for each day from `startDate`. They do not repeat. */
    firstAmounts?: DraftAmounts;
    /** Repeats from the day after `firstAmounts` to `endDate`. If empty, the plan ends before that. */
    cycle: DraftAmounts;
    /** The plan being edited. If it has not begun, the draft replaces all of it. */
    editedPlanId?: string;
  };

export function isDraftComplete({ firstAmounts = [], cycle }: ScheduleDraft): boolean {
  return !firstAmounts.includes(null) && !cycle.includes(null);
}

function validateAmounts(amounts: DraftAmounts, medicine: Medicine, { profile }: RuleContext) {
  return amounts.map((amount) => {
    assertValid(amount !== null, 'cycleIncomplete');
    assertValidAmount({ ...medicine, amount }, profile);
    return amount;
  });
}

/** Validates `draft`, and returns its segments in date order. */
export function createSchedules(draft: ScheduleDraft, context: RuleContext): Schedule[] {
  const { now, profile } = context;
  const { firstAmounts = [], cycle, endDate } = draft;
  const cycleStart = addDays(draft.startDate, firstAmounts.length);
  assertValid(firstAmounts.length + cycle.length > 0, 'cycleLength');
  assertValid(firstAmounts.length <= MAX_FIRST_AMOUNT_COUNT, 'cycleLength');
  assertValid(cycle.length <= MAX_CYCLE_LENGTH, 'cycleLength');
  assertValid(cycle.length === 0 || endDate === null || endDate >= cycleStart, 'endBeforeStart');
  assertSupportedDay(draft.startDate, now.day);
  assertSupportedDay(endDate ?? cycleStart, now.day);
  assertValid(hasSameTablets(draft, profile), 'medicineChanged');

  const segments: (Period & { cycle: DraftAmounts })[] = [];
  // The backup format allows 28 amounts in a schedule, so longer runs take several.
  for (let offset = 0; offset < firstAmounts.length; offset += MAX_CYCLE_LENGTH) {
    const amounts = firstAmounts.slice(offset, offset + MAX_CYCLE_LENGTH);
    const startDate = addDays(draft.startDate, offset);
    segments.push({ startDate, endDate: addDays(startDate, amounts.length - 1), cycle: amounts });
  }
  if (cycle.length > 0) segments.push({ startDate: cycleStart, endDate, cycle });

  const medicine = getMedicine(draft);
  const planId = context.newId();
  return segments.map((segment, index) => ({
    ...medicine,
    ...segment,
    id: index === 0 ? planId : deriveId(planId, segment.startDate),
    planId,
    cycle: validateAmounts(segment.cycle, medicine, context),
    createdAt: now.instant,
  }));
}
