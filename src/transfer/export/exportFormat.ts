import type { DoseState } from '../../diary/plan/dose';

/** An export of any version has these columns. */
const REQUIRED_LABELS = [
  'date',
  'dose',
  'unit',
  'inr',
  'comment',
  'status',
  'taken_at',
  'measured_at',
  'drug',
  'strength_mg',
  'planned_dose',
] as const;

export const EXPORT_HEADER = [
  ...REQUIRED_LABELS,
  'earlier_times',
  'pause_reason',
  'source',
  'note_until',
] as const;

/** The status of a pause's days and of a Skip entered by hand. A plan's own Skip has "skip". */
export const PAUSE_STATUS = 'pause';

export const STATUS_LABELS: Record<DoseState, string> = {
  planned: 'planned',
  taken: 'taken',
  missed: 'missed',
  notTaken: 'not taken',
  skip: 'skip',
  none: '',
};

/** The `planned_dose` of a dose that was taken on a day with no plan. */
export const UNPLANNED = 'none';

/** The `note_until` of a note with no end. */
export const ONGOING = 'ongoing';

/** Leading apostrophes match too, so that text such as "'=1" survives the escape and unescape. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe that Papa's `escapeFormulae` option adds. */
export const unescapeFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;

export const isExportHeader = (header: readonly string[]): boolean =>
  REQUIRED_LABELS.every((label) => header.includes(label));
