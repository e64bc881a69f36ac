import {
  getReadingPosition,
  getTargetRange,
  type TargetRangeHistory,
} from '../diary/inr/targetRange';
import type { Dose, Medicine, Reading } from '../diary/model';
import { hasDose, isDue } from '../diary/plan/dose';
import { WEEK } from '../diary/plan/schedule';
import { addDays, compareByDate, type Day, indexByDate, listDays } from '../diary/time/day';
import type { ReportData } from '../diary/trends/reportData';
import type { Localization } from '../i18n/localization';
import { formatRangeHistory } from '../i18n/rangeFormats';
import { formatConfirmedTotal } from './doseTable';
import { type Column, createTableSection, type Section, splitLongText } from './sections';

/** Counts the days that the total leaves out, so that it is not mistaken for a full week's. */
function formatTotalBefore(
  date: Day,
  dosesByDate: Map<Day, Dose>,
  current: Medicine,
  localization: Localization,
): string {
  const messages = localization.t.report;
  const doses = listDays({ from: addDays(date, -WEEK), to: addDays(date, -1) })
    .map((day) => dosesByDate.get(day))
    .filter((dose): dose is Dose => hasDose(dose));
  const unconfirmedCount = doses.filter(isDue).length;
  const gaps = [
    unconfirmedCount > 0 && messages.unconfirmedDays(unconfirmedCount),
    doses.length > 0 && doses.length < WEEK && messages.daysWithoutEntry(WEEK - doses.length),
  ].filter(Boolean);
  const total = formatConfirmedTotal(doses, current, localization);
  return gaps.length > 0 ? `${total} (${gaps.join(', ')})` : total;
}

/** Names the reading's range too, if the range changed within the report's period. */
function formatPosition(
  reading: Reading,
  history: TargetRangeHistory,
  { t, f }: Localization,
): string {
  const position = t.inr.positions[getReadingPosition(reading, history)];
  return history.formerRanges?.length
    ? `${position} (${f.range(getTargetRange(history, reading.date))})`
    : position;
}

export function createReadingTable(
  { trends, doses, sections, profile }: ReportData,
  localization: Localization,
  width: number,
): Section {
  const { t, f } = localization;
  const dosesByDate = indexByDate(doses);
  const showsDoses = sections.includes('doses');
  const columns: Column[] = [
    { label: t.inrEditor.date, weight: 3 },
    { label: t.inr.name, weight: 1, isBold: true },
    { label: t.report.position, weight: 3 },
  ];
  return createTableSection({
    width,
    title: `${t.backup.readings} · ${t.inr.target(formatRangeHistory(trends.range, localization))}`,
    columns: showsDoses ? [...columns, { label: t.report.totalBefore, weight: 5 }] : columns,
    rows: trends.readings.map((reading) => [
      f.measured(reading),
      f.inr(reading),
      formatPosition(reading, trends.range, localization),
      ...(showsDoses ? [formatTotalBefore(reading.date, dosesByDate, profile, localization)] : []),
    ]),
  });
}

const NOTE_COLUMN_WEIGHTS = { date: 0.17, text: 0.83 };

/** Lists the days' notes and the readings' comments together, by date. */
export function createNoteTable(
  { trends, doses, sections }: ReportData,
  { t, f }: Localization,
  width: number,
): Section {
  const comments = trends.readings.flatMap((reading) => {
    if (!reading.comment) return [];
    const label = sections.includes('readings') ? `${t.inr.name} ${f.inr(reading)}` : t.inr.name;
    return [{ date: reading.date, text: t.common.labelled(label, reading.comment) }];
  });
  const notes = doses
    .filter(({ date, note }) => note && date >= trends.span.from)
    .map(({ date, note }) => ({ date, text: note ?? '' }));
  return createTableSection({
    width,
    title: t.report.notes,
    columns: [
      { label: t.inrEditor.date, weight: NOTE_COLUMN_WEIGHTS.date },
      { label: t.csvImport.fields.comment, weight: NOTE_COLUMN_WEIGHTS.text },
    ],
    rows: [...comments, ...notes]
      .sort(compareByDate)
      .flatMap(({ date, text }) =>
        splitLongText(text, width * NOTE_COLUMN_WEIGHTS.text).map((part) => [
          f.day(date, 'date'),
          part,
        ]),
      ),
  });
}
