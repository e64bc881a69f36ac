import { parseTargetRange, type TypedRange } from '../../diary/profile';
import { useLocalization } from '../../ui/environment';
import { ErrorText } from '../../ui/inputs/Field';
import { TextField } from '../../ui/inputs/TextField';
import { Column, SideBySide } from '../../ui/layout';
import { Hint } from '../../ui/Text';

type Props = {
  value: TypedRange;
  onChange: (typed: Partial<TypedRange>) => void;
  isSubmitted: boolean;
};

export function RangeFields({ value, onChange, isSubmitted }: Props) {
  const { t } = useLocalization();
  const range = parseTargetRange(value);
  return (
    <Column gap="xs">
      <SideBySide minColumnWidth={120}>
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
      {isSubmitted && typeof range === 'string' && (
        <ErrorText>{t.validationErrors[range]}</ErrorText>
      )}
      <Hint>{t.range.hint}</Hint>
    </Column>
  );
}
