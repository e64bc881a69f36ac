import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themed, useEnvironment, useLocalization } from './environment';
import { type Glyph, Icon } from './Icon';
import { Spoken } from './layout';
import { Hint, Text } from './Text';
import { SPACE } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type Words = { label: string; detail?: string | null };

type ControlRowProps = Words &
  Omit<TouchableProps, 'children'> & { before?: ReactNode; after?: ReactNode };

function ControlRow({ label, detail, before, after, ...rest }: ControlRowProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <Touchable
      label={detail ? t.common.labelled(label, detail) : label}
      style={styles.row}
      {...rest}
    >
      {before}
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {detail ? <Hint>{detail}</Hint> : null}
      </View>
      {after}
    </Touchable>
  );
}

/** `picture` is a decoration in place of `glyph`. */
type LinkProps = Words & { glyph?: Glyph; picture?: ReactNode; onPress: () => unknown };

export function LinkRow({ glyph, picture, ...rest }: LinkProps) {
  const { largeText } = useEnvironment();
  return (
    <ControlRow
      before={!largeText && (glyph ? <Icon glyph={glyph} /> : picture)}
      after={!largeText && <Icon glyph={ChevronRight} colour="outline" size={20} />}
      {...rest}
    />
  );
}

type ToggleProps = Words & { value: boolean; onChange: (value: boolean) => unknown };

/** The whole row is the switch, which makes a far larger target than the system's control. */
export function SwitchRow({ value, onChange, ...words }: ToggleProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb}>{value && <Icon glyph={Check} size={16} />}</View>
    </View>
  );
  const onPress = () => onChange(!value);
  return (
    <ControlRow role="switch" aria-checked={value} onPress={onPress} after={track} {...words} />
  );
}

export const CheckRow = ({ value, onChange, ...words }: ToggleProps) => (
  <ControlRow
    role="checkbox"
    aria-checked={value}
    onPress={() => onChange(!value)}
    before={<Icon glyph={value ? SquareCheck : Square} colour={value ? 'accent' : 'outline'} />}
    {...words}
  />
);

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
  <View accessible style={{ padding: SPACE.m }}>
    <Text variant="strong">{label}</Text>
    <Hint>{detail}</Hint>
  </View>
);

const useStyles = themed((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 56,
    padding: SPACE.m,
  },
  words: { flex: 1 },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: 10,
  },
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
