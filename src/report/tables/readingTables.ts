import { visitInBatches } from '../../batches';
import {
  getReadingPosition,
  getTargetRange,
  type TargetRangeHistory,
} from '../../diary/inr/targetRange';
import type { Reading } from '../../diary/model';
import { type Day, indexByDate } from '../../diary/time/day';
import type { ReportData } from '../../diary/trends/reportData';
import { computeWeekTotal, listWeekBefore } from '../../diary/trends/weekTotal';
import { formatRangeHistory } from '../../i18n/formats/rangeFormats';
import { formatWeekTotal } from '../../i18n/formats/totalFormats';
import type { Localization } from '../../i18n/localization';
import { type Column, createTableBuilder, type Section } from '../sections';

/** Names the reading's range too, if the range changed within the report's period. */
function formatPosition(
  reading: Reading,
  history: TargetRangeHistory,
  { t, f }: Localization,
): string {
  const position = t.inr.positions[getReadingPosition(reading, history)];
  return history.formerRanges?.length
    ? `${position} (${f.formatRange(getTargetRange(history, reading.date))})`
    : position;
}

export async function createReadingTable(
  { trends, doses, sections, profile }: ReportData,
  localization: Localization,
  width: number,
): Promise<Section> {
  const { t, f } = localization;
  const dosesByDate = indexByDate(doses);
  const showsDoses = sections.includes('doses');
  const formatTotalBefore = (date: Day) =>
    formatWeekTotal(
      computeWeekTotal(listWeekBefore(date).map((day) => dosesByDate.get(day))),
      profile,
      localization,
    );
  const columns: Column[] = [
    { label: t.inrEditor.date, weight: 3 },
    { label: t.inr.name, weight: 2.4, isBold: true },
    { label: t.report.position, weight: 3 },
  ];
  const table = createTableBuilder({
    width,
    fontName: 'compact',
    title: `${t.backup.readings} · ${t.inr.target(formatRangeHistory(trends.range, localization))}`,
    columns: showsDoses ? [...columns, { label: t.report.totalBefore, weight: 5 }] : columns,
  });
  await visitInBatches(trends.readings, (reading) =>
    table.addRow([
      f.formatReadingTime(reading),
      f.formatInrWithSource(reading),
      formatPosition(reading, trends.range, localization),
      ...(showsDoses ? [formatTotalBefore(reading.date)] : []),
    ]),
  );
  return table.buildSection();
}
