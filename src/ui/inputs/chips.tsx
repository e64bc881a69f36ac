import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { appendText, removeText } from '../../diary/text';
import { measureText } from '../../graphics/textLayout';
import { createStylesHook, useEnvironment } from '../environment';
import { type Glyph, Icon } from '../Icon';
import { ListBox, Row } from '../layout';
import { CheckRow } from '../rows';
import { useSurfaceStyle } from '../surface';
import { getTextStyle, Text } from '../Text';
import { CAPSULE_RADIUS, MIN_TARGET_SIZE, SPACE } from '../theme';
import { Touchable, type TouchableProps } from '../Touchable';
import { Field } from './Field';

type ChipProps = Omit<TouchableProps, 'children'> & {
  text: string;
  on: boolean;
  glyph?: Glyph;
  picture?: ReactNode;
};

function Chip({ text, on, glyph, picture, style, ...rest }: ChipProps) {
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  return (
    <Touchable hasHaptic style={[styles.chip, surfaceStyle, style, on && styles.on]} {...rest}>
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

const TRACK_PADDING = 3;
const SEGMENT_PADDING = SPACE.xs;

/** One segmented control if `options` fit on a line, and otherwise chips that wrap. */
function InlineOptions<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  const { width, textScale } = useEnvironment();
  const { fontSize } = getTextStyle('body', textScale);
  const totalWidth = options
    .map((option) => measureText(option.short ?? option.label) * fontSize + 2 * SEGMENT_PADDING)
    .reduce(
      (sum, segmentWidth) => sum + Math.max(segmentWidth, MIN_TARGET_SIZE),
      2 * TRACK_PADDING,
    );
  const isSegmented =
    totalWidth <= width - 2 * SPACE.l && !options.some(({ picture }) => !!picture);
  return (
    <Row
      wraps
      role="radiogroup"
      aria-label={label}
      style={isSegmented && [styles.track, surfaceStyle]}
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
          style={isSegmented && styles.segment}
        />
      ))}
    </Row>
  );
}

const ListedOptions = <Value,>({ label, options, value, onChange }: ChoiceProps<Value>) => (
  <ListBox role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <CheckRow
        key={option.label}
        role="radio"
        label={option.label}
        value={option.value === value}
        onChange={() => onChange(option.value)}
      />
    ))}
  </ListBox>
);

export function Choice<Value>(props: ChoiceProps<Value>) {
  const options = props.isVertical ? <ListedOptions {...props} /> : <InlineOptions {...props} />;
  return props.bare ? options : <Field label={props.label}>{options}</Field>;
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
        style={{ flexGrow: 0, paddingRight: SPACE.m }}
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

const useStyles = createStylesHook((colours) => ({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: CAPSULE_RADIUS,
  },
  track: { gap: 0, padding: TRACK_PADDING, borderRadius: CAPSULE_RADIUS },
  segment: { paddingHorizontal: SEGMENT_PADDING },
  on: { backgroundColor: colours.accent },
}));
