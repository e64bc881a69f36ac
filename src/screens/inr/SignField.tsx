import { useState } from 'react';
import { View } from 'react-native';

import type { Sign } from '../../diary/model';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { SPACE } from '../../ui/theme';

const SIGNS = [null, '>', '<'] as const;

type Props = {
  value: Sign | null;
  /** The typed INR can be recorded only with a sign. */
  isNeeded: boolean;
  onChange: (sign: Sign | null) => void;
};

/** Few results have a sign, so the choice stays folded until it is asked for. */
export function SignField({ value, isNeeded, onChange }: Props) {
  const messages = useLocalization().t.inrEditor;
  const [isOpen, setIsOpen] = useState(value !== null);
  if (isNeeded && !isOpen) setIsOpen(true);
  if (!isOpen) {
    return (
      <View style={{ alignItems: 'flex-start', marginLeft: -SPACE.l, marginVertical: -SPACE.s }}>
        <Button kind="plain" label={messages.showSign} onPress={() => setIsOpen(true)} />
      </View>
    );
  }
  return (
    <Choice
      label={messages.sign}
      options={SIGNS.map((sign) => ({ value: sign, label: messages.signs[sign ?? 'none'] }))}
      value={value}
      onChange={onChange}
    />
  );
}
