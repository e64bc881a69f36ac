import { findDrug } from '../../../diary/tablets/drugs';
import { HEADER_FIELDS } from '../cells/headerVocabulary';
import { splitWords, UNITS, WEEKDAY_NAMES } from '../cells/vocabulary';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** Names and abbreviations that do not begin the usual name: Spanish "X", Portuguese "2ª". */
const ALIASES = new Map([
  ['weds', 'wednesday'],
  ['x', 'miercoles'],
  ['sonnabend', 'samstag'],
  ['2a', 'segunda'],
  ['3a', 'terca'],
  ['4a', 'quarta'],
  ['5a', 'quinta'],
  ['6a', 'sexta'],
]);

const isQualifier = (word: string) =>
  ['feira', 'in'].includes(word) ||
  UNITS.has(word) ||
  HEADER_FIELDS.get(word) === 'dose' ||
  !!findDrug(word);

/** Returns "mon" for "Mon", "Mon (mg)" or "Dose Mon.". */
function getWeekdayTerm(label: string): string {
  const term = splitWords(label)
    .filter((word) => !isQualifier(word))
    .join('');
  return ALIASES.get(term) ?? term;
}

function matchWeekdays(terms: string[], names: string[]): number[] | null {
  const isMatch = (columnIndex: number, weekdayIndex: number) =>
    !!terms[columnIndex] && !!names[weekdayIndex]?.startsWith(terms[columnIndex]);
  const candidates = [...terms.keys()].filter((columnIndex) =>
    WEEKDAY_INDEXES.some((weekdayIndex) => isMatch(columnIndex, weekdayIndex)),
  );
  if (candidates.length !== WEEKDAY_INDEXES.length) return null;

  // Initials such as "M T W T F S S" are told apart by their order, from any first weekday.
  const rotations = WEEKDAY_INDEXES.map((shift) => [
    ...candidates.slice(shift),
    ...candidates.slice(0, shift),
  ]);
  const rotation = rotations.find((columnIndexes) => columnIndexes.every(isMatch));
  if (rotation) return rotation;
  const matches = WEEKDAY_INDEXES.map((weekdayIndex) =>
    candidates.filter((columnIndex) => isMatch(columnIndex, weekdayIndex)),
  );
  return matches.every(({ length }) => length === 1) ? matches.flat() : null;
}

/** Returns the column index of each weekday, Monday first, if `header` has all seven in one language. */
export function findWeekdayColumns(header: readonly string[]): number[] | null {
  if (header.length < WEEKDAY_INDEXES.length) return null;
  const terms = header.map(getWeekdayTerm);
  return WEEKDAY_NAMES.map((names) => matchWeekdays(terms, names)).find(Boolean) ?? null;
}
