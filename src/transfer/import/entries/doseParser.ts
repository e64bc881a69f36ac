import { MAX_AMOUNTS } from '../../../diary/amounts/limits';
import { getInstantDay } from '../../../diary/time/instant';
import type { NamedMedicine } from '../cells/medicineNames';
import { CellError } from '../cells/parseCells';
import type { RowFields } from '../layouts/layout';
import type { ImportedDose } from '../types';
import type { DatedRow, RowContext } from './dateRows';
import { createTemplateParser, type DoseTemplate } from './doseTemplate';

/** The returned function gives a row's dose, or null. It throws `CellError` or `QuestionError`. */
export function createDoseParser(context: RowContext) {
  const { layout, now, timeParser } = context;
  const isOwnExport = layout.origin === 'ownExport';
  const parseTemplate = createTemplateParser(context);
  const templates = new Map<RowFields, DoseTemplate>();

  function validateDose(dose: ImportedDose, template: DoseTemplate, isPast: boolean): void {
    const isAnswered = dose.outcome === 'taken' || dose.outcome === 'notTaken';
    if (!isPast && isAnswered && dose.date !== now.day) throw new CellError('futureDay', dose.date);
    // The history in the app's own export may predate the current limit.
    const isStoredHistory = isOwnExport && (isAnswered || isPast);
    const maxAmount = isStoredHistory ? MAX_AMOUNTS[dose.unit] : template.highestAmount;
    if ((dose.amount ?? 0) > maxAmount || (dose.takenAmount ?? 0) > maxAmount)
      throw new CellError('amountOverLimit', template.amountCell);
  }

  return function parseDose(datedRow: DatedRow, named: NamedMedicine): ImportedDose | null {
    const { fields, date, takenAtCell } = datedRow;
    let template = templates.get(fields);
    if (!template) {
      template = parseTemplate(datedRow, named);
      templates.set(fields, template);
    }
    if (!template.dose) return null;
    const dose = { ...template.dose, date: date.day };
    const isPast = date.day < now.day;
    validateDose(dose, template, isPast);

    const mayBeTaken = dose.outcome === 'taken' || (dose.outcome === null && isPast);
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
