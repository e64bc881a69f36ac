import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  type HostInstance,
  Pressable,
  type PressableProps,
  StyleSheet,
  type ViewProps,
} from 'react-native';

import { TARGET } from './theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  label: string;
  onPress: () => unknown;
  style?: ViewProps['style'];
  children: ReactNode;
};

let lastPressedControl: HostInstance | null = null;

/** React Native has no API that reports which view has the screen reader's focus. */
export const getLastPressedControl = () => lastPressedControl;

function handlePress(event: GestureResponderEvent, onPress: () => unknown) {
  lastPressedControl = event.currentTarget as HostInstance;
  onPress();
}

/**
 * `label` must contain the control's visible text, so that voice control can address it. Symbols,
 * such as "1½" or a state mark, are spelled out instead.
 */
export const Touchable = ({ label, onPress, style, role = 'button', ...rest }: TouchableProps) => (
  <Pressable
    role={role}
    aria-label={label}
    onPress={(event) => handlePress(event, onPress)}
    style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.faded]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%' },
  faded: { opacity: 0.5 },
});
