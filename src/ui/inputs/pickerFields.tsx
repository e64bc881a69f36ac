import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import type { Day, Span } from '../../diary/time/day';
import type { Time } from '../../diary/time/instant';
import { IconButton } from '../Button';
import { useEnvironment, useLocalization } from '../environment';
import { type Glyph, Icon } from '../Icon';
import { Row } from '../layout';
import { LinkRow } from '../rows';
import { useSurfaceStyle } from '../surface';
import { Text } from '../Text';
import { SPACE } from '../theme';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { usePicker } from './usePicker';

type PickerFieldProps<Value> = FieldProps & {
  onChange: (value: Value) => unknown;
  /** Given for a field that may be left empty. */
  onClear?: () => void;
  emptyText?: string;
};

/** A field that may be empty says where its picker opens. */
type ValueProps<Value> =
  { value: Value; opensAt?: never } | { value: Value | null; opensAt: Value };

type PickedProps<Value> = PickerFieldProps<Value> & {
  glyph: Glyph;
  text: string | null;
  pick: () => Promise<Value | null>;
};

function PickedField<Value>(props: PickedProps<Value>) {
  const { glyph, text, pick, onChange, onClear, emptyText, label, hint, error } = props;
  const { frame, invalid } = useFieldStyles();
  const surfaceStyle = useSurfaceStyle();
  const { largeText, localization } = useEnvironment();
  const { common } = localization.t;
  const shown = text ?? emptyText ?? common.notSet;
  async function chooseValue() {
    const picked = await pick();
    if (picked !== null) onChange(picked);
  }
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="xs">
        <Touchable
          label={common.labelled(label, shown)}
          onPress={chooseValue}
          feedback="highlight"
          style={[frame, styles.picked, surfaceStyle, !!error && invalid]}
        >
          {!largeText && <Icon glyph={glyph} size={20} />}
          <Text fills variant={text ? 'label' : 'body'} colour={text ? 'text' : 'soft'}>
            {shown}
          </Text>
          {!largeText && <Icon glyph={ChevronDown} colour="outline" size={20} />}
        </Touchable>
        {onClear && text !== null && (
          <IconButton glyph={X} label={common.clear(label)} onPress={onClear} />
        )}
      </Row>
    </Field>
  );
}

export function DayField(
  props: PickerFieldProps<Day> & ValueProps<Day> & { within?: Partial<Span> },
) {
  const { f } = useLocalization();
  const { pickDay } = usePicker();
  const start = props.opensAt === undefined ? props.value : (props.value ?? props.opensAt);
  return (
    <PickedField
      {...props}
      glyph={Calendar}
      text={props.value && f.formatDay(props.value, 'full')}
      pick={() => pickDay(props.label, start, props.within)}
    />
  );
}

export function TimeField(props: PickerFieldProps<Time> & ValueProps<Time>) {
  const { f } = useLocalization();
  const { pickTime } = usePicker();
  const start = props.opensAt === undefined ? props.value : (props.value ?? props.opensAt);
  return (
    <PickedField
      {...props}
      glyph={Clock}
      text={props.value && f.formatTime(props.value)}
      pick={() => pickTime(props.label, start)}
    />
  );
}

/** A time as a row of a list, for a setting that is never empty. */
export function TimeRow({
  label,
  value,
  onChange,
}: Pick<PickerFieldProps<Time>, 'label' | 'onChange'> & { value: Time }) {
  const { f } = useLocalization();
  const { pickTime } = usePicker();
  async function chooseTime() {
    const time = await pickTime(label, value);
    if (time !== null) onChange(time);
  }
  return <LinkRow label={label} detail={f.formatTime(value)} onPress={chooseTime} />;
}

const styles = StyleSheet.create({
  picked: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    borderColor: 'transparent',
  },
});
