import { isOverdue } from '../diary/inr/appointment';
import { clipRangeHistory, getReadingPosition } from '../diary/inr/targetRange';
import { MAX_DAY } from '../diary/time/day';
import type { ReportData } from '../diary/trends/reportData';
import type { Localization } from '../i18n/localization';
import { formatRangeHistory } from '../i18n/rangeFormats';
import { formatTimeInRange } from '../i18n/trendFormats';
import { createTableSection, type Section } from './sections';

const LATEST_READING_COUNT = 5;

type Item = { label: string; value: string; weight?: number };

/** A one-row table in large type, with each value under its label. */
export function createSummaryTable(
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
  { profile, check, today, trends }: ReportData,
  localization: Localization,
  width: number,
): Section {
  const { t, f } = localization;
  const overdueLine = check && isOverdue(check, today) ? `\n${t.check.overdue}` : '';
  const items = [
    { label: t.medicine.drug, value: f.medicine(profile), weight: 2 },
    { label: t.range.title, value: f.range(profile), weight: 2 },
    {
      label: t.check.title,
      value: check ? f.describeAppointment(check, 'date') + overdueLine : t.common.notSet,
    },
  ];
  const rangeHistory = clipRangeHistory(profile, { from: trends.span.from, to: MAX_DAY });
  const footnote = rangeHistory.formerRanges?.length
    ? t.common.labelled(t.range.title, formatRangeHistory(rangeHistory, localization))
    : undefined;
  return createSummaryTable(items, { width, footnote });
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
      value: `${f.inr(reading)}\n${t.inr.positions[getReadingPosition(reading, trends.range)]}`,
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
