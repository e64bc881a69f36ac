import { getMedicine } from '../../diary/amounts/amount';
import { showQuantity, showUpcomingQuantity } from '../../diary/amounts/shownAmount';
import type { Medicine, Quantity, Schedule } from '../../diary/model';
import type { PlanException } from '../../diary/plan/outlook';
import {
  type DatedQuantity,
  getScheduledQuantity,
  groupQuantityRuns,
  isOutdatedPlan,
  type Plan,
  reduceCycle,
} from '../../diary/plan/plan';
import { DAYS_PER_WEEK, getCycleAmount } from '../../diary/plan/schedule';
import { addDays, daysBetween, getWeekSpan, listDays, type Span } from '../../diary/time/day';
import type { Catalogue } from '../en';
import type { AmountFormats } from './amountFormats';
import type { DateFormats } from './dateFormats';
import type { createDoseFormats } from './doseFormats';

/** More dated amounts than this are a calendar, not a sentence. */
const MAX_NAMED_RUN_COUNT = 4;

type FormatQuantity = (quantity: Quantity | null) => string;

type Formats = DateFormats & AmountFormats & ReturnType<typeof createDoseFormats>;

const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function createPlanFormats(t: Catalogue, f: Formats) {
  const messages = t.planWording;

  function joinNames(names: string[]): string {
    const lastName = names.at(-1) ?? '';
    return names.length > 1 ? messages.and(names.slice(0, -1).join(', '), lastName) : lastName;
  }

  function describeWeek(pattern: Schedule, formatAmount: (amount: number) => string): string {
    const weekdaysByAmount = new Map<number, string[]>();
    for (const day of listDays(getWeekSpan(pattern.startDate, f.firstWeekday))) {
      const amount = getCycleAmount(pattern, day);
      weekdaysByAmount.set(amount, [
        ...(weekdaysByAmount.get(amount) ?? []),
        f.formatDay(day, 'weekday'),
      ]);
    }
    const groups = [...weekdaysByAmount].sort(([, a], [, b]) => a.length - b.length);
    const phrases = groups.map(([amount, weekdays], index) =>
      index === groups.length - 1 && weekdays.length > 2
        ? messages.onOtherDays(formatAmount(amount))
        : messages.onWeekdays(formatAmount(amount), joinNames(weekdays)),
    );
    return phrases.join(', ');
  }

  function describePattern(pattern: Schedule, formatQuantity: FormatQuantity): string {
    const formatAmount = (amount: number) => formatQuantity({ ...getMedicine(pattern), amount });
    const cycle = reduceCycle(pattern.cycle);
    if (cycle.length === DAYS_PER_WEEK) return describeWeek(pattern, formatAmount);
    if (cycle.length <= 2) {
      const amounts = joinNames(cycle.map(formatAmount));
      return cycle.length === 1 ? messages.everyDay(amounts) : messages.onAlternateDays(amounts);
    }
    const days = cycle.map((_, index) => addDays(pattern.startDate, index));
    const runs = groupQuantityRuns(
      days.map((date) => ({ date, quantity: getScheduledQuantity(pattern, date) })),
    );
    const phrases = runs.map(({ from, to, quantity }) => {
      const amount = formatQuantity(quantity);
      const dailyAmount = from < to && quantity?.amount ? messages.perDay(amount) : amount;
      return messages.forDays(dailyAmount, daysBetween(from, to) + 1);
    });
    return messages.repeating(chainPhrases(phrases).join(', '));
  }

  function describeFirstDays(days: DatedQuantity[], formatQuantity: FormatQuantity): string[] {
    const runs = groupQuantityRuns(days);
    const lastRun = runs.at(-1);
    if (lastRun && runs.length > MAX_NAMED_RUN_COUNT) {
      return [messages.dayByDay(f.formatDay(lastRun.to, 'short'))];
    }
    return runs.map(({ from, to, quantity }) => {
      const amount = formatQuantity(quantity);
      if (from === to) return messages.onDate(amount, f.formatDay(from, 'short'));
      const dailyAmount = quantity?.amount ? messages.perDay(amount) : amount;
      return messages.onDates(dailyAmount, f.formatDay(from, 'short'), f.formatDay(to, 'short'));
    });
  }

  function chainPhrases(phrases: string[]): string[] {
    return phrases.map((phrase, index) => (index === 0 ? phrase : messages.afterwards(phrase)));
  }

  /** Returns one line for each stage. For a plan that is still to be taken, call `describePlan`. */
  function describePlanStages({ firstDays, pattern }: Plan, current: Medicine): string[] {
    const formatQuantity: FormatQuantity = (quantity) => {
      if (!quantity?.amount) return messages.noDose;
      const shown = showQuantity(quantity, current);
      return shown.formerDrug
        ? `${f.formatAmount(shown)} (${shown.formerDrug})`
        : f.formatAmount(shown);
    };
    const phrases = describeFirstDays(firstDays, formatQuantity);
    if (pattern) phrases.push(describePattern(pattern, formatQuantity));
    return chainPhrases(phrases).map(capitalize);
  }

  const describePlan = (plan: Plan, current: Medicine): string[] =>
    isOutdatedPlan(plan, current) ? [t.amounts.outdated] : describePlanStages(plan, current);

  const formatDays = (span: Span) =>
    span.from === span.to ? f.formatDay(span.from, 'full') : f.formatSpan(span);

  const describePause = (reason: string | null) =>
    reason ? `${t.pause.title} (${reason})` : t.pause.title;

  /** `label` names the days, and `value` says what holds on them. */
  function describePlanException(exception: PlanException, current: Medicine) {
    switch (exception.kind) {
      case 'pause':
        return { label: formatDays(exception), value: describePause(exception.reason) };
      case 'edited': {
        const { from, to, quantity } = exception;
        const shown = quantity && showUpcomingQuantity(quantity, current);
        const amount = shown ? f.formatAmount(shown) : t.states.none;
        const isRepeated = from < to && shown?.value && !shown.outdated;
        return {
          label: formatDays(exception),
          value: isRepeated ? messages.perDay(amount) : amount,
        };
      }
      case 'answered': {
        const { from, dose } = exception;
        return {
          label: f.formatDay(from, 'full'),
          value: f.describeDose({ ...dose, note: null }, current, from),
        };
      }
      case 'gap': {
        const { from, nextDoseDate } = exception;
        const label = nextDoseDate
          ? formatDays({ from, to: addDays(nextDoseDate, -1) })
          : messages.fromDate(f.formatDay(from, 'full'));
        return { label, value: messages.noDosePlanned };
      }
    }
  }

  return { describePlan, describePlanStages, describePause, describePlanException };
}
