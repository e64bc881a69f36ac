import Papa from 'papaparse';

import { mapBatches, mapInBatches, type OnProgress } from '../../batches';
import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import { serializeInrValue } from '../../diary/inr/reading';
import type { Diary, Dose, Note, Reading } from '../../diary/model';
import { isDayNote } from '../../diary/notes/dayNote';
import { getDoseState, isManualSkip } from '../../diary/plan/dose';
import { createDayResolver, listRecordDays } from '../../diary/plan/resolveDay';
import { MAX_SAVED_TEXT_LENGTH } from '../../diary/text';
import { addDays, compareByDate, type Day, MIN_DAY } from '../../diary/time/day';
import { findCoveringPeriod } from '../../diary/time/period';
import { declareFileSize } from '../declaredSize';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../inputFile';
import {
  EXPORT_HEADER,
  FORMULA_PATTERN,
  ONGOING,
  PAUSE_STATUS,
  STATUS_LABELS,
  UNPLANNED,
} from './exportFormat';

const EXPORTED_DAYS_AHEAD = 30;

/** Excel decodes a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

const LINE_BREAK = '\r\n';

type ExportRow = Partial<Record<(typeof EXPORT_HEADER)[number], string | null>> & { date: Day };

const formatAmount = (amount: number | null) =>
  amount === null ? null : String(amount / AMOUNT_SCALE);

function formatStatus(dose: Dose, today: Day): string {
  if (isManualSkip(dose)) return PAUSE_STATUS;
  return dose.late ? 'taken late' : STATUS_LABELS[getDoseState(dose, today)];
}

function createDoseRow(dose: Dose, { pauses }: Diary, today: Day): ExportRow {
  const { date, amount, takenAmount, note } = dose;
  if (amount === null && takenAmount === null) return { date, comment: note };
  return {
    date,
    dose: formatAmount(takenAmount ?? amount),
    unit: dose.unit,
    comment: note,
    status: formatStatus(dose, today),
    taken_at: dose.takenAt,
    drug: dose.drug,
    strength_mg: formatAmount(dose.strength),
    planned_dose: takenAmount === null ? null : (formatAmount(amount) ?? UNPLANNED),
    earlier_times: dose.earlierTimes?.join(' '),
    pause_reason: dose.source === 'pause' ? findCoveringPeriod(pauses, date)?.reason : null,
  };
}

function createReadingRow({ date, sign, value, comment, measuredAt, source }: Reading): ExportRow {
  return {
    date,
    inr: `${sign ?? ''}${serializeInrValue(value)}`,
    comment,
    measured_at: measuredAt,
    source,
  };
}

const isLongText = (text?: string | null) => !!text && text.length > MAX_SAVED_TEXT_LENGTH;

function mayExceedImportLimits(rows: ExportRow[], csv: string): boolean {
  const maxByteCount = 3 * (BYTE_ORDER_MARK.length + csv.length);
  // The reader bounds the separators in a row, and a long text can hold any number of them.
  const hasLongText = rows.some(
    (row) => isLongText(row.comment) || isLongText(row.pause_reason) || isLongText(row.drug),
  );
  return rows.length > MAX_ROW_COUNT || maxByteCount > MAX_FILE_BYTES || hasLongText;
}

const createSpanningNoteRow = ({ startDate, endDate, text }: Note): ExportRow => ({
  date: startDate,
  comment: text,
  note_until: endDate ?? ONGOING,
});

function serializeRows(data: ExportRow[]): string {
  const text = Papa.unparse(
    { fields: [...EXPORT_HEADER], data },
    { header: false, escapeFormulae: FORMULA_PATTERN },
  );
  // `join` copies Papa's concatenated cells now. With `+`, the last step would copy all at once.
  return [text, LINE_BREAK].join('');
}

/** Writes one row per record, so that a dose's note and a reading's comment never share a cell. */
export async function serializeCsv(
  diary: Diary,
  today: Day,
  onProgress?: OnProgress,
): Promise<string> {
  const days = listRecordDays(diary, { from: MIN_DAY, to: addDays(today, EXPORTED_DAYS_AHEAD) });
  const doses = await mapInBatches(days, createDayResolver(diary));
  const data = [
    ...diary.readings.map(createReadingRow),
    ...(await mapInBatches(doses, (dose) => createDoseRow(dose, diary, today))),
    ...diary.notes.filter((note) => !isDayNote(note)).map(createSpanningNoteRow),
  ].sort(compareByDate);
  const blocks = await mapBatches(data, serializeRows, onProgress);
  const body = [EXPORT_HEADER.join(), LINE_BREAK, ...blocks].join('');
  if (!mayExceedImportLimits(data, body)) return BYTE_ORDER_MARK + body;
  return declareFileSize((digits) => `${BYTE_ORDER_MARK}fileSize: ${digits}${LINE_BREAK}`, body);
}
