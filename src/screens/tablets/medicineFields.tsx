import { parseAmount } from '../../diary/amounts/amount';
import type { Unit } from '../../diary/model';
import { strengthProblem } from '../../diary/profile';
import type { ValidationReason } from '../../diary/validation';
import { Choice } from '../../ui/chips';
import { useLocalization } from '../../ui/environment';
import { TextField } from '../../ui/TextField';

type UnitProps = { value: Unit | undefined; onChange: (unit: Unit) => void };

export function UnitChoice(choice: UnitProps) {
  const words = useLocalization().t.medicine;
  const options = (['tablet', 'mg'] as const).map((value) => ({
    value,
    label: words.units[value],
  }));
  return <Choice label={words.unit} options={options} {...choice} />;
}

/** Returns null if `text` is blank. */
export function readStrength(text: string): number | null | ValidationReason {
  if (text.trim() === '') return null;
  const strength = parseAmount(text);
  return typeof strength === 'string' ? 'strengthInvalid' : (strengthProblem(strength) ?? strength);
}

type StrengthProps = { value: string; onChange: (text: string) => void; checked: boolean };

export function StrengthField({ checked, ...field }: StrengthProps) {
  const { t } = useLocalization();
  const strength = readStrength(field.value);
  return (
    <TextField
      kind="number"
      label={t.medicine.strength}
      hint={t.medicine.strengthHint}
      error={checked && typeof strength === 'string' ? t.validationErrors[strength] : null}
      {...field}
    />
  );
}
