import { type OnProgress, visitInBatches } from '../../batches';
import { hasSameTablets } from '../../diary/amounts/amount';
import { showQuantity } from '../../diary/amounts/shownAmount';
import type { Dose, Medicine, Profile } from '../../diary/model';
import { getActualQuantity, getDoseState, listIntakeTimes } from '../../diary/plan/dose';
import { DAYS_PER_WEEK } from '../../diary/plan/schedule';
import { isSameSubstance } from '../../diary/tablets/drugs';
import { type Day, getWeekSpan, indexByDate, isWithin, listDays } from '../../diary/time/day';
import { getInstantDay, getInstantTime } from '../../diary/time/instant';
import type { ReportData } from '../../diary/trends/reportData';
import { computeWeekTotal, type WeekTotal } from '../../diary/trends/weekTotal';
import { listWeekSums } from '../../i18n/formats/totalFormats';
import type { Localization } from '../../i18n/localization';
import { memoize } from '../../memoize';
import { createTableBuilder, type Section } from '../sections';

/** Plain characters, which every font has and which survive a fax or a photocopy. */
export const MARKS = { late: '*', missed: '?', notTaken: 'X', differentAmount: '!', noEntry: '–' };

/** A bare figure counts in the profile's unit and tablets. Any other amount names its unit. */
export function formatCellAmount(
  amount: number,
  medicine: Medicine,
  profile: Profile,
  { t, f }: Localization,
): string {
  if (amount === 0) return t.states.skip;
  const { drug, unit, strength } = medicine;
  const shown = showQuantity({ drug, unit, strength, amount }, profile);
  if (shown.unit === 'mg')
    return profile.unit === 'mg' ? f.formatFigure(shown) : f.formatMeasure(shown);
  if (shown.isFormerTablets) return `${f.formatFigure(shown)} ${t.formerTablets.short}`;
  return profile.unit === 'tablet'
    ? f.formatFigure(shown)
    : `${f.formatFigure(shown)} ${t.amounts.tabletsShort}`;
}

export function formatTotalCell(
  total: WeekTotal,
  profile: Profile,
  localization: Localization,
): string {
  const sums = listWeekSums(total, profile, localization);
  // Several sums go beneath the bold line, so that no line joins one drug to another's amount.
  const lines = sums.length > 1 ? ['', ...sums] : sums;
  // A sum of fewer than seven days must not read as a weekly dose.
  const dayCount = DAYS_PER_WEEK - total.unconfirmedDayCount - total.emptyDayCount;
  if (dayCount > 0 && dayCount < DAYS_PER_WEEK)
    lines.push(localization.t.report.daysOfWeek(dayCount));
  return lines.join('\n');
}

export const formatAmountsTitle = (
  title: string,
  profile: Profile,
  { t, f }: Localization,
): string => `${title} · ${f.formatMedicine(profile)} · ${t.calendar.amountsIn[profile.unit]}`;

function formatMarkedAmount(
  dose: Dose,
  { profile, today }: ReportData,
  localization: Localization,
): string {
  const planned =
    dose.amount === null
      ? MARKS.noEntry
      : formatCellAmount(dose.amount, dose, profile, localization);
  const state = getDoseState(dose, today);
  if (state === 'missed') return `${planned} ${MARKS.missed}`;
  if (state === 'notTaken') return `${MARKS.notTaken} (${planned})`;
  if (state === 'planned') return `(${planned})`;
  const lateMark = dose.late ? ` ${MARKS.late}` : '';
  if (dose.takenAmount === null) return planned + lateMark;
  const taken = formatCellAmount(dose.takenAmount, dose, profile, localization);
  return `${taken} ${MARKS.differentAmount} (${planned})${lateMark}`;
}

function formatLegend({ doses, profile }: ReportData, { t }: Localization): string {
  const { legend } = t.report;
  const hasFormerTablets = doses.some(
    (dose) =>
      dose.unit === 'tablet' &&
      dose.strength === null &&
      dose.amount &&
      !hasSameTablets(dose, profile),
  );
  const entries = [
    [MARKS.late, t.states.late],
    [MARKS.missed, t.states.notConfirmed],
    [MARKS.notTaken, t.states.notTaken],
    [MARKS.differentAmount, t.states.differentAmount],
    ['(\u00a0)', legend.planned],
    [t.states.skip, legend.skip],
    [MARKS.noEntry, legend.noEntry],
    ...(hasFormerTablets ? [[t.formerTablets.short, t.formerTablets.explanation]] : []),
  ];
  return `${legend.plain} ${entries.map((entry) => entry.join('\u00a0=\u00a0')).join('; ')}.`;
}

export async function createDoseTable(
  data: ReportData,
  localization: Localization,
  width: number,
  onProgress?: OnProgress,
): Promise<Section> {
  const { t, f } = localization;
  const { profile, trends } = data;
  const showsTimes = data.sections.includes('times');
  const doses = data.doses.filter(({ date }) => date >= trends.span.from);
  const dosesByDate = indexByDate(doses);
  const formatTime = memoize(f.formatTime);

  function formatCell(day: Day, showsDrug: boolean): string {
    const dose = dosesByDate.get(day);
    if (!dose) return isWithin(day, trends.span) ? MARKS.noEntry : '';
    let text = formatMarkedAmount(dose, data, localization);
    for (const takenAt of showsTimes ? listIntakeTimes(dose) : []) {
      const takenDay = getInstantDay(takenAt);
      if (takenDay !== day) text += `\n${f.formatDay(takenDay, 'dayMonth')}`;
      text += `\n${formatTime(getInstantTime(takenAt))}`;
    }
    return showsDrug && getActualQuantity(dose)?.amount ? `${text}\n${dose.drug}` : text;
  }

  function formatWeek(firstDay: Day, days: Day[]): string[] {
    const weekDoses = days.map((day) => dosesByDate.get(day)).filter((dose) => dose !== undefined);
    const drugs = weekDoses
      .filter((dose) => getActualQuantity(dose)?.amount)
      .map(({ drug }) => drug);
    const [firstDrug = profile.drug] = drugs;
    const hasMixedDrugs = drugs.some((drug) => !isSameSubstance(drug, firstDrug));
    const drugLine =
      hasMixedDrugs || isSameSubstance(firstDrug, profile.drug) ? '' : `\n${firstDrug}`;
    const total = computeWeekTotal(weekDoses);
    return [
      f.formatDay(firstDay, 'date') + drugLine,
      ...days.map((day) => formatCell(day, hasMixedDrugs)),
      formatTotalCell(total, profile, localization),
    ];
  }

  const firstWeek = getWeekSpan(doses[0]?.date ?? trends.span.from, f.firstWeekday);
  const lastDose = doses.at(-1);
  const days = lastDose
    ? listDays({ from: firstWeek.from, to: getWeekSpan(lastDose.date, f.firstWeekday).to })
    : [];
  const table = createTableBuilder({
    width,
    fontName: 'compact',
    title: formatAmountsTitle(t.backup.doses, profile, localization),
    footnote: formatLegend(data, localization),
    columns: [
      { label: t.report.weekOf, weight: 1.4 },
      ...listDays(firstWeek).map((day) => ({
        label: f.formatShortWeekday(day),
        weight: 1,
        isBold: true,
      })),
      { label: t.report.weekTotal, weight: 1.6, isBold: true },
    ],
  });
  function addWeekStartingOn(day: Day, index: number) {
    if (index % DAYS_PER_WEEK === 0)
      table.addRow(formatWeek(day, days.slice(index, index + DAYS_PER_WEEK)));
  }
  await visitInBatches(days, addWeekStartingOn, onProgress);
  return table.buildSection();
}
