import type { TargetRange } from '../../diary/model';
import { rangeProblem } from '../../diary/profile';
import { parseInr } from '../../diary/reading';
import type { RefusalReason } from '../../diary/refusal';
import { useWording } from '../../ui/environment';
import { ErrorText } from '../../ui/Field';
import { Column, SideBySide } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

type TypedRange = { low: string; high: string };

export function readRange({ low, high }: TypedRange): TargetRange | RefusalReason {
  const [targetLow, targetHigh] = [parseInr(low), parseInr(high)];
  if (typeof targetLow === 'string') return targetLow;
  if (typeof targetHigh === 'string') return targetHigh;
  return rangeProblem({ targetLow, targetHigh }) ?? { targetLow, targetHigh };
}

type Props = {
  value: TypedRange;
  onChange: (typed: Partial<TypedRange>) => void;
  checked: boolean;
};

export function RangeFields({ value, onChange, checked }: Props) {
  const { t } = useWording();
  const range = readRange(value);
  return (
    <Column gap="xs">
      <SideBySide least={120}>
        <TextField
          kind="number"
          label={t.range.low}
          value={value.low}
          onChange={(low) => onChange({ low })}
        />
        <TextField
          kind="number"
          label={t.range.high}
          value={value.high}
          onChange={(high) => onChange({ high })}
        />
      </SideBySide>
      {checked && typeof range === 'string' && <ErrorText>{t.refusals[range]}</ErrorText>}
      <Hint>{t.range.hint}</Hint>
    </Column>
  );
}
