import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useEnvironment, useLocalization } from './environment';
import { type Glyph, Icon } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { Spoken } from './layout';
import { Hint, Text } from './Text';
import { type ColourName, SPACE } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export const ROW_PADDING = { paddingHorizontal: SPACE.l, paddingVertical: 10 };

type RowLabels = { label: string; detail?: string | null };

type ControlRowProps = RowLabels &
  Omit<TouchableProps, 'children'> & {
    before?: ReactNode;
    after?: ReactNode;
    colour?: ColourName;
    isStacked?: boolean;
  };

function ControlRow(props: ControlRowProps) {
  const { label, detail, before, after, colour, isStacked, ...rest } = props;
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <Touchable
      label={detail ? t.common.labelled(label, detail) : label}
      feedback="highlight"
      style={[styles.row, isStacked && styles.stacked]}
      {...rest}
    >
      {before}
      <View style={!isStacked && styles.words}>
        <Text variant="label" colour={colour}>
          {label}
        </Text>
        {detail ? <Hint>{detail}</Hint> : null}
      </View>
      {after}
    </Touchable>
  );
}

/** `picture` is a decoration in place of `glyph`. */
type LinkProps = RowLabels & {
  glyph?: Glyph;
  picture?: ReactNode;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => unknown;
};

export function LinkRow({ glyph, picture, tone, ...rest }: LinkProps) {
  const { largeText } = useEnvironment();
  return (
    <ControlRow
      before={!largeText && (glyph ? <IconTile glyph={glyph} tone={tone} /> : picture)}
      // Large text leaves no room for the chevron, so the colour marks the row as a link.
      colour={tone ?? (largeText ? 'accent' : 'text')}
      after={!largeText && <Icon glyph={ChevronRight} colour="outline" size={20} />}
      {...rest}
    />
  );
}

type ToggleProps = RowLabels & { value: boolean; onChange: (value: boolean) => unknown };

/** The whole row is the switch, which makes a far larger target than the system's control. */
export function SwitchRow({ value, onChange, ...labels }: ToggleProps) {
  const styles = useStyles();
  const { largeText } = useEnvironment();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb}>{value && <Icon glyph={Check} size={16} />}</View>
    </View>
  );
  const onPress = () => onChange(!value);
  return (
    <ControlRow
      hasHaptic
      isStacked={largeText}
      role="switch"
      aria-checked={value}
      onPress={onPress}
      after={track}
      {...labels}
    />
  );
}

/** With the role `radio`, it is one of several exclusive options. */
export function CheckRow(props: ToggleProps & { role?: 'checkbox' | 'radio' }) {
  const { value, onChange, role = 'checkbox', ...labels } = props;
  const styles = useStyles();
  const mark = (
    <View style={[styles.mark, styles[role], value && styles.markOn]}>
      {value && <Icon glyph={Check} colour="onAccent" size={17} />}
    </View>
  );
  const onPress = () => onChange(!value);
  return (
    <ControlRow
      hasHaptic
      role={role}
      aria-checked={value}
      onPress={onPress}
      before={mark}
      {...labels}
    />
  );
}

/** A label and its value, to be read only. */
export function FactRow(props: { label: string; value: string; spoken?: string }) {
  const { label, value, spoken = value } = props;
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <Spoken label={t.common.labelled(label, spoken)} style={styles.fact}>
      <Hint>{label}</Hint>
      <Text variant="strong">{value}</Text>
    </Spoken>
  );
}

/** A read-only row with `detail` beneath `label`. */
export const DetailRow = ({ label, detail }: { label: string; detail: string }) => (
  <View accessible style={ROW_PADDING}>
    <Text variant="label">{label}</Text>
    <Hint>{detail}</Hint>
  </View>
);

const useStyles = createStylesHook((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 56,
    ...ROW_PADDING,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: SPACE.s },
  words: { flex: 1 },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.outline,
  },
  checkbox: { borderRadius: 7 },
  radio: { borderRadius: 13 },
  markOn: { borderColor: colours.accent, backgroundColor: colours.accent },
  track: { width: 52, padding: 3, borderRadius: 16, backgroundColor: colours.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.accent },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: colours.box,
  },
}));
