import type { Measure } from '../../diary/amounts/amount';
import type { Dose, Profile, Reading, Unit } from '../../diary/model';
import type { NoteContent } from '../../diary/notes/note';
import type { Day } from '../../diary/time/day';
import type { Now } from '../../diary/time/instant';
import type { ValidationReason } from '../../diary/validation';

/** `line` is 1-based. `sheet` is set if the file has several sheets, or is a zip of several files. */
export type RowLocation = { line: number; sheet?: string };

/** A line break within a cell is always `\n`. */
export type Row = RowLocation & { cells: string[]; isCutOff?: boolean };

export type Table = {
  /** A file with no header row has an empty string for each column. */
  header: string[];
  rows: Row[];
  /** The rows above the header that hold no data. */
  titleRows: Row[];
  /** Null for a workbook. */
  delimiter: string | null;
  sheetNames: string[];
  leftOutSheetNames: string[];
};

/** A file has one table per set of columns. The first is the likeliest to be the diary. */
export type Tables = [Table, ...Table[]];

export type Field =
  | 'date'
  | 'time'
  | 'scheduledTime'
  | 'takenAt'
  | 'earlierTimes'
  | 'measuredAt'
  | 'dose'
  | 'plannedDose'
  | 'weekdayDose'
  | 'weeklyTotal'
  | 'unit'
  | 'status'
  | 'drug'
  | 'strength'
  | 'inr'
  | 'source'
  | 'comment'
  | 'noteUntil'
  | 'pauseReason';

/** The field of each column, by column index. Null is a column that is left out. */
export type Columns = (Field | null)[];

export type DateOrder = 'dmy' | 'mdy';

export const DOSE_MEANINGS = ['day', 'until-next', 'weekly'] as const;

export type ImportAnswers = {
  columns?: Columns;
  /** By column index: whether a left-out column names each row's medicine. */
  medicineColumns?: Record<number, boolean>;
  isAmountDose?: boolean;
  /** The empty string selects no medicine. */
  medicineName?: string;
  dateOrder?: DateOrder;
  doseMeaning?: (typeof DOSE_MEANINGS)[number];
  unit?: Unit;
  /** For all tablets without a strength. Null is the answer "unknown". */
  strength?: number | null;
  /** As `strength`, by the text of the drug column. */
  strengthsByName?: ReadonlyMap<string, number | null>;
};

export type ImportContext = {
  answers: ImportAnswers;
  profile: Profile;
  now: Now;
  /** Words a weekly total in the patient's language. `measure` is null if its unit is unknown. */
  formatWeeklyTotal: (cell: string, measure: Measure | null) => string;
};

export type CellExcerpt = RowLocation & { value: string };

/** A question that is shown with the cell that raised it. */
export type CellQuestion =
  { kind: 'dateOrder' | 'doseMeaning' | 'unit' } | { kind: 'strength'; medicineName: string };

export type ImportQuestion =
  | { kind: 'columns'; detected: Columns }
  | { kind: 'medicineColumn' | 'amountColumn'; columnIndex: number }
  | { kind: 'medicine'; names: string[] }
  | (CellExcerpt & CellQuestion);

export type RowProblem =
  | 'dateInvalid'
  | 'timeInvalid'
  | 'unitInvalid'
  | 'statusInvalid'
  | 'otherMedicine'
  | 'doseMissing'
  | 'doseIncomplete'
  | 'notMeasured'
  | 'extraCell'
  | 'cutOff'
  | 'splitDecimal'
  | 'conflictingDoses';

export type SkippedRow = CellExcerpt & { reason: RowProblem | ValidationReason };

type GeneratedFields = 'id' | 'createdAt' | 'updatedAt';

export type ImportedDose = Omit<Dose, GeneratedFields | 'scheduleId' | 'source' | 'outcome'> & {
  /** Null if the row has no status. */
  outcome: Dose['outcome'] | null;
  /** Set if the file says that the day is part of a pause. */
  pause: { reason: string | null } | null;
  /** A Skip that belongs to a plan's cycle. Any other Skip outlasts a change of plan. */
  isCycleSkip: boolean;
};

export type ImportedReading = Omit<Reading, GeneratedFields>;

/** Everything in the file, apart from skipped rows, that no entry holds. */
export type LeftOut = { columnIndexes: number[]; names: string[]; cells: CellExcerpt[] };

export type ImportEntries = {
  /** Null for an app's export, whose columns are fixed. */
  columns: Columns | null;
  /** Sorted by date, with at most one per date. */
  doses: ImportedDose[];
  readings: ImportedReading[];
  spanningNotes: NoteContent[];
  /** The dates whose dose is the sum of several rows. */
  summedDates: Day[];
  validRowCount: number;
  skippedRows: SkippedRow[];
  /** For each row a week that another contradicts, the dates left out. The rest of it is valid. */
  skippedWeekdays: SkippedRow[];
  leftOut: LeftOut;
};
