import { getLimits, MAX_AMOUNTS } from '../../diary/amounts/limits';
import type { Profile } from '../../diary/model';
import { UNCONFIRMED } from '../../diary/plan/dose';
import { type Day, getSupportedSpan, isWithin } from '../../diary/time/day';
import { dayOfInstant, epochOf, type Instant, type Now } from '../../diary/time/instant';
import { createZoneConverter } from '../../diary/time/zoneConverter';
import { memoize } from '../../memoize';
import { parseHeader } from './columns';
import { isExportHeader, unescapeFormula, UNPLANNED } from './exportFormat';
import type { NamedMedicine } from './medicineNames';
import {
  AnswerRequiredError,
  CellError,
  isPlaceholder,
  parseDoseCell,
  parseInrCell,
  parseStatusCell,
  parseStrengthCell,
  parseUnitCell,
} from './parseCells';
import { parseDateTime, type ParsedDateTime, type ParsedTime, parseTime } from './parseDateTime';
import { validateRowShape } from './rowShape';
import type {
  ColumnIndexes,
  CsvRow,
  CsvTable,
  ImportAnswers,
  ImportedDose,
  ImportedReading,
} from './types';

export type RowContext = {
  table: CsvTable;
  columns: ColumnIndexes;
  /** By the text of the drug column. A name that is absent is another medicine. */
  anticoagulants: Map<string, NamedMedicine>;
  answers: ImportAnswers;
  profile: Profile;
  now: Now;
};

export type ParsedRow = {
  line: number;
  dose: ImportedDose | null;
  reading: ImportedReading | null;
};

export const getText = (cells: string[], index: number | undefined): string =>
  index === undefined ? '' : (cells[index]?.trim() ?? '');

function getValue(cells: string[], index: number | undefined): string {
  const text = index === undefined ? '' : getText(cells, index);
  return text && isPlaceholder(text) ? '' : text;
}

function createTimeParser({ columns, answers, now }: RowContext) {
  const dateOptions = { dateOrder: answers.dateOrder, currentYear: Number(now.day.slice(0, 4)) };
  const validDays = getSupportedSpan(now.day);
  const convertWallTime = createZoneConverter(now.zone);

  function parseDateCell(cell: string, invalidReason: 'dateInvalid' | 'timeInvalid') {
    const parsed = parseDateTime(cell, dateOptions);
    if (parsed === 'dateOrderRequired') throw new AnswerRequiredError('dateOrder', cell);
    if (!parsed) throw new CellError(invalidReason, cell);
    if (!isWithin(parsed.day, validDays)) throw new CellError('dayOutOfReach', cell);
    return parsed;
  }

  function createInstant(day: Day, { time, isoSuffix }: ParsedTime): Instant {
    const instant = isoSuffix
      ? (`${day}T${time}${isoSuffix}` as Instant)
      : convertWallTime({ day, time });
    if (epochOf(instant) > now.epochMs) throw new CellError('futureTime', `${day} ${time}`);
    return instant;
  }

  /** Reads the column `timeIndex` if the file has it, else the row's time column or date cell. */
  function parseInstant(cells: string[], date: ParsedDateTime, timeIndex: number | undefined) {
    const cell = getValue(cells, timeIndex ?? columns.time);
    if (!cell) {
      // Spreadsheets append 00:00 to a date that has no time.
      const { day, timeOfDay } = date;
      const hasTime = timeIndex === undefined && timeOfDay && timeOfDay.time !== '00:00';
      return hasTime ? createInstant(day, timeOfDay) : null;
    }
    const bareTime = parseTime(cell);
    if (bareTime) return createInstant(date.day, bareTime);
    const { day, timeOfDay } = parseDateCell(cell, 'timeInvalid');
    return timeOfDay && createInstant(day, timeOfDay);
  }

  return { parseDateCell, parseInstant };
}

