import { parseAmount } from '../../../diary/amounts/amount';
import { parseInr } from '../../../diary/inr/reading';
import type { Inr, Unit } from '../../../diary/model';
import { findStrengthProblem } from '../../../diary/profile';
import type { CellExcerpt, RowLocation, SkippedRow } from '../types';
import { DAILY_WORDS, DOSE_WORDS, normalizeTerm, splitWords, STATUSES, UNITS } from './vocabulary';

/** The row that contains the cell `value` is skipped. */
export class CellError extends Error {
  readonly reason: SkippedRow['reason'];
  readonly value: string;

  constructor(reason: SkippedRow['reason'], value: string) {
    super(`Cell rejected: reason=${reason}`);
    this.reason = reason;
    this.value = value;
  }
}

const MAX_EXCERPT_LENGTH = 60;

export const createExcerpt = ({ line, sheet }: RowLocation, value: string): CellExcerpt => ({
  line,
  sheet,
  value: value.slice(0, MAX_EXCERPT_LENGTH),
});

/** Rethrows `error` unless it is a `CellError`. */
export function createSkippedRow(row: RowLocation, error: unknown): SkippedRow {
  if (!(error instanceof CellError)) throw error;
  return { ...createExcerpt(row, error.value), reason: error.reason };
}

export const isFilled = (cell: string): boolean => cell.trim() !== '';

export const normalizeLineBreaks = (text: string): string =>
  text.includes('\r') ? text.replace(/\r\n/g, '\n').replace(/\r/g, '\n') : text;

const PLACEHOLDERS = new Set(['-', '--', '---', '–', '—', 'n/a', '#n/a', 'na', 'null', 'nan']);
const MAX_PLACEHOLDER_LENGTH = 4;

/** Returns the trimmed cell, or '' if `index` is -1 or beyond the row. */
export const getText = (cells: string[], index: number): string =>
  index < 0 ? '' : (cells[index]?.trim() ?? '');

/** As `getText`, but a dash or "n/a", which people and programs write for an empty cell, gives ''. */
export function getValue(cells: string[], index: number): string {
  if (index < 0 || !cells[index]) return '';
  const text = cells[index].trim();
  return text.length <= MAX_PLACEHOLDER_LENGTH && PLACEHOLDERS.has(text.toLowerCase()) ? '' : text;
}

export function parseUnitCell(cell: string): Unit {
  const unit = UNITS.get(normalizeTerm(cell));
  if (!unit) throw new CellError('unitInvalid', cell);
  return unit;
}

/** A spreadsheet's scientific format writes 2.5 as "2.5E+00". */
const expandExponent = (cell: string) =>
  /^\d([.,]\d{1,6})?e[+-]0?[01]$/i.test(cell) ? String(Number(cell.replace(',', '.'))) : cell;

const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7af]/i;

/** Parses an amount with an optional unit after it, such as "1½" or "2,5 mg". */
export function parseDoseCell(cell: string): { amount: number; unit: Unit | undefined } {
  const text = expandExponent(cell);
  const unitStart = text.search(LETTER);
  const amount = parseAmount(unitStart < 0 ? text : text.slice(0, unitStart));
  if (typeof amount === 'string') throw new CellError(amount, cell);
  if (unitStart < 0) return { amount, unit: undefined };
  const unitWords = splitWords(text.slice(unitStart)).filter((word) => !DAILY_WORDS.has(word));
  const unit = UNITS.get(unitWords.join(''));
  if (!unit) throw new CellError('unitInvalid', cell);
  return { amount, unit };
}

/** Reads a word that stands for an amount, such as "Pause" or "forgot". */
export const parseDoseWord = (cell: string) => DOSE_WORDS.get(normalizeTerm(cell)) ?? null;

export function parseStrengthCell(cell: string): number {
  const strength = parseAmount(cell.replace(/mg$/i, ''));
  if (typeof strength === 'string' || findStrengthProblem(strength)) {
    throw new CellError('strengthInvalid', cell);
  }
  return strength;
}

export function parseInrCell(cell: string): Inr {
  const sign = cell[0] === '>' || cell[0] === '<' ? cell[0] : null;
  const value = parseInr(sign ? cell.slice(1) : expandExponent(cell));
  if (typeof value === 'string') throw new CellError(value, cell);
  return { value, sign };
}

/** Returns null if `cell` is no status. Beside an amount, a word for no dose means not taken. */
export const parseStatus = (cell: string) =>
  STATUSES.get(normalizeTerm(cell)) ?? (parseDoseWord(cell) ? 'notTaken' : null);
