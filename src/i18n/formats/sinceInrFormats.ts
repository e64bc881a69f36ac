import { showDose, showQuantity } from '../../diary/amounts/shownAmount';
import type { Dose, Medicine, Period, Profile, Quantity } from '../../diary/model';
import { mergeRepeatedNotes, type NoteContent } from '../../diary/notes/note';
import { isDue } from '../../diary/plan/dose';
import { computePlanWeeklyTotal, type Plan } from '../../diary/plan/plan';
import { groupByDate, MAX_DAY } from '../../diary/time/day';
import { compareByStartDate, toSpan } from '../../diary/time/period';
import type { DoseDeviation, SinceInr } from '../../diary/trends/sinceInr';
import type { Localization } from '../localization';
import { listNotesAndComments } from './noteFormats';
import { formatWeekTotal } from './totalFormats';

/** With more rows than this, equal deviations share a row, so that they cannot bury the notes. */
const MAX_DEVIATION_ROW_COUNT = 4;

export type SummaryRow = { label: string; value: string };

export type SummaryGroup = { title: string; rows: SummaryRow[] };

function formatQuantity(quantity: Quantity, current: Medicine, { t, f }: Localization): string {
  if (quantity.amount === 0) return t.planWording.noDose;
  const shown = showQuantity(quantity, current);
  return shown.formerDrug ? `${f.formatAmount(shown)} ${shown.formerDrug}` : f.formatAmount(shown);
}

function describeDeviation(
  deviation: DoseDeviation,
  current: Medicine,
  localization: Localization,
): string {
  const { t } = localization;
  const label = {
    missed: t.states.notConfirmed,
    notTaken: t.states.notTaken,
    noEntry: t.report.legend.noEntry,
    differentAmount: t.states.differentAmount,
    edited: t.sinceInr.editedDay,
  }[deviation.kind];
  if (!('actual' in deviation)) return label;
  if (!deviation.actual.amount && !deviation.expected) return t.states.none;
  const actual = formatQuantity(deviation.actual, current, localization);
  const comparison = deviation.expected?.amount
    ? t.sinceInr.insteadOf(actual, formatQuantity(deviation.expected, current, localization))
    : t.sinceInr.unplanned(actual);
  return t.common.labelled(label, comparison);
}

const createDatedRows = (
  sortedEntries: readonly NoteContent[],
  { f }: Localization,
): SummaryRow[] =>
  sortedEntries.map((entry) => ({ label: f.formatNotePeriod(entry), value: entry.text })).reverse();

export function formatDeviations(
  { deviations, span }: SinceInr,
  current: Medicine,
  localization: Localization,
): SummaryGroup {
  const { t, f } = localization;
  const title = t.sinceInr.deviations;
  const runs = mergeRepeatedNotes(
    deviations.map((deviation) => ({
      startDate: deviation.date,
      endDate: deviation.date,
      text: describeDeviation(deviation, current, localization),
    })),
  );
  if (runs.length <= MAX_DEVIATION_ROW_COUNT)
    return { title, rows: createDatedRows(runs, localization) };

  const formatShortPeriod = (period: Period) => f.formatSpanInStyle(toSpan(period), 'dayMonth');

  runs.reverse();
  const rows = [...new Set(runs.map(({ text }) => text))].map((text) => {
    const matchingRuns = runs.filter((run) => run.text === text);
    const [latestRun, ...earlierRuns] = matchingRuns;
    if (latestRun && earlierRuns.length === 0)
      return { label: f.formatNotePeriod(latestRun), value: text };
    const days = matchingRuns.map(formatShortPeriod).join(', ');
    return { label: f.formatSpan(span), value: `${text} (${days})` };
  });
  return { title, rows };
}

function describeNewPlan(plan: Plan, current: Medicine, { t, f }: Localization): string {
  const total = computePlanWeeklyTotal(plan);
  const parts = [...f.describePlanStages(plan, current), total && f.describeWeeklyTotal(total)];
  return t.common.labelled(t.sinceInr.newPlan, parts.filter(Boolean).join(' · '));
}

export function formatPlanChanges(
  { newPlans, pauses }: SinceInr,
  current: Medicine,
  localization: Localization,
): SummaryGroup {
  const { t, f } = localization;
  const entries = [
    ...newPlans.map((plan) => ({
      startDate: plan.startDate,
      endDate: plan.startDate,
      text: describeNewPlan(plan, current, localization),
    })),
    ...pauses.map((pause) => ({ ...pause, text: f.describePause(pause.reason) })),
  ];
  return {
    title: t.sinceInr.planChanges,
    rows: createDatedRows(entries.sort(compareByStartDate), localization),
  };
}

export const formatNotes = (
  summary: SinceInr,
  localization: Localization,
  showsInr = true,
): SummaryGroup => ({
  title: localization.t.notes.title,
  rows: createDatedRows(listNotesAndComments(summary, localization, showsInr), localization),
});

/** Words an amount only as taken if it was, so that a line read aloud cannot mislead. */
function describeWeekDay(
  dose: Dose | undefined,
  current: Medicine,
  { t, f }: Localization,
): string {
  const shown = dose && showDose(dose, current, MAX_DAY);
  if (!shown) return t.report.legend.noEntry;
  if (dose.outcome === 'notTaken') return t.states.notTaken;
  if (dose.source === 'pause') return t.pause.title;
  const amount =
    shown.formerDrug && shown.value > 0
      ? `${f.formatAmount(shown)} ${shown.formerDrug}`
      : f.formatAmount(shown);
  if (isDue(dose)) return `${t.states.notConfirmed} (${amount})`;
  return shown.mg ? `${amount} (${f.formatMg(shown.mg)})` : amount;
}

/** The content of the screen and of the shared text. Rows are newest first. */
export function formatSinceInr(summary: SinceInr, profile: Profile, localization: Localization) {
  const { t, f } = localization;
  const dayRows = summary.week.map(({ date, dose }) => ({
    label: f.formatDay(date, 'short'),
    value: describeWeekDay(dose, profile, localization),
    dose,
  }));
  const totalRow = {
    label: t.report.weekTotal,
    value: formatWeekTotal(summary.weekTotal, profile, localization),
  };
  return {
    drugRow: { label: t.medicine.drug, value: f.formatMedicine(profile) },
    dayRows: dayRows.reverse(),
    totalRow,
    events: [
      formatDeviations(summary, profile, localization),
      formatPlanChanges(summary, profile, localization),
      formatNotes(summary, localization),
    ],
  };
}

export function formatSinceInrText(
  summary: SinceInr,
  profile: Profile,
  localization: Localization,
): string {
  const { t, f } = localization;
  const { drugRow, dayRows, totalRow, events } = formatSinceInr(summary, profile, localization);
  const readingRows = [...groupByDate(summary.readings)].map(([date, readings]) => ({
    label: `${t.inr.name}, ${f.formatDay(date, 'date')}`,
    value: f.formatSameDayInrs(readings),
  }));
  const heading = {
    title: `${t.sinceInr.title} (${f.formatSpan(summary.span)})`,
    rows: [...readingRows.reverse(), drugRow],
  };
  const week = { title: t.sinceInr.lastWeek, rows: [...dayRows, totalRow] };
  return [heading, week, ...events]
    .map(({ title, rows }) =>
      rows.length === 0
        ? t.common.labelled(title, t.sinceInr.nothing)
        : [title, ...rows.map(({ label, value }) => t.common.labelled(label, value))].join('\n'),
    )
    .join('\n\n');
}
