import type { PatientDetails } from '../../diary/model';
import type { Day } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { DayField } from '../../ui/inputs/pickerFields';
import { TextField } from '../../ui/inputs/TextField';
import { useToday } from '../state/store';

const MIN_BIRTH_DATE = '1900-01-01' as Day;
const INITIAL_PICKER_DATE = '1950-01-01' as Day;

type Props = { details: PatientDetails; onChange: (details: Partial<PatientDetails>) => void };

export function PatientDetailFields({ details, onChange }: Props) {
  const { t } = useLocalization();
  const messages = t.reportDetails;
  return (
    <>
      <TextField
        label={t.reportBuilder.name}
        value={details.headerName ?? ''}
        onChange={(headerName) => onChange({ headerName })}
      />
      <DayField
        label={messages.optional(messages.birthDate)}
        value={details.birthDate}
        opensAt={INITIAL_PICKER_DATE}
        within={{ from: MIN_BIRTH_DATE, to: useToday() }}
        onChange={(birthDate) => onChange({ birthDate })}
        onClear={() => onChange({ birthDate: null })}
      />
      <TextField
        label={messages.optional(messages.patientNumber)}
        value={details.patientNumber ?? ''}
        onChange={(patientNumber) => onChange({ patientNumber })}
      />
      <TextField
        label={messages.optional(t.alertCard.fields.treatmentReason)}
        value={details.treatmentReason ?? ''}
        onChange={(treatmentReason) => onChange({ treatmentReason })}
      />
    </>
  );
}
