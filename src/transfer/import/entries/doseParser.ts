import { MAX_AMOUNTS } from '../../../diary/amounts/limits';
import { getInstantDay } from '../../../diary/time/instant';
import type { NamedMedicine } from '../cells/medicineNames';
import { CellError } from '../cells/parseCells';
import type { RowFields } from '../layouts/layout';
import type { ImportedDose, ImportQuestion } from '../types';
import type { DatedRow, RowContext } from './dateRows';
import { createTemplateParser, type DoseTemplate } from './doseTemplate';

/**
 * The returned function gives a row's dose, null if it has none, or the question that it needs
 * answered first. It throws `CellError`.
 */
export function createDoseParser(context: RowContext) {
  const { layout, now, timeParser } = context;
  const isOwnExport = layout.origin === 'ownExport';
  const parseTemplate = createTemplateParser(context);
  const templates = new Map<RowFields, DoseTemplate>();

  function validateDose(dose: ImportedDose, { amountCell, highestAmount }: DoseTemplate): void {
    const isAnswered = dose.outcome === 'taken' || dose.outcome === 'notTaken';
    if (isAnswered && dose.date > now.day) throw new CellError('futureDay', dose.date);
    // The history in the app's own export may predate the current limit.
    const isStoredHistory = isOwnExport && (isAnswered || dose.date < now.day);
    const maxAmount = isStoredHistory ? MAX_AMOUNTS[dose.unit] : highestAmount;
    if ((dose.amount ?? 0) > maxAmount || (dose.takenAmount ?? 0) > maxAmount)
      throw new CellError('amountOverLimit', amountCell);
  }

  return function parseDose(
    datedRow: DatedRow,
    named: NamedMedicine,
  ): ImportedDose | ImportQuestion | null {
    const { fields, date, takenAtCell } = datedRow;
    let template = templates.get(fields);
    if (!template) {
      const parsed = parseTemplate(datedRow, named);
      if ('kind' in parsed) return parsed;
      template = parsed;
      templates.set(fields, template);
    }
    if (!template.dose) return null;
    const dose = { ...template.dose, date: date.day };
    validateDose(dose, template);

    const mayBeTaken = dose.outcome === 'taken' || (dose.outcome === null && date.day < now.day);
    // Like its comment, a row's only time belongs to its reading.
    if (mayBeTaken && (takenAtCell !== null || fields.inrs.length === 0))
      dose.takenAt = timeParser.parseTakenAt(takenAtCell, fields, date);
    if (dose.takenAt && fields.earlierTimes)
      dose.earlierTimes = timeParser.parseEarlierTimes(fields, date, dose.takenAt);
    const wasTakenLater =
      !isOwnExport && dose.takenAt !== null && getInstantDay(dose.takenAt) > date.day;
    dose.late = dose.outcome !== 'notTaken' && (template.isMarkedLate || wasTakenLater);
    return dose;
  };
}
