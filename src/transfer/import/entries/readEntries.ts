import { mapInBatches, type OnProgress, scaleProgress, yieldIfDue } from '../../../batches';
import { unescapeFormula } from '../../export/exportFormat';
import { FileError } from '../../inputFile';
import { selectAnticoagulants } from '../cells/medicineNames';
import { createExcerpt, isFilled } from '../cells/parseCells';
import { isColumnFilled } from '../layouts/columnCells';
import { selectLayout } from '../layouts/selectLayout';
import type {
  CellExcerpt,
  ImportContext,
  ImportEntries,
  ImportQuestion,
  LeftOut,
  RowLocation,
  Table,
} from '../types';
import { dateRows, type RowContext } from './dateRows';
import { convertToWeeklyTotal, createDoseRepeater, findDoseMeaningQuestion } from './doseMeaning';
import { mergeRows } from './mergeRows';
import { parseRows } from './parseRows';
import { createTimeParser } from './timeParser';

export type ReadResult = { question: ImportQuestion } | { entries: ImportEntries };

function createRowContext(table: Table, context: ImportContext): RowContext | ImportQuestion {
  const layout = selectLayout(table, context);
  if ('kind' in layout) return layout;
  const names = layout.medicineNames;
  const anticoagulants =
    layout.origin === 'ownExport'
      ? new Map(names.map((name) => [name, { drug: unescapeFormula(name), strength: null }]))
      : selectAnticoagulants(names, context.profile.drug, context.answers.medicineName);
  if (!anticoagulants) return { kind: 'medicine', names };
  return { ...context, layout, anticoagulants, timeParser: createTimeParser(context) };
}

function sortByLocation<Item extends RowLocation>(items: Item[], { sheetNames }: Table): Item[] {
  const getSheetIndex = ({ sheet }: RowLocation) => (sheet ? sheetNames.indexOf(sheet) : 0);
  return items.sort((a, b) => getSheetIndex(a) - getSheetIndex(b) || a.line - b.line);
}

function listLeftOut(
  table: Table,
  { layout, anticoagulants }: RowContext,
  cells: CellExcerpt[],
): LeftOut {
  const titles = table.titleRows.map((row) =>
    createExcerpt(row, row.cells.filter(isFilled).join(', ')),
  );
  const otherMedicines = layout.medicineNames.filter((name) => !anticoagulants.has(name));
  return {
    columnIndexes: [...table.header.keys()].filter(
      (index) => !layout.usedColumnIndexes.includes(index) && isColumnFilled(layout.rows, index),
    ),
    names: otherMedicines.concat(layout.otherRecordNames ?? []),
    cells: sortByLocation(titles.concat(cells), table),
  };
}

/** Table to entries: returns the entries of `table`, or the first question that is still open. */
export async function readEntries(
  table: Table,
  importContext: ImportContext,
  onProgress?: OnProgress,
): Promise<ReadResult> {
  await yieldIfDue();
  const context = createRowContext(table, importContext);
  if ('kind' in context) return { question: context };
  const { layout, answers } = context;

  const dated = await dateRows(context, scaleProgress(onProgress, 0, 0.5));
  if ('kind' in dated) return { question: dated };

  const doseMeaning = layout.hasStatuses ? 'day' : answers.doseMeaning;
  const meaningQuestion = !doseMeaning && findDoseMeaningQuestion(dated.datedRows);
  if (meaningQuestion) return { question: meaningQuestion };
  const datedRows =
    doseMeaning === 'weekly' ? dated.datedRows.map(convertToWeeklyTotal) : dated.datedRows;

  const parsed = await parseRows(datedRows, context, scaleProgress(onProgress, 0.5, 1));
  if ('kind' in parsed) return { question: parsed };
  const { entries } = parsed;
  if (doseMeaning === 'until-next')
    entries.dayParts = (await mapInBatches(entries.dayParts, createDoseRepeater(datedRows))).flat();

  const { conflictingRows, skippedWeekdays, ...records } = await mergeRows(entries, context);
  const skippedRows = dated.skippedRows.concat(parsed.skippedRows, conflictingRows);
  if (entries.rowCount === 0 && skippedRows.length === 0) throw new FileError('noRows');
  return {
    entries: {
      ...records,
      columns: layout.columns ?? null,
      skippedRows: sortByLocation(skippedRows, table),
      skippedWeekdays: sortByLocation(skippedWeekdays, table),
      leftOut: listLeftOut(table, context, dated.leftOutCells.concat(parsed.leftOutCells)),
    },
  };
}
