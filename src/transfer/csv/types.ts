import type { Dose, Reading, Unit } from '../../diary/model';
import type { ValidationReason } from '../../diary/validation';
import type { DateOrder } from './parseDateTime';

export type CsvField =
  | 'date'
  | 'time'
  | 'dose'
  | 'unit'
  | 'inr'
  | 'comment'
  | 'status'
  | 'takenAt'
  | 'measuredAt'
  | 'drug'
  | 'strength'
  | 'plannedDose';

export type ColumnIndexes = Partial<Record<CsvField, number>>;

/** `line` is the 1-based line of the file on which the row starts. */
export type CsvRow = { line: number; cells: string[] };

/** A file with no header row has an empty string in `header` for each column. */
export type CsvTable = {
  header: string[];
  rows: CsvRow[];
  delimiter: string;
  /** In another app's export, rows of other medicines are expected and are not errors. */
  listsAllMedicines?: boolean;
};

export type ImportAnswers = {
  columns?: ColumnIndexes;
  /** The empty string selects no medicine. */
  medicineName?: string;
  dateOrder?: DateOrder;
  unit?: Unit;
  /** Null is the answer "unknown". */
  strength?: number | null;
};

export type ImportQuestion =
  | { kind: 'columns'; detected: ColumnIndexes }
  | { kind: 'medicine'; names: string[] }
  | { kind: 'dateOrder' | 'unit' | 'strength'; line: number; value: string };

export type RowProblem =
  | 'dateInvalid'
  | 'timeInvalid'
  | 'unitInvalid'
  | 'statusInvalid'
  | 'otherMedicine'
  | 'doseMissing'
  | 'extraCell'
  | 'splitDecimal'
  | 'conflictingDoses';

export type SkippedRow = { line: number; reason: RowProblem | ValidationReason; value: string };

type GeneratedFields = 'id' | 'createdAt' | 'updatedAt' | 'scheduleId' | 'source';

export type ImportedDose = Omit<Dose, GeneratedFields | 'outcome'> & {
  /** Null if the row has no status. */
  outcome: Dose['outcome'] | null;
};

export type ImportedReading = Omit<Reading, GeneratedFields>;

export type ImportEntries = {
  columns: ColumnIndexes;
  /** At most one per date. */
  doses: ImportedDose[];
  readings: ImportedReading[];
  validRowCount: number;
  skippedRows: SkippedRow[];
  /** The names in the drug column whose doses were left out. */
  ignoredMedicines: string[];
};
