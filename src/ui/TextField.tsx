import { type ComponentRef, useEffect, useRef } from 'react';
import { Platform, TextInput } from 'react-native';

import { useEnvironment } from './environment';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { typeStyle } from './Text';

const KINDS = {
  name: { inputMode: 'text', autoCorrect: false },
  number: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
  note: { inputMode: 'text', multiline: true },
} as const;

/** Android opens no keyboard for an input that is focused before its dialog window is. */
const AUTO_FOCUS_DELAY_MS = Platform.OS === 'android' ? 300 : 0;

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
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  useEffect(() => {
    if (!autoFocus) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);
  return (
    <Field {...field}>
      <TextInput
        aria-label={field.label}
        value={value}
        onChangeText={onChange}
        ref={inputRef}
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
