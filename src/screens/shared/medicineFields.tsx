import { parseAmount } from '../../diary/amount';
import type { Unit } from '../../diary/model';
import { strengthProblem } from '../../diary/profile';
import type { RefusalReason } from '../../diary/refusal';
import { Choice } from '../../ui/chips';
import { useWording } from '../../ui/environment';
import { TextField } from '../../ui/TextField';

type UnitProps = { label?: string; value: Unit | undefined; onChange: (unit: Unit) => void };

export function UnitChoice({ label, ...choice }: UnitProps) {
  const words = useWording().t.medicine;
  const options = (['tablet', 'mg'] as const).map((value) => ({
    value,
    label: words.units[value],
  }));
  return <Choice label={label ?? words.unit} options={options} {...choice} />;
}

/** The typed strength, null when left empty, or what is wrong with it. */
export function readStrength(text: string): number | null | RefusalReason {
  if (text.trim() === '') return null;
  const strength = parseAmount(text);
  return typeof strength === 'string' ? 'strengthInvalid' : (strengthProblem(strength) ?? strength);
}

type StrengthProps = { value: string; onChange: (text: string) => void; checked: boolean };

export function StrengthField({ checked, ...field }: StrengthProps) {
  const { t } = useWording();
  const strength = readStrength(field.value);
  return (
    <TextField
      kind="number"
      label={t.medicine.strength}
      hint={t.medicine.strengthHint}
      error={checked && typeof strength === 'string' ? t.refusals[strength] : null}
      {...field}
    />
  );
}
