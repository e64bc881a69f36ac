import type { ReadingSource, Unit } from '../../../diary/model';
import { findDrug } from '../../../diary/tablets/drugs';
import type { Field } from '../types';
import {
  AMOUNT_HEADERS,
  FALLBACK_HEADER_FIELDS,
  HEADER_FIELDS,
  HEADER_STOP_WORDS,
  INR_QUALIFIERS,
  WEEK_WORDS,
} from './headerVocabulary';
import { extractStrength } from './medicineNames';
import {
  DOSE_WORDS,
  MAX_TERM_LENGTH,
  normalizeTerm,
  SOURCES,
  splitWords,
  UNITS,
} from './vocabulary';

export type ParsedHeader = {
  field?: Field;
  /** Applies only if no other header has it as its `field`. */
  fallbackField?: Field;
  unit?: Unit;
  drug?: string;
  strength?: number;
  source?: ReadingSource;
  /** The header is a word such as "Amount", with nothing that says of what. */
  isVague?: boolean;
};

function findOnlyValue<Value>(words: string[], lookup: Map<string, Value>): Value | undefined {
  const values = new Set(words.map((word) => lookup.get(word)).filter(Boolean));
  return values.size === 1 ? [...values][0] : undefined;
}

/** Returns the source that `text` names, as in "Home test" or "INR (Labor)". */
export const parseSource = (text: string): ReadingSource | undefined =>
  findOnlyValue(splitWords(text), SOURCES);

/** Under "Missed" or "Skipped", a tick means that the dose was not taken. */
export const isNegatedStatusHeader = (cell: string): boolean => DOSE_WORDS.has(normalizeTerm(cell));

/** Every word must be known, so "Target INR" matches no field. */
export function parseHeader(cell: string): ParsedHeader {
  const { strength, rest } = extractStrength(cell.slice(0, MAX_TERM_LENGTH));
  if (strength !== null && findOnlyValue(splitWords(rest), UNITS) === 'tablet') {
    const header = parseHeader(rest);
    // "Tablets (5 mg)" counts tablets, but "Dose (5 mg tablets)" may head tablets or mg.
    return { ...header, strength, unit: header.field ? undefined : header.unit };
  }

  const words = splitWords(cell);
  // In "Warfarin 5 mg", mg is the unit of the strength.
  const unit = /\d/.test(cell) ? undefined : findOnlyValue(words, UNITS);
  const drug = words.map(findDrug).find(Boolean)?.name;
  const keywords = words.filter(
    (word) => !HEADER_STOP_WORDS.has(word) && !UNITS.has(word) && !findDrug(word),
  );
  const joinExcept = (isExcluded: (word: string) => boolean) =>
    keywords.filter((word) => !isExcluded(word)).join('');

  const inrTerm = joinExcept((word) => SOURCES.has(word) || INR_QUALIFIERS.has(word));
  if (HEADER_FIELDS.get(inrTerm) === 'inr') return { field: 'inr', source: parseSource(cell) };

  const term = keywords.join('');
  const dailyTerm = joinExcept((word) => WEEK_WORDS.has(word) || word === 'total');
  const isDoseTerm = dailyTerm === '' ? !!(unit ?? drug) : HEADER_FIELDS.get(dailyTerm) === 'dose';
  if (isDoseTerm && keywords.some((word) => WEEK_WORDS.has(word)))
    return { field: 'weeklyTotal', unit, drug };

  const field = HEADER_FIELDS.get(term);
  // "Warfarin (mg)" and "Tablets taken" are dose columns.
  const impliesDose = term === '' ? isDoseTerm : field === 'status' && !!unit;
  if (impliesDose) return { fallbackField: 'dose', unit, drug };
  const isVague = AMOUNT_HEADERS.has(term) && !unit && !drug;
  return { field, fallbackField: FALLBACK_HEADER_FIELDS.get(words.join('')), unit, drug, isVague };
}
