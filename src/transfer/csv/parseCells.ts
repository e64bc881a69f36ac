import { parseAmount } from '../../diary/amounts/amount';
import { parseInr } from '../../diary/inr/reading';
import type { Inr, Unit } from '../../diary/model';
import { strengthProblem } from '../../diary/profile';
import type { SkippedRow } from './types';
import { normalizeTerm, STATUSES, UNITS } from './vocabulary';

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

/** The cell `value` cannot be parsed until the patient answers the question `kind`. */
export class AnswerRequiredError extends Error {
  readonly kind: 'dateOrder' | 'unit' | 'strength';
  readonly value: string;

  constructor(kind: AnswerRequiredError['kind'], value: string) {
    super(`Answer required: kind=${kind}`);
    this.kind = kind;
    this.value = value;
  }
}

const PLACEHOLDERS = new Set(['-', '--', '---', '–', '—', 'n/a', '#n/a', 'na', 'null', 'nan']);

/** True for a dash or "n/a", which people and programs write for an empty cell. */
export const isPlaceholder = (cell: string): boolean => PLACEHOLDERS.has(cell.toLowerCase());

export function parseUnitCell(cell: string): Unit {
  const unit = UNITS.get(normalizeTerm(cell));
  if (!unit) throw new CellError('unitInvalid', cell);
  return unit;
}

/** Parses an amount with an optional unit after it, such as "1½" or "2,5 mg". */
export function parseDoseCell(cell: string): { amount: number; unit: Unit | undefined } {
  const unitStart = cell.search(/[a-z]/i);
  const amount = parseAmount(unitStart < 0 ? cell : cell.slice(0, unitStart));
  if (typeof amount === 'string') throw new CellError(amount, cell);
  const unit = unitStart < 0 ? undefined : UNITS.get(normalizeTerm(cell.slice(unitStart)));
  if (unitStart >= 0 && !unit) throw new CellError('unitInvalid', cell);
  return { amount, unit };
}

export function parseStrengthCell(cell: string): number {
  const strength = parseAmount(cell.replace(/mg$/i, ''));
  if (typeof strength === 'string' || strengthProblem(strength)) {
    throw new CellError('strengthInvalid', cell);
  }
  return strength;
}

export function parseInrCell(cell: string): Inr {
  const sign = cell[0] === '>' || cell[0] === '<' ? cell[0] : null;
  const value = parseInr(sign ? cell.slice(1) : cell);
  if (typeof value === 'string') throw new CellError(value, cell);
  return { value, sign };
}

export function parseStatusCell(cell: string) {
  const status = STATUSES.get(normalizeTerm(cell));
  if (!status) throw new CellError('statusInvalid', cell);
  return status;
}
