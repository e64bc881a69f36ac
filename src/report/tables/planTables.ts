import { showDose } from '../../diary/amounts/shownAmount';
import { getActualQuantity } from '../../diary/plan/dose';
import { getPlanPreviewSpan } from '../../diary/plan/outlook';
import { type Plan, showPlanWeeklyTotal } from '../../diary/plan/plan';
import { DAYS_PER_WEEK } from '../../diary/plan/schedule';
import { addDays, compareByDate, type Day, listDays } from '../../diary/time/day';
import { reachesDay } from '../../diary/time/period';
import type { ReportData } from '../../diary/trends/reportData';
import type { Localization } from '../../i18n/localization';
import { createTableSection, type Section, splitLongText } from '../sections';
import { formatAmountsTitle, formatCellAmount } from './doseTable';
import { createSummaryTable } from './summaryTables';

const COLUMN_WEIGHTS = { days: 0.32, text: 0.68 };

function formatDayCell(
  day: Day,
  { outlook, profile, today }: ReportData,
  localization: Localization,
): string {
  const { t } = localization;
  const dose = outlook.resolveDay(day);
  const quantity = dose && getActualQuantity(dose);
  if (!quantity) return t.states.none;
  if (dose.outcome === 'notTaken') return t.states.notTaken;
  if (showDose(dose, profile, today)?.outdated) return t.amounts.outdated;
  return formatCellAmount(quantity.amount, quantity, profile, localization);
}

/** Returns one table in large type for each week, with the real amount of each date. */
function createWeekTables(
  plan: Plan,
  data: ReportData,
  localization: Localization,
  width: number,
): Section[] {
  const { t, f } = localization;
  const { profile, today } = data;
  const items = listDays(getPlanPreviewSpan(plan, today)).map((day) => ({
    label: f.formatDay(day, 'short'),
    value: formatDayCell(day, data, localization),
  }));
  const name = plan.startDate > addDays(today, 1) ? t.plan.later : t.plan.title;
  const total = showPlanWeeklyTotal(plan, profile);
  const title = total ? t.common.labelled(name, f.describeWeeklyTotal(total)) : name;
  const description = [...f.describePlan(plan, profile), f.formatPlanPeriod(plan)].join(' · ');
  const footnote = formatAmountsTitle(description, profile, localization);

  const tableCount = items.length / DAYS_PER_WEEK;
  return Array.from({ length: tableCount }, (_, index) =>
    createSummaryTable(items.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK), {
      width,
      title: index === 0 ? title : undefined,
      footnote: index === tableCount - 1 ? footnote : undefined,
    }),
  );
}

/** Each row's `label` names days, and its `value` may be long. */
export function createDatedTextTable(
  [daysHeading, textHeading]: [string, string],
  rows: readonly { label: string; value: string }[],
  frame: { title?: string; width: number },
): Section {
  return createTableSection({
    ...frame,
    columns: [
      { label: daysHeading, weight: COLUMN_WEIGHTS.days },
      { label: textHeading, weight: COLUMN_WEIGHTS.text, isBold: true },
    ],
    rows: rows.flatMap(({ label, value }) =>
      splitLongText(value, frame.width * COLUMN_WEIGHTS.text).map((part) => [label, part]),
    ),
  });
}

/** Lists every exception, and every plan but `mainPlan`, by date. */
function createExceptionTable(
  mainPlan: Plan | undefined,
  { outlook, profile, today, sections }: ReportData,
  { t, f }: Localization,
  width: number,
): Section {
  const planRows = outlook.plans
    .filter((plan) => plan !== mainPlan)
    .map((plan) => {
      const total = showPlanWeeklyTotal(plan, profile);
      const parts = [...f.describePlan(plan, profile), total && f.describeWeeklyTotal(total)];
      const text = parts.filter(Boolean).join(' · ');
      const value = plan.startDate > today ? t.common.labelled(t.plan.later, text) : text;
      return { date: plan.startDate, label: f.formatPlanPeriod(plan), value };
    });
  const exceptionRows = outlook.exceptions.map((exception) => {
    const hidesReason = exception.kind === 'pause' && !sections.includes('comments');
    const printedException = hidesReason ? { ...exception, reason: null } : exception;
    return { date: exception.from, ...f.describePlanException(printedException, profile) };
  });
  const rows = [...planRows, ...exceptionRows].sort(compareByDate);
  return createDatedTextTable([t.planWording.exceptions, t.doseEditor.title], rows, { width });
}

export function createPlanSummaries(
  data: ReportData,
  localization: Localization,
  width: number,
): Section[] {
  const { t } = localization;
  const { outlook, profile, today } = data;
  // The clinic asks what the patient will take, so a plan that ends today gives way to the next.
  const mainPlan =
    outlook.plans.find((plan) => reachesDay(plan, addDays(today, 1))) ?? outlook.plans[0];
  const mainTables = mainPlan
    ? createWeekTables(mainPlan, data, localization, width)
    : [
        createSummaryTable([{ label: profile.drug, value: t.plan.empty }], {
          title: t.plan.title,
          width,
        }),
      ];
  return [...mainTables, createExceptionTable(mainPlan, data, localization, width)];
}
