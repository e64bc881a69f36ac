import { getLimits } from '../../../diary/amounts/limits';
import type { Medicine } from '../../../diary/model';
import type { Day } from '../../../diary/time/day';
import { memoize } from '../../../memoize';
import { UNPLANNED } from '../../export/exportFormat';
import type { NamedMedicine } from '../cells/medicineNames';
import {
  CellError,
  parseDoseCell,
  parseDoseWord,
  parseStatus,
  parseStrengthCell,
  parseUnitCell,
} from '../cells/parseCells';
import type { RowFields } from '../layouts/layout';
import type { ImportedDose } from '../types';
import type { DatedRow, RowContext } from './dateRows';
import { QuestionError } from './questionError';

/** Each row copies such a dose, which is quicker if it was built without a spread. */
export const createImportedDose = (
  date: Day,
  medicine: Medicine,
  amount: number | null,
): ImportedDose => ({
  date,
  amount,
  drug: medicine.drug,
  unit: medicine.unit,
  strength: medicine.strength,
  outcome: 'unconfirmed',
  takenAt: null,
  earlierTimes: null,
  takenAmount: null,
  late: false,
  note: null,
  pause: null,
  isCycleSkip: false,
});

/** What a row's `fields` say about its dose, whatever its date and time. */
export type DoseTemplate = {
  dose: ImportedDose | null;
  amountCell: string;
  /** The patient's limit for the medicine of `dose`. */
  highestAmount: number;
  isMarkedLate: boolean;
};

/** For a row whose only amount is its planned dose. Its dose cell is blank, 0 or a word such as "forgot". */
function getPlannedOnlyOutcome(
  { dose, status }: RowFields,
  statusOutcome: ImportedDose['outcome'],
) {
  if (status && statusOutcome === 'unconfirmed') return statusOutcome;
  return dose ? 'notTaken' : (statusOutcome ?? 'unconfirmed');
}

/** The returned function throws `CellError` or `QuestionError`. */
export function createTemplateParser({ layout, answers, profile }: RowContext) {
  const isOwnExport = layout.origin === 'ownExport';
  // In a column of ticks, a blank is a day that was not ticked.
  const blankStatus = layout.hasStatuses && !isOwnExport ? 'unconfirmed' : null;
  // These columns repeat a few values thousands of times.
  const readAmount = memoize(parseDoseCell);
  const readWord = memoize(parseDoseWord);
  const readUnit = memoize(parseUnitCell);
  const readStatus = memoize(parseStatus);
  const readStrength = memoize(parseStrengthCell);

  function parseMedicine(fields: RowFields, named: NamedMedicine, amountCell: string): Medicine {
    const { amount, unit: inlineUnit } = readAmount(amountCell);
    const rowUnit = fields.unit ? readUnit(fields.unit) : inlineUnit;
    if (inlineUnit && inlineUnit !== rowUnit)
      throw new CellError('unitInvalid', `${amountCell} ${fields.unit}`);
    const isSkip = amount === 0;
    const unit = rowUnit ?? layout.headerUnit ?? answers.unit ?? (isSkip ? profile.unit : null);
    if (!unit) throw new QuestionError({ kind: 'unit' }, amountCell);
    const strength = fields.strength
      ? readStrength(fields.strength)
      : (named.strength ?? layout.headerStrength ?? null);
    if (strength !== null || unit === 'mg' || isSkip || isOwnExport)
      return { drug: named.drug, unit, strength };
    const { strengthsByName } = answers;
    const answer = strengthsByName?.has(fields.drug)
      ? strengthsByName.get(fields.drug)
      : answers.strength;
    if (answer === undefined)
      throw new QuestionError({ kind: 'strength', medicineName: fields.drug }, amountCell);
    return { drug: named.drug, unit, strength: answer };
  }

  function parseStatusCell({ status }: RowFields) {
    if (!status) return blankStatus;
    const parsed = readStatus(status);
    if (!parsed) throw new CellError('statusInvalid', status);
    return parsed;
  }

  /** Returns the cell with the row's amount: the planned dose if nothing was taken, else the dose. */
  function selectAmountCell(
    { dose, plannedDose }: RowFields,
    word: ReturnType<typeof parseDoseWord>,
  ) {
    if (word && word !== 'forgotten') return '0';
    const doseCell = word ? '' : dose;
    if (!plannedDose || plannedDose === UNPLANNED) return doseCell;
    return doseCell && readAmount(doseCell).amount > 0 ? doseCell : plannedDose;
  }

  /** Sets the planned amount of `dose`, whose `amount` is the dose cell's. */
  function applyPlannedDose(dose: ImportedDose, { plannedDose }: RowFields): void {
    const planned = plannedDose === UNPLANNED ? null : readAmount(plannedDose);
    if (planned?.unit && planned.unit !== dose.unit)
      throw new CellError('unitInvalid', plannedDose);
    if (planned?.amount === dose.amount) return;
    // A dose that differs from the plan can only have been taken.
    dose.outcome ??= 'taken';
    if (dose.outcome !== 'taken') return;
    dose.takenAmount = dose.amount;
    dose.amount = planned?.amount ?? null;
  }

  return function parseTemplate(datedRow: DatedRow, named: NamedMedicine): DoseTemplate {
    const { fields, date } = datedRow;
    // With no amount anywhere, a word such as "forgot" may be in the status column.
    const wordCell =
      fields.dose || (fields.plannedDose || layout.origin === 'appLog' ? '' : fields.status);
    const word = readWord(wordCell);
    const amountCell = selectAmountCell(fields, word);
    const template = { dose: null, amountCell, highestAmount: 0, isMarkedLate: false };
    if (!amountCell) {
      const dose = createImportedDose(date.day, profile, null);
      return { ...template, dose: word && { ...dose, outcome: 'notTaken', note: wordCell } };
    }

    const medicine = parseMedicine(fields, named, amountCell);
    const dose = createImportedDose(date.day, medicine, readAmount(amountCell).amount);
    if (dose.amount === 0) {
      if (word === 'pause' || readWord(fields.status) === 'pause')
        dose.pause = { reason: fields.pauseReason || null };
      else if (readWord(fields.status) === 'forgotten') dose.note = fields.status;
      else dose.isCycleSkip = !!layout.marksPauses;
      return { ...template, dose };
    }

    const status = parseStatusCell(fields);
    dose.outcome = status === 'takenLate' ? 'taken' : status;
    if (amountCell !== fields.dose) dose.outcome = getPlannedOnlyOutcome(fields, dose.outcome);
    else if (fields.plannedDose) applyPlannedDose(dose, fields);
    const highestAmount = getLimits(dose, profile).highest;
    return { dose, amountCell, highestAmount, isMarkedLate: status === 'takenLate' };
  };
}
