import { isOverdue } from '../../diary/inr/appointment';
import { clipRangeHistory, getReadingPosition } from '../../diary/inr/targetRange';
import type { Reading } from '../../diary/model';
import { isSameSubstance } from '../../diary/tablets/drugs';
import { MAX_DAY, MIN_DAY } from '../../diary/time/day';
import type { ReportData } from '../../diary/trends/reportData';
import { formatRangeHistory } from '../../i18n/formats/rangeFormats';
import { formatTimeInRange } from '../../i18n/formats/trendFormats';
import type { Localization } from '../../i18n/localization';
import { createTableSection, type Frame, type Section } from '../sections';

const LATEST_READING_COUNT = 5;
const MAX_LATEST_READING_COUNT = 8;

type Item = { label: string; value: string; weight?: number };

/** A one-row table in large type, with each value under its label. */
export function createSummaryTable(items: Item[], frame: Frame): Section {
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
  { profile, patient, check, today, trends }: ReportData,
  localization: Localization,
  width: number,
): Section {
  const { t, f } = localization;
  const checkLines = check
    ? [
        f.describeAppointment({ ...check, location: null }, 'date'),
        check.location,
        isOverdue(check, today) && t.check.overdue,
      ]
    : [t.common.notSet];
  const formerDrugLines = trends.drugs
    .filter(({ drug }) => !isSameSubstance(drug, profile.drug))
    .map(({ drug, lastDoseDate }) =>
      t.reportDetails.formerDrug(drug, f.formatDay(lastDoseDate, 'date')),
    );
  const items = [
    {
      label: t.medicine.drug,
      value: [f.formatMedicine(profile), ...formerDrugLines].join('\n'),
      weight: 2,
    },
    { label: t.range.title, value: f.formatRange(profile), weight: 1.3 },
    {
      label: t.check.title,
      value: checkLines.filter(Boolean).join('\n'),
      weight: 1.7,
    },
  ];
  const rangeHistory = clipRangeHistory(profile, { from: trends.span.from, to: MAX_DAY });
  const footnote = rangeHistory.formerRanges?.length
    ? t.common.labelled(t.range.title, formatRangeHistory(rangeHistory, localization))
    : undefined;
  const { treatmentReason } = patient;
  const caption = treatmentReason
    ? t.common.labelled(t.alertCard.fields.treatmentReason, treatmentReason)
    : undefined;
  return createSummaryTable(items, { width, caption, footnote });
}

/** Newest first. The oldest day is completed, because the order within a day may be unknown. */
function listLatestReadings(sortedReadings: readonly Reading[]): Reading[] {
  const firstDate = sortedReadings.at(-LATEST_READING_COUNT)?.date ?? MIN_DAY;
  return sortedReadings
    .slice(-MAX_LATEST_READING_COUNT)
    .filter(({ date }) => date >= firstDate)
    .reverse();
}

export function createReadingSummaries(
  { trends, newerReadingDate }: ReportData,
  localization: Localization,
  width: number,
): Section[] {
  const { t, f } = localization;
  const latestItems = listLatestReadings(trends.readings).map((reading, _, readings) => {
    const { date, source } = reading;
    const sharesDay = readings.some((other) => other !== reading && other.date === date);
    const details = [
      t.inr.positions[getReadingPosition(reading, trends.range)],
      source && t.readingDetails.sources[source],
    ];
    return {
      label: sharesDay ? f.formatReadingTime(reading) : f.formatDay(date, 'date'),
      value: `${f.formatInr(reading)}\n${details.filter(Boolean).join(' · ')}`,
    };
  });
  const paddedItems = padItems(
    latestItems,
    latestItems.length > 0 ? Math.max(latestItems.length, LATEST_READING_COUNT) : 0,
  );
  return [
    createSummaryTable(paddedItems, {
      title: `${newerReadingDate ? t.backup.readings : t.report.latestReadings} · ${f.formatSpan(trends.span)}`,
      width,
    }),
    createSummaryTable(formatTimeInRange(trends, localization), {
      title: t.statistics.timeInRange,
      footnote: t.statistics.method,
      width,
    }),
  ];
}
