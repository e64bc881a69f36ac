import { type ComponentRef, use, useRef, useState } from 'react';
import { TextInput } from 'react-native';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, removeNulCharacters } from '../../diary/text';
import { useEnvironment } from '../environment';
import { getTextStyle } from '../Text';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { FocusedInputContext } from './FormScrollView';

const KINDS = {
  name: { inputMode: 'text', autoCorrect: false },
  number: { inputMode: 'decimal' },
  figure: { inputMode: 'decimal' },
  phone: { inputMode: 'tel' },
  note: { inputMode: 'text', multiline: true },
} as const;

const VARIANTS = {
  name: 'body',
  number: 'title',
  figure: 'figure',
  phone: 'body',
  note: 'body',
} as const;

type Props = FieldProps & {
  value: string;
  onChange: (text: string) => void;
  kind?: keyof typeof KINDS;
  autoFocus?: boolean;
};

export function TextField({ value, onChange, kind = 'name', autoFocus, ...field }: Props) {
  const styles = useFieldStyles();
  const { colours, textScale, scheme, localization } = useEnvironment();
  // Android applies `maxLength` to the text that it is given too, which would cut an older, longer one.
  const limit = kind === 'note' ? MAX_NOTE_LENGTH : MAX_NAME_LENGTH;
  const [initialLength] = useState(value.length);
  const maxLength = Math.max(limit, initialLength, value.length);
  const { fontSize, fontWeight } = getTextStyle(VARIANTS[kind], textScale);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const revealInput = use(FocusedInputContext);

  function handleFocusChange(hasFocus: boolean) {
    setIsFocused(hasFocus);
    revealInput?.(hasFocus ? inputRef.current : null);
  }

  function handleLayout() {
    if (isFocused) revealInput?.(inputRef.current);
  }

  return (
    <Field
      {...field}
      hint={value.length >= maxLength ? localization.t.common.fieldFull : field.hint}
    >
      <TextInput
        aria-label={field.label}
        value={value}
        onChangeText={(text) => onChange(removeNulCharacters(text))}
        maxLength={maxLength}
        ref={inputRef}
        autoFocus={autoFocus}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        onLayout={handleLayout}
        autoComplete="off"
        allowFontScaling={false}
        keyboardAppearance={scheme}
        style={[
          styles.frame,
          isFocused && styles.focused,
          !!field.error && styles.invalid,
          { color: colours.text, fontSize, fontWeight },
          kind === 'note' && { minHeight: fontSize * 4.5, textAlignVertical: 'top' },
        ]}
        {...KINDS[kind]}
      />
    </Field>
  );
}
