import { isOverdue } from '../diary/inr/appointment';
import { getRangePosition } from '../diary/inr/reading';
import { computeWeeklyTotal, listCycleDays, WEEK } from '../diary/plan/schedule';
import type { ReportData } from '../diary/trends/reportData';
import type { Localization } from '../i18n/localization';
import { formatTimeInRange } from '../i18n/trendFormats';
import { formatAmountsTitle, formatCellAmount } from './doseTable';
import { createTableSection, type Section } from './sections';

const LATEST_READING_COUNT = 5;

type Item = { label: string; value: string; weight?: number };

/** A one-row table in large type, with each value under its label. */
function createSummaryTable(
  items: Item[],
  frame: { title?: string; footnote?: string; width: number },
): Section {
  return createTableSection({
    ...frame,
    fontName: 'large',
    columns: items.map(({ label, weight = 1 }) => ({ label, weight, isBold: true })),
    rows: items.length > 0 ? [items.map(({ value }) => value)] : [],
  });
}

const padItems = (items: Item[], count: number): Item[] =>
  Array.from({ length: count }, (_, index) => items[index] ?? { label: '', value: '' });

export function createTreatmentSummary(
  { profile, check, today }: ReportData,
  { t, f }: Localization,
  width: number,
): Section {
  const overdueLine = check && isOverdue(check, today) ? `\n${t.check.overdue}` : '';
  const items = [
    { label: t.medicine.drug, value: f.medicine(profile), weight: 2 },
    { label: t.range.title, value: f.range(profile), weight: 2 },
    {
      label: t.check.title,
      value: check ? f.day(check.date, 'date') + overdueLine : t.common.notSet,
    },
  ];
  return createSummaryTable(items, { width });
}

export function createReadingSummaries(
  { trends }: ReportData,
  localization: Localization,
  width: number,
): Section[] {
  const { t, f } = localization;
  const latestItems = trends.readings
    .slice(-LATEST_READING_COUNT)
    .reverse()
    .map((reading) => ({
      label: f.day(reading.date, 'date'),
      value: `${f.inr(reading)}\n${t.inr.positions[getRangePosition(reading, trends.range)]}`,
    }));
  const paddedItems = padItems(latestItems, latestItems.length > 0 ? LATEST_READING_COUNT : 0);
  return [
    createSummaryTable(paddedItems, {
      title: `${t.report.latestReadings} · ${f.span(trends.span)}`,
      width,
    }),
    createSummaryTable(formatTimeInRange(trends, localization), {
      title: t.statistics.timeInRange,
      footnote: t.statistics.method,
      width,
    }),
  ];
}

/** Returns one table for each seven days of the plan's cycle. */
export function createPlanSummaries(
  { plan, laterPlans, pauses, profile, today }: ReportData,
  localization: Localization,
  width: number,
): Section[] {
  const { t, f } = localization;
  if (!plan)
    return [
      createSummaryTable([{ label: profile.drug, value: t.plan.empty }], {
        title: t.plan.title,
        width,
      }),
    ];

  const isWeekly = plan.cycle.length === WEEK;
  const items = listCycleDays(plan, today, f.firstWeekday).map(({ day, amount }) => ({
    label: f.day(day, isWeekly ? 'weekday' : 'short'),
    value: formatCellAmount(amount, plan, profile, localization),
  }));
  const total = computeWeeklyTotal(plan);
  const title = total
    ? t.common.labelled(t.plan.title, f.describeWeeklyTotal(total))
    : t.plan.title;
  const repetition = isWeekly
    ? ''
    : ` · ${t.common.labelled(t.scheduleEditor.cycleLength, t.scheduleEditor.days(items.length))}`;
  const footnote = [
    formatAmountsTitle(f.planPeriod(plan) + repetition, profile, localization),
    ...f.describePlanExceptions(pauses, laterPlans),
  ].join('\n');

  const tableCount = Math.ceil(items.length / WEEK);
  return Array.from({ length: tableCount }, (_, index) =>
    createSummaryTable(padItems(items.slice(index * WEEK), WEEK), {
      width,
      title: index === 0 ? title : undefined,
      footnote: index === tableCount - 1 ? footnote : undefined,
    }),
  );
}