/** The returned function throws `CellError` or `AnswerRequiredError`. */
export function createRowParser(context: RowContext): (row: CsvRow) => ParsedRow | null {
  const { table, columns, anticoagulants, answers, profile, now } = context;
  const { parseDateCell, parseInstant } = createTimeParser(context);
  const isOwnExport = isExportHeader(table.header);
  const doseHeader = parseHeader(getText(table.header, columns.dose));
  const defaultMedicine = { drug: doseHeader.drug ?? profile.drug, strength: null };
  // In a column of ticks, a blank is a day that was not ticked.
  const hasStatuses =
    columns.status !== undefined && table.rows.some(({ cells }) => getValue(cells, columns.status));
  const blankStatus = hasStatuses && !isOwnExport ? 'unconfirmed' : null;
  // These columns repeat a few values thousands of times.
  const parseDose = memoize(parseDoseCell);
  const parseUnit = memoize(parseUnitCell);
  const parseStatus = memoize(parseStatusCell);
  const parseStrength = memoize(parseStrengthCell);

  function parseQuantity(cells: string[], doseCell: string, medicine: NamedMedicine) {
    const { amount, unit: inlineUnit } = parseDose(doseCell);
    const unitCell = getValue(cells, columns.unit);
    const rowUnit = unitCell ? parseUnit(unitCell) : inlineUnit;
    if (inlineUnit && inlineUnit !== rowUnit)
      throw new CellError('unitInvalid', `${doseCell} ${unitCell}`);
    const unit = rowUnit ?? doseHeader.unit ?? answers.unit ?? (amount === 0 ? profile.unit : null);
    if (!unit) throw new AnswerRequiredError('unit', doseCell);

    const strengthCell = getValue(cells, columns.strength);
    let strength = strengthCell ? parseStrength(strengthCell) : medicine.strength;
    if (strength === null && unit === 'tablet' && amount > 0 && !isOwnExport) {
      if (answers.strength === undefined) throw new AnswerRequiredError('strength', doseCell);
      strength = answers.strength;
    }
    return { drug: medicine.drug, unit, strength, amount };
  }

  function parseDoseRecord(cells: string[], date: ParsedDateTime, medicine: NamedMedicine) {
    const doseCell = getValue(cells, columns.dose);
    const quantity = parseQuantity(cells, doseCell, medicine);
    const { drug, unit, strength, amount } = quantity;
    const statusCell = amount > 0 && getValue(cells, columns.status);
    const status = statusCell ? parseStatus(statusCell) : blankStatus;
    const outcome = amount === 0 ? 'unconfirmed' : status === 'takenLate' ? 'taken' : status;
    const isAnswered = outcome === 'taken' || outcome === 'notTaken';
    if (isAnswered && date.day > now.day) throw new CellError('futureDay', date.day);

    // The history in the app's own export may predate the current limit.
    const isStoredHistory = isOwnExport && (isAnswered || date.day < now.day);
    const maxAmount = isStoredHistory ? MAX_AMOUNTS[unit] : getLimits(quantity, profile).highest;
    if (amount > maxAmount) throw new CellError('amountOverLimit', doseCell);

    const plannedCell = outcome === 'taken' ? getValue(cells, columns.plannedDose) : '';
    const plannedAmount =
      plannedCell === UNPLANNED ? null : parseDose(plannedCell || doseCell).amount;
    if (plannedAmount && plannedAmount > maxAmount)
      throw new CellError('amountOverLimit', plannedCell);

    const mayBeTaken = outcome === 'taken' || (outcome === null && date.day < now.day);
    // Like its comment, a row's only time belongs to its reading.
    const hasOwnTime = columns.takenAt !== undefined || !getValue(cells, columns.inr);
    const takenAt = mayBeTaken && hasOwnTime ? parseInstant(cells, date, columns.takenAt) : null;
    const wasTakenLater = !isOwnExport && takenAt !== null && dayOfInstant(takenAt) > date.day;
    const dose: ImportedDose = {
      date: date.day,
      amount: plannedAmount,
      drug,
      unit,
      strength,
      outcome,
      takenAt,
      earlierTimes: null,
      takenAmount: plannedAmount === amount ? null : amount,
      late: status === 'takenLate' || wasTakenLater,
      note: null,
    };
    return dose;
  }

  function parseReading(
    cells: string[],
    date: ParsedDateTime,
    comment: string | null,
  ): ImportedReading {
    const { value, sign } = parseInrCell(getValue(cells, columns.inr));
    const measuredAt = parseInstant(cells, date, columns.measuredAt);
    if (!measuredAt && date.day > now.day) throw new CellError('futureTime', date.day);
    if (measuredAt && dayOfInstant(measuredAt) !== date.day)
      throw new CellError('timeInvalid', measuredAt);
    return { date: date.day, measuredAt, value, sign, comment };
  }

  function createNoteRecord(date: Day, note: string | null): ImportedDose {
    const { drug, unit, strength } = profile;
    return { ...UNCONFIRMED, date, amount: null, drug, unit, strength, note };
  }

  return function parseRow({ line, cells }) {
    validateRowShape(cells, table, columns);
    const drugCell = getText(cells, columns.drug);
    const medicine = drugCell ? anticoagulants.get(drugCell) : defaultMedicine;
    const hasDose = getValue(cells, columns.dose) !== '';
    const hasReading = getValue(cells, columns.inr) !== '';
    const comment = unescapeFormula(getText(cells, columns.comment)) || null;
    if (!medicine && hasDose && !table.listsAllMedicines)
      throw new CellError('otherMedicine', drugCell);
    if (!medicine && !hasReading) return null;
    if (!hasDose && !hasReading) {
      if (drugCell && getValue(cells, columns.status)) throw new CellError('doseMissing', drugCell);
      if (!comment) return null;
    }

    const date = parseDateCell(getText(cells, columns.date), 'dateInvalid');
    const reading = hasReading ? parseReading(cells, date, comment) : null;
    const dose = hasDose && medicine ? parseDoseRecord(cells, date, medicine) : null;
    if (reading) return { line, dose, reading };
    if (dose) dose.note = comment;
    return { line, dose: dose ?? createNoteRecord(date.day, comment), reading };
  };
}
