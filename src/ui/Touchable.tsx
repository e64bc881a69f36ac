import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  type HostInstance,
  Pressable,
  type PressableProps,
  StyleSheet,
  View,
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

const PressTarget = ({
  onPress,
  style,
  role = 'button',
  ...rest
}: Omit<TouchableProps, 'label'>) => (
  <Pressable
    role={role}
    onPress={(event) => handlePress(event, onPress)}
    style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.faded]}
    {...rest}
  />
);

/** `label` must contain the control's visible text, so that voice control can address it. */
export const Touchable = ({ label, ...rest }: TouchableProps) => (
  <PressTarget aria-label={label} {...rest} />
);

/**
 * For content with symbols, such as "1½" or a state mark. `label` is the text alternative of that
 * content, and iOS and Android both derive the control's name from it.
 */
export function SymbolicTouchable({
  label,
  contentStyle,
  children,
  ...rest
}: TouchableProps & { contentStyle?: ViewProps['style'] }) {
  return (
    <PressTarget {...rest}>
      <View collapsable={false} role="group" aria-label={label} style={contentStyle}>
        {children}
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%' },
  faded: { opacity: 0.5 },
});
