import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

import { TARGET } from './theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  label: string;
  onPress: () => unknown;
  style?: ViewProps['style'];
  children: ReactNode;
};

export const Touchable = ({ label, onPress, style, role = 'button', ...rest }: TouchableProps) => (
  <Pressable
    role={role}
    aria-label={label}
    onPress={() => void onPress()}
    style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.faded]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%' },
  faded: { opacity: 0.5 },
});
