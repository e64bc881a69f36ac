import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../Button';
import { useEnvironment } from '../environment';
import { Column, Row } from '../layout';

type Props = {
  label: string;
  /** The value one step down or up, or null at the end. */
  next: (direction: 1 | -1) => number | null;
  spoken: (value: number) => string;
  onChange: (value: number) => unknown;
  children: ReactNode;
};

export function Stepper({ label, next, spoken, onChange, children }: Props) {
  const { device, localization, largeText } = useEnvironment();
  const { increase, decrease } = localization.t.common;

  function renderButton(direction: 1 | -1) {
    const value = next(direction);
    return (
      <IconButton
        kind="tinted"
        glyph={direction > 0 ? Plus : Minus}
        label={direction > 0 ? increase(label) : decrease(label)}
        disabled={value === null}
        onPress={() => {
          if (value === null) return;
          onChange(value);
          device.announce(spoken(value));
        }}
      />
    );
  }

  // Between the buttons, a large "comprimidos" would break in the middle.
  if (largeText) {
    return (
      <Column gap="xs">
        {children}
        <Row gap="xl" style={{ justifyContent: 'center' }}>
          {renderButton(-1)}
          {renderButton(1)}
        </Row>
      </Column>
    );
  }
  return (
    <Row gap="xs">
      {renderButton(-1)}
      <View style={{ flex: 1 }}>{children}</View>
      {renderButton(1)}
    </Row>
  );
}
