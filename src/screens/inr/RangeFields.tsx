import { parseTargetRange, type TypedRange } from '../../diary/profile';
import { useLocalization } from '../../ui/environment';
import { ErrorText } from '../../ui/Field';
import { Column, SideBySide } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

type Props = {
  value: TypedRange;
  onChange: (typed: Partial<TypedRange>) => void;
  checked: boolean;
};

export function RangeFields({ value, onChange, checked }: Props) {
  const { t } = useLocalization();
  const range = parseTargetRange(value);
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
      {checked && typeof range === 'string' && <ErrorText>{t.validationErrors[range]}</ErrorText>}
      <Hint>{t.range.hint}</Hint>
    </Column>
  );
}
