import { showQuantity } from '../../diary/amounts/shownAmount';
import type { Dose, Profile, Reading } from '../../diary/model';
import { getActualQuantity } from '../../diary/plan/dose';
import { hasSeveralStrengths } from '../../diary/supply/strengths';
import type { Localization } from '../localization';

export type AlertCardData = { profile: Profile; lastReadings: Reading[]; lastTaken?: Dose };

/** Each of `values` starts a line. */
export type AlertCardItem = { label: string; values: string[] };

const createItems = (entries: [string, (string | null | undefined)[]][]): AlertCardItem[] =>
  entries
    .map(([label, values]) => ({ label, values: values.flatMap((value) => value || []) }))
    .filter(({ values }) => values.length > 0);

/** In mg where the strength is known, because the reader does not know the patient's tablets. */
function formatLastDose(dose: Dose, profile: Profile, { f }: Localization): string | null {
  const quantity = getActualQuantity(dose);
  const shown = quantity && showQuantity(quantity, { ...profile, unit: 'mg' });
  const time = dose.takenAt
    ? f.formatInstant(dose.takenAt, 'date')
    : f.formatDay(dose.date, 'date');
  return shown && [shown.formerDrug, f.formatAmount(shown), time].filter(Boolean).join(' · ');
}

/** The card's items for the screen and the printout. Empty ones are left out. */
export function formatAlertCard(
  { profile, lastReadings, lastTaken }: AlertCardData,
  localization: Localization,
) {
  const { t, f } = localization;
  const { fields } = t.alertCard;
  const readingDate = lastReadings[0]?.date;
  return {
    front: createItems([
      [fields.patientName, [profile.patientName]],
      [t.medicine.drug, [hasSeveralStrengths(profile) ? profile.drug : f.formatMedicine(profile)]],
      [t.range.title, [f.formatRange(profile)]],
      [fields.treatmentReason, [profile.treatmentReason]],
    ]),
    back: createItems([
      [
        t.today.lastInr,
        [
          readingDate &&
            `${f.formatSameDayInrs(lastReadings)} · ${f.formatDay(readingDate, 'date')}`,
        ],
      ],
      [t.today.lastDose, [lastTaken && formatLastDose(lastTaken, profile, localization)]],
      [fields.emergencyName, [profile.emergencyName, profile.emergencyPhone]],
      [fields.clinicPhone, [profile.clinicPhone]],
    ]),
  };
}
