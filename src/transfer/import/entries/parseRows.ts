import { mapInBatches, type OnProgress, visitInBatches } from '../../../batches';
import type { Day } from '../../../diary/time/day';
import { memoize } from '../../../memoize';
import { createExcerpt, createSkippedRow, parseStatus } from '../cells/parseCells';
import { BLANK_FIELDS } from '../layouts/layout';
import type { CellExcerpt, ImportQuestion, SkippedRow } from '../types';
import type { DatedRow, RowContext } from './dateRows';
import { createRowParser } from './parseRow';
import { QuestionError } from './questionError';
import { removeRows, type RowEntries } from './rowEntries';

type ParsedRows = {
  entries: RowEntries;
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
  const entries: RowEntries = { dayParts: [], readings: [], spanningNotes: [], rowCount: 0 };
  const skippedRows: SkippedRow[] = [];
  const leftOutCells: CellExcerpt[] = [];
  const incompleteDays = new Set<Day>();

  function keepOnlyNote({ fields, ...datedRow }: DatedRow): DatedRow {
    leftOutCells.push(
      createExcerpt(datedRow.row, `${fields.drug}, ${fields.dose || fields.plannedDose}`),
    );
    return { ...datedRow, takenAtCell: null, fields: { ...BLANK_FIELDS, comment: fields.comment } };
  }

  function handleError(datedRow: DatedRow, error: unknown): ImportQuestion | undefined {
    if (error instanceof QuestionError) return error.toQuestion(datedRow.row);
    skippedRows.push(createSkippedRow(datedRow.row, error));
    if (isAppLog && datedRow.fields.drug) incompleteDays.add(datedRow.date.day);
    return undefined;
  }

  const rows = supersededRows
    ? await mapInBatches(datedRows, (row) => (supersededRows.has(row) ? keepOnlyNote(row) : row))
    : datedRows;
  const parseRow = createRowParser(context, entries, leftOutCells);
  const question = await visitInBatches(rows, parseRow, onProgress, handleError);
  if (question) return question;
  if (incompleteDays.size === 0) return { entries, skippedRows, leftOutCells };

  // The other rows of such a day would pass for its whole dose.
  const partialRows = new Set(
    entries.dayParts
      .filter(({ dose }) => dose.amount && incompleteDays.has(dose.date))
      .map(({ datedRow }) => datedRow),
  );
  for (const { row, date } of partialRows)
    skippedRows.push({ ...createExcerpt(row, date.day), reason: 'doseIncomplete' });
  return { entries: removeRows(entries, partialRows), skippedRows, leftOutCells };
}
