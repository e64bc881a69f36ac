import { TextInput } from 'react-native';

import { useEnvironment } from './environment';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { typeStyle } from './Text';

const KINDS = {
  name: { inputMode: 'text', autoCorrect: false },
  number: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
  note: { inputMode: 'text', multiline: true },
} as const;

type Props = FieldProps & {
  value: string;
  onChange: (text: string) => void;
  kind?: keyof typeof KINDS;
  autoFocus?: boolean;
};

export function TextField({ value, onChange, kind = 'name', autoFocus, ...field }: Props) {
  const styles = useFieldStyles();
  const { colours, textScale, scheme } = useEnvironment();
  const { fontSize, fontWeight } = typeStyle(kind === 'number' ? 'title' : 'body', textScale);
  return (
    <Field {...field}>
      <TextInput
        aria-label={field.label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoComplete="off"
        allowFontScaling={false}
        keyboardAppearance={scheme}
        style={[
          styles.frame,
          !!field.error && styles.wrong,
          { color: colours.text, fontSize, fontWeight },
          kind === 'note' && { minHeight: fontSize * 4.5, textAlignVertical: 'top' },
        ]}
        {...KINDS[kind]}
      />
    </Field>
  );
}
