import type { ReadingSource, Unit } from '../../../diary/model';
import type { Columns, Row } from '../types';

export type InrCell = { text: string; source: ReadingSource | null };

/** The text of one row by meaning, whatever the file's layout. A blank cell is ''. */
export type RowText = {
  dateCell: string;
  /** Null if the file has no such column, so that the row's own time applies. */
  takenAtCell: string | null;
  fields: RowFields;
};

/** Rows that agree in these cells may share one object, whose dose is then parsed once. */
export type RowFields = {
  time: string;
  scheduledTime: string;
  /** Null as for `takenAtCell`. */
  measuredAt: string | null;
  /** Separated by spaces. */
  earlierTimes: string;
  dose: string;
  plannedDose: string;
  /** Monday first. Null unless the file has a row a week. */
  weekdayDoses: string[] | null;
  weeklyTotal: string;
  unit: string;
  status: string;
  drug: string;
  strength: string;
  inrs: readonly InrCell[];
  source: string;
  comment: string;
  /** If set, `comment` is a note that lasts until this date. */
  noteUntil: string;
  pauseReason: string;
};

export const BLANK_FIELDS: RowFields = {
  time: '',
  scheduledTime: '',
  measuredAt: null,
  earlierTimes: '',
  dose: '',
  plannedDose: '',
  weekdayDoses: null,
  weeklyTotal: '',
  unit: '',
  status: '',
  drug: '',
  strength: '',
  inrs: [],
  source: '',
  comment: '',
  noteUntil: '',
  pauseReason: '',
};

/** What a reader makes of a table. */
export type Layout = {
  /** An app's log has a row per reminder, for every medicine, so a day may have several rows. */
  origin: 'spreadsheet' | 'appLog' | 'ownExport';
  rows: Row[];
  /** Throws `CellError` if `row` does not line up with the header. */
  readRow: (row: Row) => RowText;
  /** The different values of `RowFields.drug`, without ''. */
  medicineNames: string[];
  hasStatuses: boolean;
  usedColumnIndexes: number[];
  /** Set if the patient can choose the columns. */
  columns?: Columns;
  /** The names of records that are neither doses nor INRs, and are not in `rows`. */
  otherRecordNames?: string[];
  /** The file marks its pauses, so its other Skips belong to a plan's cycle. */
  marksPauses?: boolean;
  headerUnit?: Unit;
  headerDrug?: string;
  headerStrength?: number;
};
