import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  type HostInstance,
  Pressable,
  type PressableProps,
  type ViewProps,
} from 'react-native';

import { createStylesHook, useEnvironment } from './environment';
import { MIN_TARGET_SIZE } from './theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  label: string;
  onPress: () => unknown;
  style?: ViewProps['style'];
  /** How a press shows: a button dims, and a row or key is highlighted. */
  feedback?: 'dim' | 'highlight';
  /** For a control that changes a value in place. */
  hasHaptic?: boolean;
  children: ReactNode;
};

let lastPressedControl: HostInstance | null = null;

/** React Native has no API that reports which view has the screen reader's focus. */
export const getLastPressedControl = () => lastPressedControl;

function recordPressedControl(event: GestureResponderEvent) {
  lastPressedControl = event.currentTarget as HostInstance;
}

/**
 * `label` must contain the control's visible text, so that voice control can address it. Symbols,
 * such as "1½" or a state mark, are spelled out instead.
 */
export function Touchable(props: TouchableProps) {
  const { label, onPress, style, role = 'button', feedback = 'dim', hasHaptic, ...rest } = props;
  const styles = useStyles();
  const { device } = useEnvironment();

  function handlePress(event: GestureResponderEvent) {
    recordPressedControl(event);
    if (hasHaptic) device.selectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = createStylesHook((colours) => ({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, maxWidth: '100%' },
  dim: { opacity: 0.65 },
  highlight: { backgroundColor: colours.pressed },
  disabled: { opacity: 0.45 },
}));
