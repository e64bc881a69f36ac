import type { Dose, Profile } from '../../diary/model';
import { getActualQuantity, isDue } from '../../diary/plan/dose';
import { isSameSubstance } from '../../diary/tablets/drugs';
import type { ReportData } from '../../diary/trends/reportData';
import type { SinceInr } from '../../diary/trends/sinceInr';
import {
  formatDeviations,
  formatNotes,
  formatPlanChanges,
  type SummaryGroup,
} from '../../i18n/formats/sinceInrFormats';
import type { Localization } from '../../i18n/localization';
import { createTableSection, type Section, splitLongText } from '../sections';
import { formatAmountsTitle, formatCellAmount, formatTotalCell, MARKS } from './doseTable';
import { splitExcerpt } from './noteTable';
import { createSummaryTable } from './summaryTables';

const COLUMN_WEIGHTS = { topic: 0.24, text: 0.49, days: 0.27 };
const TOTAL_COLUMN_WEIGHT = 1.45;

/** Uses words instead of the dose table's marks, because its legend may be pages away. */
function formatDayCell(
  dose: Dose | undefined,
  profile: Profile,
  localization: Localization,
): string {
  const { t } = localization;
  const quantity = dose && getActualQuantity(dose);
  if (!quantity) return `${MARKS.noEntry}\n${t.report.legend.noEntry}`;
  if (dose.outcome === 'notTaken') return `0\n${t.states.notTaken}`;
  if (quantity.amount === 0) return `0\n${dose.source === 'pause' ? t.pause.title : t.states.skip}`;
  const amount = formatCellAmount(quantity.amount, quantity, profile, localization);
  const drugLine = isSameSubstance(dose.drug, profile.drug) ? '' : `\n${dose.drug}`;
  if (!isDue(dose)) return amount + drugLine;
  return `${amount} ${MARKS.missed}${drugLine}\n${t.states.notConfirmed}`;
}

function createWeekTable(
  { week, weekTotal }: SinceInr,
  profile: Profile,
  localization: Localization,
  frame: { title: string; width: number },
): Section {
  const { t, f } = localization;
  const dayItems = week.map(({ date, dose }) => ({
    label: f.formatDay(date, 'short'),
    value: formatDayCell(dose, profile, localization),
  }));
  const totalItem = {
    label: t.report.weekTotal,
    value: formatTotalCell(weekTotal, profile, localization),
    weight: TOTAL_COLUMN_WEIGHT,
  };
  const caption = formatAmountsTitle(t.sinceInr.lastWeek, profile, localization);
  return createSummaryTable([...dayItems, totalItem], { ...frame, caption });
}

function listGroups(
  summary: SinceInr,
  { sections, profile, today }: ReportData,
  localization: Localization,
): SummaryGroup[] {
  const showsComments = sections.includes('comments');
  // The plan's table has the reason of a pause that has not ended.
  const pauses = summary.pauses.map((pause) =>
    showsComments && pause.endDate < today ? pause : { ...pause, reason: null },
  );
  const doseGroups = [
    formatDeviations(summary, profile, localization),
    formatPlanChanges({ ...summary, pauses }, profile, localization),
  ];
  const notes = formatNotes(summary, localization, sections.includes('readings'));
  const excerpts = notes.rows.map(({ label, value }) => ({
    label,
    value: splitExcerpt(value).excerpt,
  }));
  return [
    ...(sections.includes('doses') ? doseGroups : []),
    ...(showsComments ? [{ ...notes, rows: excerpts }] : []),
  ];
}

export function createSinceInrTables(
  data: ReportData,
  localization: Localization,
  width: number,
): Section[] {
  const { t, f } = localization;
  const { sinceInr: summary, profile } = data;
  if (!summary) return [];
  const title = `${t.sinceInr.title} · ${f.formatSpan(summary.span)}`;
  const showsDoses = data.sections.includes('doses');

  const rows = listGroups(summary, data, localization).flatMap((group) => {
    const cells = group.rows.flatMap(({ label, value }) =>
      splitLongText(value, width * COLUMN_WEIGHTS.text).map((part) => [part, label]),
    );
    if (cells.length === 0) return [[group.title, t.sinceInr.nothing]];
    return cells.map((rowCells, index) => [index === 0 ? group.title : '', ...rowCells]);
  });
  const eventTable = createTableSection({
    width,
    fontName: 'medium',
    title: showsDoses ? undefined : title,
    columns: [
      { label: '', weight: COLUMN_WEIGHTS.topic, isHeading: true },
      { label: '', weight: COLUMN_WEIGHTS.text, isBold: true },
      { label: '', weight: COLUMN_WEIGHTS.days },
    ],
    rows,
  });
  return showsDoses
    ? [createWeekTable(summary, profile, localization, { title, width }), eventTable]
    : [eventTable];
}
