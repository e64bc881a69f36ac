import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { Dimensions, StyleSheet, useColorScheme, View } from 'react-native';

import type { Device } from '../device';
import type { Localization } from '../i18n/localization';
import { type Colours, LARGE_TEXT_SCALE, PALETTES } from './theme';
import { useReducedMotion } from './useReducedMotion';

type EnvironmentInputs = { device: Device; localization: Localization; textScale: number };

type Environment = EnvironmentInputs & {
  scheme: keyof typeof PALETTES;
  colours: Colours;
  largeText: boolean;
  reducesMotion: boolean;
  /** Of the app, which may be narrower than the window. */
  width: number;
};

const Context = createContext<Environment | null>(null);

export function EnvironmentProvider({
  children,
  ...inputs
}: EnvironmentInputs & { children: ReactNode }) {
  const { device, localization, textScale } = inputs;
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [width, setWidth] = useState(() => Dimensions.get('window').width);
  const reducesMotion = useReducedMotion();
  const environment = useMemo((): Environment => {
    const largeText = textScale >= LARGE_TEXT_SCALE;
    const colours = PALETTES[scheme];
    return { device, localization, textScale, scheme, colours, largeText, reducesMotion, width };
  }, [device, localization, textScale, scheme, reducesMotion, width]);
  return (
    <View
      style={{ flex: 1, backgroundColor: environment.colours.ground }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Context value={environment}>{children}</Context>
    </View>
  );
}

export function useEnvironment(): Environment {
  const environment = use(Context);
  if (!environment) throw new Error('No EnvironmentProvider is above this component');
  return environment;
}

export const useLocalization = (): Localization => useEnvironment().localization;

type Styles = Parameters<typeof StyleSheet.create>[0];

/** Returns a hook that gives `styles` for the current colour scheme. */
export function createStylesHook<const ThemedStyles extends Styles>(
  styles: (colours: Colours) => ThemedStyles,
) {
  const sheets = {
    light: StyleSheet.create(styles(PALETTES.light)),
    dark: StyleSheet.create(styles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useEnvironment().scheme];
  };
}
