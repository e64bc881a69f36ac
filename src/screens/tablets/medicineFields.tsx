import { parseAmount } from '../../diary/amounts/amount';
import type { Unit } from '../../diary/model';
import { findStrengthProblem } from '../../diary/profile';
import type { ValidationReason } from '../../diary/validation';
import { useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { TextField } from '../../ui/inputs/TextField';

type UnitProps = { value: Unit | undefined; onChange: (unit: Unit) => void };

export function UnitChoice(choice: UnitProps) {
  const messages = useLocalization().t.medicine;
  const options = (['tablet', 'mg'] as const).map((value) => ({
    value,
    label: messages.units[value],
  }));
  return <Choice label={messages.unit} options={options} {...choice} />;
}

/** Returns null if `text` is blank. */
export function parseStrength(text: string): number | null | ValidationReason {
  if (text.trim() === '') return null;
  const strength = parseAmount(text);
  return typeof strength === 'string'
    ? 'strengthInvalid'
    : (findStrengthProblem(strength) ?? strength);
}

type StrengthProps = { value: string; onChange: (text: string) => void; isSubmitted: boolean };

export function StrengthField({ isSubmitted, ...field }: StrengthProps) {
  const { t } = useLocalization();
  const strength = parseStrength(field.value);
  return (
    <TextField
      kind="number"
      label={t.medicine.strength}
      hint={t.medicine.strengthHint}
      error={isSubmitted && typeof strength === 'string' ? t.validationErrors[strength] : null}
      {...field}
    />
  );
}
