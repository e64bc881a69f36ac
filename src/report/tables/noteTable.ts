import { visitInBatches } from '../../batches';
import { compareByStartDate, hasOverlap, toPeriod } from '../../diary/time/period';
import type { ReportData } from '../../diary/trends/reportData';
import { wrapText } from '../../graphics/textLayout';
import { listNotesAndComments } from '../../i18n/formats/noteFormats';
import type { Localization } from '../../i18n/localization';
import { createTableBuilder, type Section, splitLongText } from '../sections';

const COLUMN_WEIGHTS = { date: 0.17, text: 0.83 };
const EXCERPT_LINE_COUNT = 4;
const EXCERPT_WIDTH_EMS = 23;

/** Splits a long note, so that it cannot push other notes off page 1. */
export function splitExcerpt(text: string): { excerpt: string; remainder: string | null } {
  const lines = wrapText(text, EXCERPT_WIDTH_EMS);
  if (lines.length <= EXCERPT_LINE_COUNT) return { excerpt: text, remainder: null };
  return {
    excerpt: `${lines.slice(0, EXCERPT_LINE_COUNT).join('').trimEnd()}…`,
    remainder: `…${lines.slice(EXCERPT_LINE_COUNT).join('')}`,
  };
}

/** Lists by date the notes and comments, or the remainders of them, that page 1 does not have. */
export async function createNoteTable(
  { trends, notes, sinceInr, sections }: ReportData,
  localization: Localization,
  width: number,
): Promise<Section> {
  const { t, f } = localization;
  const showsInr = sections.includes('readings');
  const earlierEntries = listNotesAndComments(
    { notes, readings: trends.readings },
    localization,
    showsInr,
  ).filter((entry) => !sinceInr || !hasOverlap(entry, toPeriod(sinceInr.span)));
  const recentEntries = sinceInr ? listNotesAndComments(sinceInr, localization, showsInr) : [];
  const remainders = recentEntries.flatMap((entry) => {
    const { remainder } = splitExcerpt(entry.text);
    return remainder ? { ...entry, text: remainder } : [];
  });
  const table = createTableBuilder({
    width,
    title: t.report.notes,
    columns: [
      { label: t.inrEditor.date, weight: COLUMN_WEIGHTS.date },
      { label: t.csvImport.fields.comment, weight: COLUMN_WEIGHTS.text },
    ],
  });
  await visitInBatches([...earlierEntries, ...remainders].sort(compareByStartDate), (entry) => {
    for (const part of splitLongText(entry.text, width * COLUMN_WEIGHTS.text)) {
      table.addRow([f.formatNotePeriod(entry).replace(' – ', ' –\n'), part]);
    }
  });
  return table.buildSection();
}
