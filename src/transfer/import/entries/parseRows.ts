import { type OnProgress, visitInBatches } from '../../../batches';
import type { Day } from '../../../diary/time/day';
import { memoize } from '../../../memoize';
import { createExcerpt, createSkippedRow, parseStatus } from '../cells/parseCells';
import { BLANK_FIELDS } from '../layouts/layout';
import type { CellExcerpt, ImportQuestion, SkippedRow } from '../types';
import type { DatedRow, RowContext } from './dateRows';
import { createRowParser, type ParsedRow } from './parseRow';
import { AmbiguousDateError } from './timeParser';

type ParsedRows = {
  parsedRows: ParsedRow[];
  skippedRows: SkippedRow[];
  leftOutCells: CellExcerpt[];
};

/** In an app's log, a skipped or unanswered reminder does not count on a day with a dose taken. */
async function findSupersededRows(datedRows: readonly DatedRow[]): Promise<Set<DatedRow>> {
  const readStatus = memoize(parseStatus);
  const takenDays = new Set<Day>();
  const untakenRows: DatedRow[] = [];
  await visitInBatches(datedRows, (datedRow) => {
    if (datedRow.fields.inrs.length > 0) return;
    const status = datedRow.fields.status ? readStatus(datedRow.fields.status) : 'unconfirmed';
    if (status === 'taken' || status === 'takenLate') takenDays.add(datedRow.date.day);
    else if (status && datedRow.fields.drug) untakenRows.push(datedRow);
  });
  return new Set(untakenRows.filter(({ date }) => takenDays.has(date.day)));
}

/** Reads the cells of `datedRows`, or returns the first question that one of them needs answered. */
export async function parseRows(
  datedRows: readonly DatedRow[],
  context: RowContext,
  onProgress?: OnProgress,
): Promise<ParsedRows | ImportQuestion> {
  const isAppLog = context.layout.origin === 'appLog';
  const supersededRows = isAppLog ? await findSupersededRows(datedRows) : null;
  const parseRow = createRowParser(context);
  const parsedRows: ParsedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const leftOutCells: CellExcerpt[] = [];
  const incompleteDays = new Set<Day>();

  function keepOnlyNote({ fields, ...datedRow }: DatedRow): DatedRow {
    leftOutCells.push(
      createExcerpt(datedRow.row, `${fields.drug}, ${fields.dose || fields.plannedDose}`),
    );
    return { ...datedRow, takenAtCell: null, fields: { ...BLANK_FIELDS, comment: fields.comment } };
  }

  function addOrSkipRow(datedRow: DatedRow): ImportQuestion | undefined {
    try {
      const parsed = parseRow(supersededRows?.has(datedRow) ? keepOnlyNote(datedRow) : datedRow);
      if ('kind' in parsed) return parsed;
      if (parsed.doses.length > 0 || parsed.readings.length > 0 || parsed.spanningNote)
        parsedRows.push(parsed);
      if (parsed.leftOutCell) leftOutCells.push(createExcerpt(datedRow.row, parsed.leftOutCell));
    } catch (error) {
      if (error instanceof AmbiguousDateError) return error.toQuestion(datedRow.row);
      skippedRows.push(createSkippedRow(datedRow.row, error));
      if (isAppLog && datedRow.fields.drug) incompleteDays.add(datedRow.date.day);
    }
    return undefined;
  }

  const question = await visitInBatches(datedRows, addOrSkipRow, onProgress);
  if (question) return question;
  if (incompleteDays.size === 0) return { parsedRows, skippedRows, leftOutCells };

  // The other rows of such a day would pass for its whole dose.
  const isPartial = ({ doses }: ParsedRow) =>
    doses.some(({ date, amount }) => amount && incompleteDays.has(date));
  for (const { datedRow } of parsedRows.filter(isPartial))
    skippedRows.push({
      ...createExcerpt(datedRow.row, datedRow.date.day),
      reason: 'doseIncomplete',
    });
  return { parsedRows: parsedRows.filter((row) => !isPartial(row)), skippedRows, leftOutCells };
}
