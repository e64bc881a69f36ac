import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { appendText, removeText } from '../diary/text';
import { themed } from './environment';
import { Field } from './Field';
import { type Glyph, Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Omit<TouchableProps, 'children'> & {
  text: string;
  on: boolean;
  glyph?: Glyph;
  picture?: ReactNode;
};

function Chip({ text, on, glyph, picture, ...rest }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.chip, on && styles.on]} {...rest}>
      {picture}
      {glyph && <Icon glyph={glyph} colour={on ? 'onAccent' : 'accent'} size={18} />}
      <Text variant={on ? 'strong' : 'body'} colour={on ? 'onAccent' : 'text'} centred>
        {text}
      </Text>
    </Touchable>
  );
}

type ChoiceProps<Value> = {
  label: string;
  /** `short` is shown in place of a label that a screen reader still says in full. */
  options: readonly { value: Value; label: string; short?: string; picture?: ReactNode }[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  /** The options explain themselves, so only a screen reader gets the label. */
  bare?: boolean;
  isVertical?: boolean;
};

export function Choice<Value>({
  label,
  options,
  value,
  onChange,
  bare,
  isVertical,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const chips = (
    <Row
      gap={options.some(({ short }) => short) ? 'xs' : 's'}
      wraps={!isVertical}
      role="radiogroup"
      aria-label={label}
      style={isVertical && styles.vertical}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          text={option.short ?? option.label}
          picture={option.picture}
          on={option.value === value}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return bare ? chips : <Field label={label}>{chips}</Field>;
}

type SuggestionsProps = { phrases: string[]; text: string; onChange: (text: string) => void };

/** One tap adds a phrase to a note or comment, and another removes it. */
export const Suggestions = ({ phrases, text, onChange }: SuggestionsProps) => (
  <Row wraps>
    {phrases.map((phrase) => (
      <Chip
        key={phrase}
        label={phrase}
        text={phrase}
        role="checkbox"
        aria-checked={text.includes(phrase)}
        on={text.includes(phrase)}
        glyph={text.includes(phrase) ? Check : Plus}
        onPress={() =>
          onChange(
            text.includes(phrase) ? removeText(text, phrase) : (appendText(text, phrase) ?? ''),
          )
        }
      />
    ))}
  </Row>
);

const useStyles = themed((colours) => ({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 6,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colours.outline,
    backgroundColor: colours.box,
  },
  vertical: { flexDirection: 'column', alignItems: 'stretch' },
  on: { backgroundColor: colours.accent, borderColor: colours.accent },
}));
