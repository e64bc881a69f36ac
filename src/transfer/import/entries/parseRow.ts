import { AMOUNT_SCALE, parseAmount } from '../../../diary/amounts/amount';
import type { NoteContent } from '../../../diary/notes/note';
import { appendText } from '../../../diary/text';
import { addDays, getWeekday } from '../../../diary/time/day';
import { getInstantDay } from '../../../diary/time/instant';
import { ONGOING } from '../../export/exportFormat';
import { CellError, createExcerpt, parseInrCell, parseUnitCell } from '../cells/parseCells';
import { parseSource } from '../cells/parseHeader';
import { BLANK_FIELDS, type RowFields } from '../layouts/layout';
import type { CellExcerpt, ImportedDose, ImportedReading } from '../types';
import type { DatedRow, RowContext } from './dateRows';
import { createDoseParser } from './doseParser';
import { createImportedDose } from './doseTemplate';
import type { RowEntries } from './rowEntries';

/** Splits a row with weekday columns into one row for each of the seven days from its date. */
function splitWeek(datedRow: DatedRow, weekdayDoses: string[]): DatedRow[] {
  const { unit, drug, strength, status } = datedRow.fields;
  return weekdayDoses.flatMap((_, dayOffset) => {
    const day = addDays(datedRow.date.day, dayOffset);
    const dose = weekdayDoses[getWeekday(day) - 1];
    if (!dose) return [];
    const fields = { ...BLANK_FIELDS, dose, unit, drug, strength, status };
    return { ...datedRow, takenAtCell: null, fields, date: { day, timeOfDay: null } };
  });
}

const hasOnlyDose = (fields: RowFields): boolean =>
  fields.inrs.length === 0 &&
  !(
    fields.comment ||
    fields.noteUntil ||
    fields.source ||
    fields.weeklyTotal ||
    fields.weekdayDoses
  );

/**
 * The returned function adds a row to `entries`, and its other filled cells to `leftOutCells`.
 * It adds nothing if it throws `CellError` or `QuestionError`.
 */
export function createRowParser(
  context: RowContext,
  entries: RowEntries,
  leftOutCells: CellExcerpt[],
): (row: DatedRow) => undefined {
  const { layout, answers, profile, timeParser } = context;
  const parseDose = createDoseParser(context);

  function describeWeeklyTotal(fields: RowFields): string {
    const { weeklyTotal } = fields;
    const amount = parseAmount(weeklyTotal);
    const unit = fields.unit ? parseUnitCell(fields.unit) : (layout.headerUnit ?? answers.unit);
    const measure =
      unit && typeof amount === 'number' ? { value: amount / AMOUNT_SCALE, unit } : null;
    return context.formatWeeklyTotal(weeklyTotal, measure);
  }

  function parseReadings({ fields, date }: DatedRow, comment: string | null): ImportedReading[] {
    const inrs = fields.inrs.map(({ text, source }) => ({ ...parseInrCell(text), source }));
    const measuredAt = timeParser.parseInstant(fields.measuredAt, fields, date);
    if (!measuredAt && date.day > context.now.day) throw new CellError('futureTime', date.day);
    if (measuredAt && getInstantDay(measuredAt) !== date.day)
      throw new CellError('timeInvalid', measuredAt);
    const rowSource = fields.source ? parseSource(fields.source) : null;
    return inrs.map(({ value, sign, source }) => ({
      date: date.day,
      measuredAt,
      value,
      sign,
      source: source ?? rowSource ?? null,
      comment,
    }));
  }

  function parseDoses(datedRow: DatedRow): ImportedDose[] {
    const { fields, medicine } = datedRow;
    if (fields.weekdayDoses) return splitWeek(datedRow, fields.weekdayDoses).flatMap(parseDoses);
    const dose = medicine && parseDose(datedRow, medicine);
    return dose ? [dose] : [];
  }

  function parseSpanningNote({
    fields: { noteUntil, comment },
    date,
  }: DatedRow): NoteContent | null {
    if (!comment) throw new CellError('noteMissing', noteUntil);
    const endDate =
      noteUntil.toLowerCase() === ONGOING
        ? null
        : timeParser.parseDate(noteUntil, 'dateInvalid').day;
    if (endDate !== null && endDate < date.day) throw new CellError('endBeforeStart', noteUntil);
    return endDate === date.day ? null : { startDate: date.day, endDate, text: comment };
  }

  function addEntries(
    datedRow: DatedRow,
    doses: ImportedDose[],
    readings: ImportedReading[],
    note: NoteContent | null,
  ): void {
    for (const dose of doses) entries.dayParts.push({ datedRow, dose });
    for (const reading of readings) entries.readings.push({ datedRow, reading });
    if (note) entries.spanningNotes.push({ datedRow, note });
    if (doses.length > 0 || readings.length > 0 || note) entries.rowCount++;
  }

  return function parseRow(datedRow) {
    const { fields, date, medicine } = datedRow;
    // Most rows of a long file end here, without the lists that the others need.
    const onlyDose = medicine && hasOnlyDose(fields) && parseDose(datedRow, medicine);
    if (onlyDose) {
      entries.dayParts.push({ datedRow, dose: onlyDose });
      entries.rowCount++;
      return;
    }

    const spanningNote = fields.noteUntil ? parseSpanningNote(datedRow) : null;
    const dayComment = spanningNote ? null : fields.comment || null;
    const comment = fields.weeklyTotal
      ? appendText(dayComment, describeWeeklyTotal(fields))
      : dayComment;
    const readings = fields.inrs.length > 0 ? parseReadings(datedRow, comment) : [];
    const doses = parseDoses(datedRow);

    let leftOutCell = fields.source && !readings[0]?.source ? fields.source : '';
    if (doses.length === 0 && medicine) {
      if (fields.drug && fields.status && readings.length === 0)
        throw new CellError('doseMissing', fields.drug);
      leftOutCell = [fields.status, datedRow.takenAtCell, leftOutCell].filter(Boolean).join(', ');
    }

    if (comment && readings.length === 0) {
      if (doses[0]?.date === date.day) doses[0].note = appendText(doses[0].note, comment);
      else doses.unshift({ ...createImportedDose(date.day, profile, null), note: comment });
    }
    addEntries(datedRow, doses, readings, spanningNote);
    if (leftOutCell) leftOutCells.push(createExcerpt(datedRow.row, leftOutCell));
  };
}
