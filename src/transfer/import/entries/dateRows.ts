import { type OnProgress, visitInBatches } from '../../../batches';
import { FileError, MAX_ROW_COUNT } from '../../inputFile';
import type { NamedMedicine } from '../cells/medicineNames';
import { CellError, createExcerpt, createSkippedRow } from '../cells/parseCells';
import { isDateCell, type ParsedDateTime } from '../cells/parseDateTime';
import { parseHeader } from '../cells/parseHeader';
import type { Layout, RowFields, RowText } from '../layouts/layout';
import type { CellExcerpt, ImportContext, ImportQuestion, Row, SkippedRow } from '../types';
import { QuestionError } from './questionError';
import type { TimeParser } from './timeParser';

export type RowContext = ImportContext & {
  layout: Layout;
  /** By the text of the drug column. A name that is absent is another medicine. */
  anticoagulants: Map<string, NamedMedicine>;
  timeParser: TimeParser;
};

/** `medicine` is null if the row's dose is of another medicine. */
export type DatedRow = RowText & {
  row: Row;
  date: ParsedDateTime;
  medicine: NamedMedicine | null;
  /** The number of rows above this one whose date could not be read. */
  undatedRowCount: number;
};

export type DatedRows = {
  datedRows: DatedRow[];
  skippedRows: SkippedRow[];
  leftOutCells: CellExcerpt[];
};

const hasAmount = (fields: RowFields): boolean =>
  !!(fields.dose || fields.plannedDose || fields.weeklyTotal || fields.weekdayDoses?.some(Boolean));

const hasContent = (fields: RowFields) =>
  hasAmount(fields) || fields.inrs.length > 0 || !!(fields.comment || fields.status);

const isDateHeader = (cell: string) => !/\d/.test(cell) && parseHeader(cell).field === 'date';

/** Selects the rows that concern the diary and reads their dates, or asks for the date order. */
export async function dateRows(
  context: RowContext,
  onProgress?: OnProgress,
): Promise<DatedRows | ImportQuestion> {
  const { layout, anticoagulants, timeParser, profile } = context;
  const defaultMedicine = { drug: layout.headerDrug ?? profile.drug, strength: null };
  const datedRows: DatedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const leftOutCells: CellExcerpt[] = [];
  let extraRecordCount = 0;

  function addRow(row: Row): undefined {
    const { dateCell, takenAtCell, fields } = layout.readRow(row);
    const medicine = fields.drug ? (anticoagulants.get(fields.drug) ?? null) : defaultMedicine;
    if (!medicine && layout.origin !== 'appLog' && hasAmount(fields))
      throw new CellError('otherMedicine', fields.drug);
    if (!medicine && fields.inrs.length === 0) return;
    if (!takenAtCell && !hasContent(fields)) {
      // A heading or remark typed into the date column.
      if (dateCell && !isDateCell(dateCell)) leftOutCells.push(createExcerpt(row, dateCell));
      return;
    }
    datedRows.push({
      row,
      dateCell,
      takenAtCell,
      fields,
      date: timeParser.parseDate(dateCell, 'dateInvalid'),
      medicine,
      undatedRowCount: skippedRows.length,
    });
    if (!fields.weekdayDoses && fields.inrs.length <= 1) return;
    // Weekday columns and further INR columns multiply the records that a row gives.
    extraRecordCount += (fields.weekdayDoses?.length ?? 0) + Math.max(fields.inrs.length - 1, 0);
    if (extraRecordCount > MAX_ROW_COUNT) throw new FileError('tooManyRows');
  }

  function handleError(row: Row, error: unknown): ImportQuestion | undefined {
    if (error instanceof QuestionError) return error.toQuestion(row);
    const skippedRow = createSkippedRow(row, error);
    // The rows below another header may have other units or columns.
    if (
      skippedRow.reason === 'dateInvalid' &&
      datedRows.length > 0 &&
      isDateHeader(skippedRow.value)
    )
      throw new FileError('secondHeader', row.line);
    skippedRows.push(skippedRow);
    return undefined;
  }

  const question = await visitInBatches(layout.rows, addRow, onProgress, handleError);
  return question ?? { datedRows, skippedRows, leftOutCells };
}
